import type { HeartRateSample } from '@/src/types/workout';

import { findValueSpans, selectSpans, type ChangeLimit } from './outliers';
import { selectActiveSamples, type Timeline } from './timeline';
import { createHeldCurve, type HeldCurve } from './timeWeightedMean';

const MIN_BPM = 30;
const MAX_BPM = 230;
const BPM_LIMIT: ChangeLimit = { maxRate: 5, tolerance: 25 };

export function isPlausibleHeartRate(bpm: number): boolean {
  return bpm >= MIN_BPM && bpm <= MAX_BPM;
}

/** Returns beats per minute by active second, without impossible values and spikes. */
export function cleanHeartRate(heartRate: HeartRateSample[], timeline: Timeline): HeldCurve {
  const { samples, timesSec } = selectActiveSamples(
    heartRate.filter(({ bpm }) => isPlausibleHeartRate(bpm)),
    timeline,
  );
  const bpms = samples.map(({ bpm }) => bpm);
  const spans = findValueSpans(timesSec, bpms, BPM_LIMIT);
  const curve = { xs: selectSpans(timesSec, spans), ys: selectSpans(bpms, spans) };
  return createHeldCurve(curve, timeline.durationSec);
}
