import { bisectLeft, bisectRight } from 'd3-array';

import { getLast, type Curve } from './curve';
import { measureStepsM } from './geodesy';
import type { Track } from './track';

const MIN_GAP_SEC = 6;
const GAP_INTERVAL_FACTOR = 4;
const MIN_SPEED_WINDOW_SEC = 60;
/** The path across a signal gap is at most this many times the straight line. */
const MAX_DETOUR_FACTOR = 3;

/** `stepsM[index]` leads to the point at `index`. The route does not show `unobserved` steps. */
type Steps = { timesSec: number[]; stepsM: number[]; unobserved: Set<number> };

/** A shorter route is drawn, but most of the distance measured from it would be an estimate. */
export function spansMostOfRun({ timesSec }: Track, durationSec: number): boolean {
  return getLast(timesSec) - timesSec[0] > durationSec / 2;
}

/** Returns the indices of the samples that follow an unusually long interval. */
export function findGapIndices(timesSec: number[]): number[] {
  const meanIntervalSec = (getLast(timesSec) - timesSec[0]) / timesSec.length;
  const minGapSec = Math.max(MIN_GAP_SEC, GAP_INTERVAL_FACTOR * meanIntervalSec);
  const indices: number[] = [];
  let previousSec = timesSec[0];
  for (let index = 1; index < timesSec.length; index++) {
    const timeSec = timesSec[index];
    if (timeSec - previousSec > minGapSec) indices.push(index);
    previousSec = timeSec;
  }
  return indices;
}

/** Estimates the distance between two times from the observed speed before and after them. */
function estimateDistanceM(
  { timesSec, stepsM, unobserved }: Steps,
  fromSec: number,
  toSec: number,
) {
  const windowSec = Math.max(MIN_SPEED_WINDOW_SEC, toSec - fromSec);
  const end = bisectRight(timesSec, toSec + windowSec);
  let observedM = 0;
  let observedSec = 0;
  for (let index = bisectLeft(timesSec, fromSec - windowSec) + 1; index < end; index++) {
    if (unobserved.has(index)) continue;
    observedM += stepsM[index];
    observedSec += timesSec[index] - timesSec[index - 1];
  }
  return observedSec >= 1 ? (observedM / observedSec) * (toSec - fromSec) : 0;
}

/** The path is no shorter than the straight line, unless that line ends at a wrong position. */
function bridgeGapM(straightM: number, estimateM: number): number {
  if (estimateM > 0 && straightM > MAX_DETOUR_FACTOR * estimateM) return estimateM;
  return Math.max(straightM, Math.min(estimateM, MAX_DETOUR_FACTOR * straightM));
}

/**
 * Returns the route's cumulative metres by active second, from 0 to `durationSec`. It estimates
 * the time without a position: a late first fix, a signal gap, a break and an early last fix.
 */
export function measureTrack(
  { points, timesSec, breakIndices }: Track,
  durationSec: number,
): Curve | null {
  if (points.length < 2) return null;
  const stepsM = measureStepsM(points);
  const gapIndices = findGapIndices(timesSec);
  const steps = { timesSec, stepsM, unobserved: new Set([...gapIndices, ...breakIndices]) };
  const estimateStepM = (index: number) =>
    estimateDistanceM(steps, timesSec[index - 1] ?? 0, timesSec[index] ?? durationSec);

  for (const index of gapIndices) stepsM[index] = bridgeGapM(stepsM[index], estimateStepM(index));
  for (const index of [0, ...breakIndices]) stepsM[index] = estimateStepM(index);

  const ys = [0].concat(stepsM, estimateStepM(points.length));
  let distanceM = 0;
  for (let index = 1; index < ys.length; index++) ys[index] = distanceM += ys[index];
  return { xs: [0].concat(timesSec, durationSec), ys };
}
