import { createInterpolator, divideRange, getLast, type Curve } from './curve';

/** Slower than this fraction of the run's mean speed counts as standing still. */
export const STANDSTILL_SPEED_FRACTION = 1 / 3;
const MIN_WINDOW_M = 150;
const MAX_WINDOW_COUNT = 100;
const POINTS_PER_WINDOW = 3;

/** Returns seconds by metre, with each standstill replaced by the pace before it. */
function createMovingTimeCurve({ xs, ys }: Curve): Curve {
  const meanSecPerM = getLast(xs) / getLast(ys);
  const movingTimesSec = [0];
  let secPerM = meanSecPerM;
  for (let index = 1; index < xs.length; index++) {
    const stepM = ys[index] - ys[index - 1];
    const stepSecPerM = (xs[index] - xs[index - 1]) / stepM;
    if (stepM > 0 && stepSecPerM * STANDSTILL_SPEED_FRACTION < meanSecPerM) secPerM = stepSecPerM;
    movingTimesSec.push(movingTimesSec[index - 1] + stepM * secPerM);
  }
  return { xs: ys, ys: movingTimesSec };
}

/** Returns the moving pace in seconds per kilometre by metre, averaged over a sliding window. */
export function createPaceCurve(steps: Curve): Curve {
  const totalM = getLast(steps.ys);
  const windowM = Math.max(MIN_WINDOW_M, totalM / MAX_WINDOW_COUNT);
  const intervalCount = Math.ceil((totalM / windowM) * POINTS_PER_WINDOW);
  const movingTime = createMovingTimeCurve(steps);
  const getStartSec = createInterpolator(movingTime);
  const getEndSec = createInterpolator(movingTime);
  const xs = divideRange(0, totalM, intervalCount);
  const ys = xs.map((distanceM) => {
    const startM = Math.max(0, distanceM - windowM / 2);
    const endM = Math.min(totalM, distanceM + windowM / 2);
    return ((getEndSec(endM) - getStartSec(startM)) / (endM - startM)) * 1000;
  });
  return { xs, ys };
}
