const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_IOS_BYTECODE_BYTES = 7 * BYTES_PER_MEGABYTE;

const ENTRY_MODULE_PATH = '/index.ts';
const TOOLING_MODULE_PATTERN = /^\/(dev|tests)\//;

export type ExportedBundle = {
  platform: 'ios' | 'android';
  bytecodeBytes: number;
  assetBytes: number;
  /** The `sources` of the source map, in which "/" is the project root. */
  modulePaths: string[];
};

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

/** Returns one message for each reason why the bundle must not be released. */
export function findExportViolations(bundle: ExportedBundle): string[] {
  const { platform, bytecodeBytes, modulePaths } = bundle;
  const violations = modulePaths
    .filter((modulePath) => TOOLING_MODULE_PATTERN.test(modulePath))
    .map((modulePath) => `the bundle contains the tooling module ${modulePath}`);

  // With another path format, the pattern above would match nothing and the check would pass.
  if (!modulePaths.includes(ENTRY_MODULE_PATH)) {
    violations.push(`the source map does not list ${ENTRY_MODULE_PATH}`);
  }
  if (platform === 'ios' && bytecodeBytes > MAX_IOS_BYTECODE_BYTES) {
    violations.push(
      `bytecode size ${bytecodeBytes} B exceeds the limit of ${MAX_IOS_BYTECODE_BYTES} B`,
    );
  }
  return violations.map((violation) => `${platform}: ${violation}`);
}
