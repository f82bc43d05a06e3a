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

/** A longer distance is corrupt, and would give an unbounded number of splits. */
export const MAX_DISTANCE_M = 10_000_000;
const MIN_DISTANCE_M = 1;
const MAX_EXTRAPOLATION_SEC = 60;
/** After the last sample, the runner is at most this many times faster than on average. */
const MAX_FINISH_SPEED_FACTOR = 2;

/** Continues the samples to the end of the run: along the route, or briefly at their mean speed. */
function estimateTotalM({ samples, route, durationSec }: DistanceSources): number {
  const lastSec = getLast(samples.xs) ?? 0;
  const lastM = getLast(samples.ys) ?? 0;
  if (route) return lastM + getLast(route.ys) - interpolate(route, lastSec);
  if (lastSec === 0) return 0;
  return lastM + (lastM / lastSec) * Math.min(durationSec - lastSec, MAX_EXTRAPOLATION_SEC);
}

/** Not 1 when the total was corrected after the run, as on a treadmill. */
function getSampleScale(sources: DistanceSources, totalM: number): number {
  const { samples, durationSec } = sources;
  if (samples.xs.length === 0) return 1;
  const remainingM = totalM - getLast(samples.ys);
  const remainingSec = durationSec - getLast(samples.xs);
  const reachableM = MAX_FINISH_SPEED_FACTOR * (totalM / durationSec) * remainingSec;
  const { tolerance } = MOVEMENT_LIMIT;
  const leadsToTotal = remainingM >= -tolerance && remainingM <= reachableM + tolerance;
  return leadsToTotal ? 1 : totalM / estimateTotalM(sources);
}

/** Returns the start, each sample and the total. */
function createCalibrationPoints(sources: DistanceSources, totalM: number): Curve {
  const { samples, durationSec } = sources;
  const scale = getSampleScale(sources, totalM);
  const ys = samples.ys.map((distanceM) => Math.min(distanceM * scale, totalM));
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
  if (totalM < MIN_DISTANCE_M || totalM > MAX_DISTANCE_M || durationSec === 0) return null;
  if (!route && samples.xs.length < 2) return null;
  const calibration = createCalibrationPoints(sources, totalM);
  return route ? distributeAlongRoute(calibration, route) : calibration;
}
