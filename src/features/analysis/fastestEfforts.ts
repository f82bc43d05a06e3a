import { min, pairs, range } from 'd3-array';

import type { FastestEffort } from '@/src/types/analysis';
import { METERS_PER_UNIT } from '@/src/utils/units';

import { getLast, interpolate, invertCurve, resampleCurve, type Curve } from './curve';

const EFFORTS: Pick<FastestEffort, 'name' | 'distanceM'>[] = [
  { name: '1 km', distanceM: 1000 },
  { name: '1 mile', distanceM: METERS_PER_UNIT.mi },
  { name: '5 km', distanceM: 5000 },
  { name: '10 km', distanceM: 10_000 },
  { name: 'Half marathon', distanceM: 21_097.5 },
  { name: 'Marathon', distanceM: 42_195 },
];

/** 2:23 per kilometre. Anything faster for five seconds counts as a GPS glitch. */
const MAX_SPEED_MPS = 7;

/** Slides a window of `lengthM` over the curve, ending at each of its points. */
function findShortestDurationSec({ xs, ys }: Curve, lengthM: number): number {
  let shortestSec = Infinity;
  let first = 0;
  for (let last = 1; last < xs.length; last++) {
    const startM = ys[last] - lengthM;
    if (startM < 0) continue;
    while (ys[first + 1] <= startM) first++;
    const fraction = (startM - ys[first]) / (ys[first + 1] - ys[first]);
    const durationSec = xs[last] - xs[first] - fraction * (xs[first + 1] - xs[first]);
    if (durationSec < shortestSec) shortestSec = durationSec;
  }
  return shortestSec;
}

/** The windows that coincide with splits, so that no split is faster than the fastest effort. */
function findShortestAlignedSec(distance: Curve, lengthM: number): number {
  const getTimeSec = (distanceM: number) => interpolate(invertCurve(distance), distanceM);
  const boundaryCount = Math.floor(getLast(distance.ys) / lengthM) + 1;
  const timesSec = range(boundaryCount).map((index) => getTimeSec(index * lengthM));
  return min(pairs(timesSec, (fromSec, toSec) => toSec - fromSec)) ?? Infinity;
}

/** Returns `distance`, or a copy in which each impossibly fast step has the run's mean pace. */
function slowDownGlitches(distance: Curve): Curve {
  const { xs, ys } = resampleCurve(distance);
  const meanSecPerM = getLast(xs) / getLast(ys);
  const timesSec = [0];
  let delaySec = 0;
  for (let index = 1; index < xs.length; index++) {
    const stepSec = xs[index] - xs[index - 1];
    const stepM = ys[index] - ys[index - 1];
    if (stepM > MAX_SPEED_MPS * stepSec) delaySec += Math.max(0, stepM * meanSecPerM - stepSec);
    timesSec.push(xs[index] + delaySec);
  }
  return delaySec > 0 ? { xs: timesSec, ys } : distance;
}

export function findFastestEfforts(distance: Curve): FastestEffort[] {
  const corrected = slowDownGlitches(distance);
  return EFFORTS.filter(({ distanceM }) => distanceM <= getLast(distance.ys)).map((effort) => {
    const durationSec = Math.min(
      findShortestDurationSec(corrected, effort.distanceM),
      findShortestAlignedSec(corrected, effort.distanceM),
      getLast(distance.xs),
    );
    return { ...effort, durationSec, paceSecPerKm: durationSec / (effort.distanceM / 1000) };
  });
}
