import { bisectRight } from 'd3-array';

import type { HeartRateSample } from '@/src/types/workout';

import type { Curve } from './curve';
import { findValueSpans, selectSpans, type ChangeLimit } from './outliers';
import { selectActiveSamples, type Timeline } from './timeline';

/** Beats per minute by active second. A sample holds until the next, for `maxHoldSec` at most. */
export type HeartRateCurve = Curve & { maxHoldSec: number };

const MIN_BPM = 30;
const MAX_BPM = 230;
const BPM_LIMIT: ChangeLimit = { maxRate: 5, tolerance: 25 };
const MIN_HOLD_SEC = 60;
const HOLD_INTERVAL_FACTOR = 3;

export function isPlausibleHeartRate(bpm: number): boolean {
  return bpm >= MIN_BPM && bpm <= MAX_BPM;
}

export function cleanHeartRate(heartRate: HeartRateSample[], timeline: Timeline): HeartRateCurve {
  const { samples, timesSec } = selectActiveSamples(
    heartRate.filter(({ bpm }) => isPlausibleHeartRate(bpm)),
    timeline,
  );
  const bpms = samples.map(({ bpm }) => bpm);
  const spans = findValueSpans(timesSec, bpms, BPM_LIMIT);
  const meanIntervalSec = timeline.durationSec / Math.max(1, samples.length);
  return {
    xs: selectSpans(timesSec, spans),
    ys: selectSpans(bpms, spans),
    maxHoldSec: Math.max(MIN_HOLD_SEC, HOLD_INTERVAL_FACTOR * meanIntervalSec),
  };
}

/** Returns the time-weighted mean between two active times, or null if no sample covers them. */
export function getMeanHeartRate(
  { xs, ys, maxHoldSec }: HeartRateCurve,
  fromSec: number,
  toSec: number,
): number | null {
  let weightedSum = 0;
  let coveredSec = 0;
  for (let index = Math.max(0, bisectRight(xs, fromSec) - 1); xs[index] < toSec; index++) {
    const heldUntilSec = Math.min(xs[index + 1] ?? toSec, xs[index] + maxHoldSec, toSec);
    const heldSec = heldUntilSec - Math.max(xs[index], fromSec);
    if (heldSec <= 0) continue;
    weightedSum += ys[index] * heldSec;
    coveredSec += heldSec;
  }
  return coveredSec > 0 ? weightedSum / coveredSec : null;
}
