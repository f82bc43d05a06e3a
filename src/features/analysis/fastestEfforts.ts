import { min, range } from 'd3-array';

import type { FastestEffort } from '@/src/types/analysis';
import { METERS_PER_UNIT } from '@/src/utils/units';

import { getLast, interpolate, invertCurve, type Curve } from './curve';

const EFFORTS: Pick<FastestEffort, 'name' | 'distanceM'>[] = [
  { name: '1 km', distanceM: 1000 },
  { name: '1 mile', distanceM: METERS_PER_UNIT.mi },
  { name: '5 km', distanceM: 5000 },
  { name: '10 km', distanceM: 10_000 },
  { name: 'Half marathon', distanceM: 21_097.5 },
  { name: 'Marathon', distanceM: 42_195 },
];

/** 2:23 per kilometre. */
const MAX_SPEED_MPS = 7;
const REFINEMENT_OFFSETS_M = range(-20, 21);
/** Excludes a standstill exactly at either end of a window. */
const WINDOW_INSET_M = 1e-6;

/**
 * A step is a GPS glitch if it is impossibly fast, also together with its neighbours. A shorter
 * surge is usually a lagging position that catches up, so its distance is real.
 */
function isGlitch({ xs, ys }: Curve, index: number): boolean {
  if (ys[index] - ys[index - 1] <= MAX_SPEED_MPS * (xs[index] - xs[index - 1])) return false;
  const first = Math.max(0, index - 2);
  const last = Math.min(xs.length - 1, index + 1);
  return ys[last] - ys[first] > MAX_SPEED_MPS * (xs[last] - xs[first]);
}

/** Returns a copy in which each glitch has the mean pace, or null if there is none. */
function correctGlitches(steps: Curve): Curve | null {
  const { xs, ys } = steps;
  const meanSecPerM = getLast(xs) / getLast(ys);
  const timesSec = [0];
  let delaySec = 0;
  for (let index = 1; index < xs.length; index++) {
    if (isGlitch(steps, index)) {
      const stepM = ys[index] - ys[index - 1];
      delaySec += Math.max(0, stepM * meanSecPerM - (xs[index] - xs[index - 1]));
    }
    timesSec.push(xs[index] + delaySec);
  }
  return delaySec > 0 ? { xs: timesSec, ys } : null;
}

/** Slides a window of `lengthM` over the curve, and returns where the fastest one starts. */
function findFastestStartM({ xs, ys }: Curve, lengthM: number): number {
  let shortestSec = Infinity;
  let fastestStartM = 0;
  let first = 0;
  for (let last = 1; last < xs.length; last++) {
    const startM = ys[last] - lengthM;
    if (startM < 0) continue;
    while (ys[first + 1] <= startM) first++;
    const fraction = (startM - ys[first]) / (ys[first + 1] - ys[first]);
    const durationSec = xs[last] - xs[first] - fraction * (xs[first + 1] - xs[first]);
    if (durationSec < shortestSec) {
      shortestSec = durationSec;
      fastestStartM = startM;
    }
  }
  return fastestStartM;
}

/** Searches the coarse `steps`, then times the windows near the result on the exact `distance`. */
function findShortestDurationSec(distance: Curve, steps: Curve, lengthM: number): number {
  const coarseStartM = findFastestStartM(steps, lengthM);
  const lastStartM = getLast(distance.ys) - lengthM;
  const startsM = [
    ...REFINEMENT_OFFSETS_M.map((offsetM) => coarseStartM + offsetM),
    // The splits compete too, so that none is faster than the fastest effort.
    ...range(0, lastStartM + 1, lengthM),
  ].filter((startM) => startM >= 0 && startM <= lastStartM);
  const time = invertCurve(distance);
  const getDurationSec = (startM: number) =>
    interpolate(time, startM + lengthM - WINDOW_INSET_M) -
    interpolate(time, startM + WINDOW_INSET_M);
  return min(startsM, getDurationSec) ?? Infinity;
}

/** `steps` is `resampleCurve(distance)`. */
export function findFastestEfforts(distance: Curve, steps: Curve): FastestEffort[] {
  const corrected = correctGlitches(steps);
  return EFFORTS.filter(({ distanceM }) => distanceM <= getLast(distance.ys)).map((effort) => {
    const durationSec = Math.min(
      findShortestDurationSec(corrected ?? distance, corrected ?? steps, effort.distanceM),
      getLast(distance.xs),
    );
    return { ...effort, durationSec, paceSecPerKm: durationSec / (effort.distanceM / 1000) };
  });
}
