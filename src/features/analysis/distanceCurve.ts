import { createInterpolator, getLast, interpolate, type Curve } from './curve';
import { MOVEMENT_LIMIT } from './track';

type DistanceSources = {
  /** Cleaned distance samples. */
  samples: Curve;
  /** The route's own cumulative distance. */
  route: Curve | null;
  storedTotalM: number | null;
  durationSec: number;
};

/** Continues the samples to the end of the run: along the route, or else at their mean speed. */
function estimateTotalM({ samples, route, durationSec }: DistanceSources): number {
  const lastSec = getLast(samples.xs) ?? 0;
  const lastM = getLast(samples.ys) ?? 0;
  if (route) return lastM + getLast(route.ys) - interpolate(route, lastSec);
  return lastSec > 0 ? (lastM * durationSec) / lastSec : 0;
}

/** Returns the start, each sample and the total. */
function createCalibrationPoints(sources: DistanceSources, totalM: number): Curve {
  const { samples, durationSec } = sources;
  const remainingSec = durationSec - (getLast(samples.xs) ?? 0);
  const remainingM = totalM - (getLast(samples.ys) ?? 0);
  const canReachTotal =
    remainingM >= 0 &&
    remainingM <= MOVEMENT_LIMIT.tolerance + MOVEMENT_LIMIT.maxRate * remainingSec;
  // Otherwise the total was corrected after the run, as on a treadmill, which affects every sample.
  const scale = canReachTotal || samples.xs.length === 0 ? 1 : totalM / estimateTotalM(sources);
  const ys = scale === 1 ? samples.ys : samples.ys.map((value) => Math.min(value * scale, totalM));
  return { xs: [0].concat(samples.xs, durationSec), ys: [0].concat(ys, totalM) };
}

/** Between two calibration points, distributes their distance in proportion to the route's. */
function distributeAlongRoute(calibration: Curve, route: Curve): Curve {
  const getRouteM = createInterpolator(route);
  const { xs: routeTimesSec, ys: routeDistancesM } = route;
  const xs = [0];
  const ys = [0];
  let routeIndex = 0;
  for (let index = 1; index < calibration.xs.length; index++) {
    const fromSec = calibration.xs[index - 1];
    const toSec = calibration.xs[index];
    const toM = calibration.ys[index];
    while (routeTimesSec[routeIndex] <= fromSec) routeIndex++;
    if (routeTimesSec[routeIndex] < toSec) {
      const fromM = calibration.ys[index - 1];
      const routeFromM = getRouteM(fromSec);
      const routeSpanM = getRouteM(toSec) - routeFromM;
      for (; routeSpanM > 0 && routeTimesSec[routeIndex] < toSec; routeIndex++) {
        const fraction = (routeDistancesM[routeIndex] - routeFromM) / routeSpanM;
        xs.push(routeTimesSec[routeIndex]);
        ys.push(fromM + fraction * (toM - fromM));
      }
    }
    xs.push(toSec);
    ys.push(toM);
  }
  return { xs, ys };
}

/** The stored total if there is one, or else the total that the samples and the route imply. */
export function getTotalDistanceM(sources: DistanceSources): number {
  return sources.storedTotalM || estimateTotalM(sources);
}

/**
 * Returns metres by active second, from 0,0 to the run's totals. Returns null when nothing shows
 * how the distance was distributed over time.
 */
export function createDistanceCurve(sources: DistanceSources): Curve | null {
  const { samples, route, durationSec } = sources;
  const totalM = getTotalDistanceM(sources);
  if (totalM <= 0 || durationSec <= 0 || (!route && samples.xs.length < 2)) return null;
  const calibration = createCalibrationPoints(sources, totalM);
  return route ? distributeAlongRoute(calibration, route) : calibration;
}
