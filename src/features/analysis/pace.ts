import { range } from 'd3-array';

import { createInterpolator, getLast, type Curve } from './curve';

const STEP_SEC = 5;
const MAX_STEP_COUNT = 100_000;
/** Slower than this fraction of the run's mean speed counts as standing still. */
const STANDSTILL_SPEED_FRACTION = 1 / 3;
const MIN_WINDOW_M = 150;
const MAX_WINDOW_COUNT = 100;
const POINTS_PER_WINDOW = 3;

/** Samples the distance curve at equal steps of about five seconds, which evens out GPS jitter. */
export function resampleDistance(distance: Curve): Curve {
  const durationSec = getLast(distance.xs);
  const stepCount = Math.min(Math.ceil(durationSec / STEP_SEC), MAX_STEP_COUNT);
  const xs = range(stepCount + 1).map((index) => (index / stepCount) * durationSec);
  const ys = xs.map(createInterpolator(distance));
  ys[stepCount] = getLast(distance.ys);
  return { xs, ys };
}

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
  const xs = range(intervalCount + 1).map((index) => (index / intervalCount) * totalM);
  const ys = xs.map((distanceM) => {
    const startM = Math.max(0, distanceM - windowM / 2);
    const endM = Math.min(totalM, distanceM + windowM / 2);
    return ((getEndSec(endM) - getStartSec(startM)) / (endM - startM)) * 1000;
  });
  return { xs, ys };
}
