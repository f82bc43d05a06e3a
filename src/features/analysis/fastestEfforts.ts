import type { FastestEffort } from '@/src/types/analysis';
import { METERS_PER_UNIT } from '@/src/utils/units';

import { getLast, type Curve } from './curve';

const EFFORTS: Pick<FastestEffort, 'name' | 'distanceM'>[] = [
  { name: '1 km', distanceM: 1000 },
  { name: '1 mile', distanceM: METERS_PER_UNIT.mi },
  { name: '5 km', distanceM: 5000 },
  { name: '10 km', distanceM: 10_000 },
  { name: 'Half marathon', distanceM: 21_097.5 },
  { name: 'Marathon', distanceM: 42_195 },
];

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

export function findFastestEfforts(distance: Curve): FastestEffort[] {
  return EFFORTS.filter(({ distanceM }) => distanceM <= getLast(distance.ys)).map((effort) => {
    const durationSec = findShortestDurationSec(distance, effort.distanceM);
    return { ...effort, durationSec, paceSecPerKm: durationSec / (effort.distanceM / 1000) };
  });
}
