import type { Curve } from './curve';
import { removeOutliers, type ChangeLimit } from './outliers';
import type { Track } from './track';

const MIN_ALTITUDE_M = -500;
const MAX_ALTITUDE_M = 9000;
const ALTITUDE_LIMIT: ChangeLimit = { maxRate: 2, tolerance: 8 };
const SMOOTHING_WINDOW_SEC = 20;
const REVERSAL_THRESHOLD_M = 1;

/** Returns metres by active second, without missing and outlying altitudes. */
export function cleanAltitudes({ points, timesSec }: Track): Curve {
  const xs: number[] = [];
  const ys: number[] = [];
  for (let index = 0; index < points.length; index++) {
    const { altitudeM } = points[index];
    if (altitudeM !== null && altitudeM >= MIN_ALTITUDE_M && altitudeM <= MAX_ALTITUDE_M) {
      xs.push(timesSec[index]);
      ys.push(altitudeM);
    }
  }
  return removeOutliers({ xs, ys }, ALTITUDE_LIMIT);
}

export function smoothAltitudes({ xs, ys }: Curve): Curve {
  const smoothed: number[] = [];
  let first = 0;
  let end = 0;
  let sum = 0;
  for (let index = 0; index < xs.length; index++) {
    while (xs[end] <= xs[index] + SMOOTHING_WINDOW_SEC / 2) sum += ys[end++];
    while (xs[first] < xs[index] - SMOOTHING_WINDOW_SEC / 2) sum -= ys[first++];
    smoothed.push(sum / (end - first));
  }
  return { xs, ys: smoothed };
}

/** Sums the climbs from trough to peak. A climb ends when the altitude falls by the threshold. */
export function sumClimbsM(altitudesM: number[]): number {
  let gainM = 0;
  let extremeM = altitudesM[0];
  let isClimbing = false;
  for (const altitudeM of altitudesM) {
    const changeM = altitudeM - extremeM;
    if (changeM > (isClimbing ? 0 : REVERSAL_THRESHOLD_M)) {
      gainM += changeM;
      extremeM = altitudeM;
      isClimbing = true;
    } else if (changeM < (isClimbing ? -REVERSAL_THRESHOLD_M : 0)) {
      extremeM = altitudeM;
      isClimbing = false;
    }
  }
  return gainM;
}
