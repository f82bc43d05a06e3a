import { range } from 'd3-array';
import { addDays } from 'date-fns/addDays';

import { createSampleRun } from '@/dev/samples/sampleRun';
import { FIXED_PLANS } from '@/dev/samples/sampleSets';

export const RUN_START = new Date(2026, 0, 11, 7);

/** A fake run that has everything recorded. `plan` overrides the 5 km run's plan. */
export function buildSampleRun(plan = {}) {
  return createSampleRun({ ...FIXED_PLANS.fiveKm, start: RUN_START, ...plan });
}

/** Short runs of one page each, one per day, newest first. Their ids are "run-1", "run-2"... */
export function buildSampleRuns(runCount) {
  return range(runCount).map((index) =>
    buildSampleRun({
      id: `run-${index + 1}`,
      start: addDays(RUN_START, runCount - index),
      distanceM: 1200,
      durationSec: 360,
    }),
  );
}
