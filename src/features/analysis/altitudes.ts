import type { Curve } from './curve';
import { findValueSpans, selectSpans, type ChangeLimit } from './outliers';
import type { Track } from './track';

const MIN_ALTITUDE_M = -500;
const MAX_ALTITUDE_M = 9000;
const ALTITUDE_LIMIT: ChangeLimit = { maxRate: 1, tolerance: 6 };
/** A smaller lasting jump is a lagging altimeter that catches up with a real climb. */
const MIN_RECALIBRATION_M = 15;

/** Returns metres by active second, without missing altitudes, outliers and jumps. */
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
  const spans = findValueSpans(xs, ys, ALTITUDE_LIMIT);

  // A lasting jump is the altimeter's recalibration, so earlier altitudes move to the later level.
  let offsetM = 0;
  for (let index = spans.length - 2; index >= 0; index--) {
    const { first, last } = spans[index];
    const next = spans[index + 1];
    const jumpM = ys[next.first] - (ys[last] + offsetM);
    if (next.isAfterJump && Math.abs(jumpM) > MIN_RECALIBRATION_M) offsetM += jumpM;
    if (offsetM !== 0) for (let sample = first; sample <= last; sample++) ys[sample] += offsetM;
  }
  return { xs: selectSpans(xs, spans), ys: selectSpans(ys, spans) };
}
