import { bisectRight } from 'd3-array';

import type { Curve } from './curve';

/** Values by active second. Each holds until the next one, for `maxHoldSec` at most. */
export type HeldCurve = Curve & { maxHoldSec: number };

const MIN_HOLD_SEC = 60;
const HOLD_INTERVAL_FACTOR = 3;

/** The hold time bridges sparse samples, but not a dropout between dense ones. */
export function createHeldCurve({ xs, ys }: Curve, durationSec: number): HeldCurve {
  const meanIntervalSec = durationSec / Math.max(1, xs.length);
  return { xs, ys, maxHoldSec: Math.max(MIN_HOLD_SEC, HOLD_INTERVAL_FACTOR * meanIntervalSec) };
}

/** Returns the mean between two active times, or null if no sample covers them. */
export function getTimeWeightedMean(
  { xs, ys, maxHoldSec }: HeldCurve,
  fromSec: number,
  toSec: number,
): number | null {
  let weightedSum = 0;
  let coveredSec = 0;
  let index = Math.max(0, bisectRight(xs, fromSec) - 1);
  for (; xs[index] < toSec; index++) {
    const heldUntilSec = Math.min(xs[index + 1] ?? toSec, xs[index] + maxHoldSec, toSec);
    const heldSec = heldUntilSec - Math.max(xs[index], fromSec);
    if (heldSec <= 0) continue;
    weightedSum += ys[index] * heldSec;
    coveredSec += heldSec;
  }
  if (coveredSec > 0) return weightedSum / coveredSec;
  // Some apps write a single summary sample at the end of the run.
  return xs[index] === toSec ? ys[index] : null;
}
