import { createSampleRun } from '@/dev/samples/sampleRun';
import { FIXED_PLANS } from '@/dev/samples/sampleSets';

export const RUN_START = new Date(2026, 0, 11, 7);

/** A fake run that has everything recorded. `plan` overrides the 5 km run's plan. */
export function buildFakeRun(plan = {}) {
  return createSampleRun({ ...FIXED_PLANS.fiveKm, start: RUN_START, ...plan });
}
