import { getLast, type Curve } from './curve';
import { getDistanceM } from './geodesy';
import type { Track } from './track';

const MIN_GAP_SEC = 15;
const GAP_INTERVAL_FACTOR = 4;
/** A gap that ends this close to its start is a stop, not a lost signal. */
const MAX_STOP_DISPLACEMENT_M = 25;

/** A part of the run that the route does not show. `index` is the point at its end. */
type Gap = { index: number; durationSec: number; minDistanceM: number };

/**
 * Returns the route's cumulative metres by active second, from 0 to `durationSec`. Time without a
 * position (a late first fix, a signal gap, an early last fix) counts at the route's mean speed.
 */
export function measureTrack(
  { points, timesSec, breakIndices }: Track,
  durationSec: number,
): Curve {
  const meanIntervalSec = (getLast(timesSec) - timesSec[0]) / points.length;
  const minGapSec = Math.max(MIN_GAP_SEC, GAP_INTERVAL_FACTOR * meanIntervalSec);
  const gaps: Gap[] = [{ index: 0, durationSec: timesSec[0], minDistanceM: 0 }];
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
      gaps.push({ index, durationSec: stepSec, minDistanceM: 0 });
      stepM = 0;
    } else if (stepSec > minGapSec && stepM > MAX_STOP_DISPLACEMENT_M) {
      gaps.push({ index, durationSec: stepSec, minDistanceM: stepM });
      stepM = 0;
    }
    observedM += stepM;
    ys[index + 1] = stepM;
  }
  gaps.push({
    index: points.length,
    durationSec: durationSec - getLast(timesSec),
    minDistanceM: 0,
  });

  const observedSec = gaps.reduce((total, gap) => total - gap.durationSec, durationSec);
  const meanSpeedMps = observedSec >= 1 ? observedM / observedSec : 0;
  for (const gap of gaps) {
    ys[gap.index + 1] = Math.max(gap.minDistanceM, meanSpeedMps * gap.durationSec);
  }
  for (let index = 1; index < ys.length; index++) ys[index] += ys[index - 1];
  return { xs, ys };
}
