import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { sum } from 'd3-array';

import { type ExportedBundle, findExportViolations, formatMegabytes } from './exportRules';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const PLATFORMS = ['ios', 'android'] as const;

type PlatformMetadata = { bundle: string; assets: { path: string }[] };

/**
 * Uses the settings of a release build: Hermes compiles unminified code, and its debug information
 * goes to the source map (plugins/withIosSourceMap.js).
 */
function exportApp(outputDirectory: string): void {
  const options = ['--source-maps', '--no-minify', '--output-dir', outputDirectory];
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', ...platformOptions, ...options],
    { cwd: PROJECT_ROOT, stdio: 'inherit' },
  );
}

function readBundle(outputDirectory: string, platform: ExportedBundle['platform']): ExportedBundle {
  const readJson = (file: string) =>
    JSON.parse(readFileSync(path.join(outputDirectory, file), 'utf8'));
  const getSize = (file: string) => statSync(path.join(outputDirectory, file)).size;
  const { bundle, assets }: PlatformMetadata = readJson('metadata.json').fileMetadata[platform];
  return {
    platform,
    bytecodeBytes: getSize(bundle),
    assetBytes: sum(assets, (asset) => getSize(asset.path)),
    modulePaths: readJson(`${bundle}.map`).sources,
  };
}

function checkExport(): void {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'runprint-export-'));
  try {
    exportApp(outputDirectory);
    const bundles = PLATFORMS.map((platform) => readBundle(outputDirectory, platform));
    for (const { platform, bytecodeBytes, assetBytes, modulePaths } of bundles) {
      console.log(
        `${platform}: bytecode ${formatMegabytes(bytecodeBytes)}, ` +
          `assets ${formatMegabytes(assetBytes)}, ${modulePaths.length} modules`,
      );
    }
    for (const violation of bundles.flatMap(findExportViolations)) {
      console.error(violation);
      process.exitCode = 1;
    }
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

checkExport();
