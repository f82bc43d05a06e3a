/** Runs a command in the directory where npm was called. An error sets exit code 1. */
export async function runCommand(command: () => void | Promise<void>): Promise<void> {
  try {
    process.chdir(process.env.INIT_CWD ?? '.');
    await command();
  } catch (error) {
    console.error((error as Error).message);
    process.exitCode = 1;
  }
}
