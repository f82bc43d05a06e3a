import { parseArgs } from 'node:util';

import { readRunFile } from '@/dev/runFiles/readRunFile';
import { analyzeRun } from '@/src/features/analysis/analyzeRun';
import type { DistanceUnit } from '@/src/types/settings';

import { runCommand } from './runCommand';

const USAGE = 'Usage: npm run -s analyze -- [--unit km|mi] <run.json>...';

function analyzeFile(filePath: string, unit: DistanceUnit) {
  const { workout, splits, stages, elevationLossM, maxHeartRate, fastestEfforts, dynamics } =
    analyzeRun(readRunFile(filePath), unit);
  const { durationSec, distanceM, avgHeartRate, elevationGainM } = workout;
  return {
    durationSec,
    distanceM,
    avgHeartRate,
    maxHeartRate,
    elevationGainM,
    elevationLossM,
    splits,
    stages,
    fastestEfforts,
    dynamics,
  };
}

void runCommand(() => {
  const { values, positionals: filePaths } = parseArgs({
    options: { unit: { type: 'string', default: 'km' } },
    allowPositionals: true,
  });
  const { unit } = values;
  if (unit !== 'km' && unit !== 'mi') throw new Error(`--unit must be km or mi, not "${unit}".`);
  if (filePaths.length === 0) throw new Error(USAGE);
  const results = filePaths.map((filePath) => analyzeFile(filePath, unit));
  console.log(JSON.stringify(results, null, 2));
});
