import { getLast, type Curve } from './curve';
import { getDistanceM } from './geodesy';
import type { Track } from './track';

const MIN_GAP_SEC = 15;
const GAP_INTERVAL_FACTOR = 4;
/** The path across a signal gap is at most this many times the straight line. */
const MAX_DETOUR_FACTOR = 3;

/** A part of the run that the route does not show. `index` is the point at its end. */
type Gap = { index: number; durationSec: number; straightLineM?: number };

function estimateGapM({ durationSec, straightLineM }: Gap, meanSpeedMps: number): number {
  const expectedM = meanSpeedMps * durationSec;
  if (straightLineM === undefined) return expectedM;
  return Math.min(Math.max(expectedM, straightLineM), MAX_DETOUR_FACTOR * straightLineM);
}

/**
 * Returns the route's cumulative metres by active second, from 0 to `durationSec`. Time without a
 * position (a late first fix, a signal gap, an early last fix) counts at the route's mean speed.
 */
export function measureTrack(
  { points, timesSec, breakIndices }: Track,
  durationSec: number,
): Curve | null {
  if (points.length < 2) return null;
  const meanIntervalSec = (getLast(timesSec) - timesSec[0]) / points.length;
  const minGapSec = Math.max(MIN_GAP_SEC, GAP_INTERVAL_FACTOR * meanIntervalSec);
  const gaps: Gap[] = [{ index: 0, durationSec: timesSec[0] }];
  const xs = [0].concat(timesSec, durationSec);
  // `ys[index + 1]` first holds the step to the point at `index`, then the sum up to that point.
  const ys = [0, 0];
  let observedM = 0;
  let breakCount = 0;
  for (let index = 1; index < points.length; index++) {
    const stepSec = timesSec[index] - timesSec[index - 1];
    let stepM = getDistanceM(points[index - 1], points[index]);
    if (index === breakIndices[breakCount]) {
      breakCount++;
      gaps.push({ index, durationSec: stepSec });
      stepM = 0;
    } else if (stepSec > minGapSec) {
      gaps.push({ index, durationSec: stepSec, straightLineM: stepM });
      stepM = 0;
    }
    observedM += stepM;
    ys[index + 1] = stepM;
  }
  gaps.push({
    index: points.length,
    durationSec: durationSec - getLast(timesSec),
  });

  const observedSec = gaps.reduce((total, gap) => total - gap.durationSec, durationSec);
  const meanSpeedMps = observedSec >= 1 ? observedM / observedSec : 0;
  for (const gap of gaps) ys[gap.index + 1] = estimateGapM(gap, meanSpeedMps);
  for (let index = 1; index < ys.length; index++) ys[index] += ys[index - 1];
  return { xs, ys };
}
