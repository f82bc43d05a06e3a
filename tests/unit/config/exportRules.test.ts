import { findExportViolations } from '@/dev/cli/exportRules';

const buildBundle = (overrides) => ({
  platform: 'ios',
  bytecodeBytes: 7_000_000,
  assetBytes: 0,
  modulePaths: ['/index.ts', '/node_modules/library/dev/index.js'],
  ...overrides,
});

test("a bundle at the size limit passes, also with a library's own dev directory", () => {
  expect(findExportViolations(buildBundle())).toEqual([]);
});

test.each(['/dev/healthFake.ts', '/tests/support/buildWorkout.ts'])(
  '%s is refused',
  (modulePath) => {
    expect(findExportViolations(buildBundle({ modulePaths: ['/index.ts', modulePath] }))).toEqual([
      expect.stringContaining(modulePath),
    ]);
  },
);

test('iOS bytecode over 7 MB is refused', () => {
  expect(findExportViolations(buildBundle({ bytecodeBytes: 7_000_001 }))).toEqual([
    expect.stringContaining('7000001'),
  ]);
});

test('a source map with another path format is refused', () => {
  expect(findExportViolations(buildBundle({ modulePaths: ['index.ts'] }))).toEqual([
    expect.stringContaining('/index.ts'),
  ]);
});
