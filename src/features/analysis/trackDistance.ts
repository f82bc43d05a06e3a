import { bisectLeft, bisectRight, sum } from 'd3-array';

import { clamp } from '@/src/utils/clamp';

import { getLast, type Curve } from './curve';
import { measureStepsM } from './geodesy';
import type { Track } from './track';

const MIN_GAP_SEC = 6;
const GAP_INTERVAL_FACTOR = 4;
const MIN_SPEED_WINDOW_SEC = 60;
/** The path across a signal gap is at most this many times the straight line, as a rule. */
const MAX_DETOUR_FACTOR = 3;
/** Some devices record no position at a standstill, so a shorter gap has no detour. */
const MIN_DETOUR_GAP_M = 20;
/** A complete route can differ from the stored total by this fraction of it. */
const ROUTE_ERROR_FRACTION = 0.02;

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

/**
 * Returns the likeliest length of the path across a gap, and what a turn within the gap would add.
 * The path is no shorter than the straight line, unless that line ends at a wrong position.
 */
function bridgeGap(straightM: number, estimateM: number): { pathM: number; turnM: number } {
  if (estimateM > 0 && straightM > MAX_DETOUR_FACTOR * estimateM) {
    return { pathM: estimateM, turnM: 0 };
  }
  const maxPathM = straightM < MIN_DETOUR_GAP_M ? straightM : MAX_DETOUR_FACTOR * straightM;
  const pathM = clamp(estimateM, straightM, maxPathM);
  return { pathM, turnM: Math.max(0, estimateM - pathM) };
}

/**
 * Returns the route's cumulative metres by active second, from 0 to `durationSec`. It estimates
 * the time without a position: a late first fix, a signal gap, a break and an early last fix.
 */
export function measureTrack(
  { points, timesSec, breakIndices }: Track,
  durationSec: number,
  storedTotalM: number | null,
): Curve | null {
  if (points.length < 2) return null;
  const stepsM = measureStepsM(points);
  const gapIndices = findGapIndices(timesSec);
  const steps = { timesSec, stepsM, unobserved: new Set([...gapIndices, ...breakIndices]) };
  const estimateStepM = (index: number) =>
    estimateDistanceM(steps, timesSec[index - 1] ?? 0, timesSec[index] ?? durationSec);

  const breakIndexSet = new Set(breakIndices);
  const gaps = gapIndices
    .filter((index) => !breakIndexSet.has(index))
    .map((index) => ({ index, ...bridgeGap(stepsM[index], estimateStepM(index)) }));
  for (const { index, pathM } of gaps) stepsM[index] = pathM;
  for (const index of [0, ...breakIndices]) stepsM[index] = estimateStepM(index);
  const lastStepM = estimateStepM(points.length);

  // A gap with nearby ends is a stop or a turn. Only a turn leaves the route short of the total.
  const turnsM = sum(gaps, ({ turnM }) => turnM);
  if (storedTotalM && turnsM > ROUTE_ERROR_FRACTION * storedTotalM) {
    const missingM = storedTotalM - sum(stepsM) - lastStepM;
    const turnFraction = missingM > turnsM / 2 ? Math.min(1, missingM / turnsM) : 0;
    for (const { index, turnM } of gaps) stepsM[index] += turnFraction * turnM;
  }

  const ys = [0].concat(stepsM, lastStepM);
  let distanceM = 0;
  for (let index = 1; index < ys.length; index++) ys[index] = distanceM += ys[index];
  return { xs: [0].concat(timesSec, durationSec), ys };
}
