import { readdir, readFile } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';

async function readRunFiles(directory: string) {
  const fileNames = (await readdir(directory)).filter((fileName) => fileName.endsWith('.json'));
  return Promise.all(
    fileNames.sort().map(async (fileName) => ({
      name: path.parse(fileName).name,
      json: JSON.parse(await readFile(path.join(directory, fileName), 'utf8')) as unknown,
    })),
  );
}

/** Responds with the run files in RUNS_DIRECTORY, or with none when it is not set. */
export async function handleRuns(_request: IncomingMessage, response: ServerResponse) {
  const { RUNS_DIRECTORY, INIT_CWD = '.' } = process.env;
  const files = RUNS_DIRECTORY ? await readRunFiles(path.resolve(INIT_CWD, RUNS_DIRECTORY)) : [];
  response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(files));
}
