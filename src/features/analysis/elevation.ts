import { bisectCenter, pairs, sum } from 'd3-array';

import { createStepTimes, getLast, interpolate, roundToHundredths, type Curve } from './curve';

/** Lightly smoothed metres by active second. */
export type ElevationProfile = Curve & {
  /** Heavily smoothed metres at the same times. */
  trend: number[];
  /** The times of the recorded altitudes. */
  sampleTimesSec: number[];
};

/** Smoothing radii in five-second steps, for windows of 10 and 30 seconds. */
const PROFILE_RADIUS = 1;
const TREND_RADIUS = 3;
const CLIMB_THRESHOLD_M = 1;
/** A lower climb is partly altimeter drift, which would inflate the gain of a flat run. */
const FULL_CLIMB_M = 3;
/** The altitude is unknown at a time further than this from every recorded altitude. */
const MAX_SAMPLE_OFFSET_SEC = 60;

/** Returns the area under `curve` up to each of `timesSec`, which divide its extent. */
function integrate({ xs, ys }: Curve, timesSec: number[]): number[] {
  const areas = [0];
  let doubleArea = 0;
  let previousX = xs[0];
  let previousY = ys[0];
  let timeSec = timesSec[1];
  const pointCount = xs.length;
  for (let index = 1; index < pointCount; index++) {
    const x = xs[index];
    const y = ys[index];
    while (timeSec <= x) {
      const elapsedSec = timeSec - previousX;
      const rise = ((y - previousY) * elapsedSec) / (x - previousX);
      areas.push((doubleArea + elapsedSec * (2 * previousY + rise)) / 2);
      timeSec = timesSec[areas.length];
    }
    doubleArea += (x - previousX) * (previousY + y);
    previousX = x;
    previousY = y;
  }
  return areas;
}

/** Returns the time-weighted moving average of the function whose integral is given. */
function getMovingAverage(timesSec: number[], areas: number[], radius: number): number[] {
  const lastIndex = areas.length - 1;
  const averages: number[] = [];
  for (let index = 0; index <= lastIndex; index++) {
    const first = index > radius ? index - radius : 0;
    const last = index < lastIndex - radius ? index + radius : lastIndex;
    averages.push((areas[last] - areas[first]) / (timesSec[last] - timesSec[first]));
  }
  return averages;
}

/** Returns null when the altitudes span less than a second. */
export function createElevationProfile(altitudes: Curve): ElevationProfile | null {
  if (altitudes.xs.length < 2 || getLast(altitudes.xs) - altitudes.xs[0] < 1) return null;
  const xs = createStepTimes(altitudes);
  const areas = integrate(altitudes, xs);
  return {
    xs,
    ys: getMovingAverage(xs, areas, PROFILE_RADIUS),
    trend: getMovingAverage(xs, areas, TREND_RADIUS),
    sampleTimesSec: altitudes.xs,
  };
}

/** Returns the indices of alternating troughs and peaks, starting with a trough. */
function findTurningPoints(altitudesM: number[]): number[] {
  const indices: number[] = [];
  let extreme = 0;
  let direction = -1;
  for (let index = 1; index < altitudesM.length; index++) {
    const progressM = direction * (altitudesM[index] - altitudesM[extreme]);
    if (progressM < -CLIMB_THRESHOLD_M) {
      indices.push(extreme);
      direction = -direction;
      extreme = index;
    } else if (progressM > 0) {
      extreme = index;
    }
  }
  return [...indices, extreme];
}

/** Rises linearly from 0 at `CLIMB_THRESHOLD_M` to the whole climb at `FULL_CLIMB_M`. */
function discountClimbM(climbM: number): number {
  const fraction = (climbM - CLIMB_THRESHOLD_M) / (FULL_CLIMB_M - CLIMB_THRESHOLD_M);
  return fraction < 1 ? Math.max(0, fraction) * FULL_CLIMB_M : climbM;
}

/**
 * Sums the climbs of more than 1 m. The trend locates them, because it is free of noise. The
 * profile measures them, because the trend flattens their peaks.
 */
export function getElevationGainM({ ys, trend }: ElevationProfile): number {
  const climbs = pairs(findTurningPoints(trend)).filter((_, index) => index % 2 === 0);
  return sum(climbs, ([trough, peak]) => discountClimbM(ys[peak] - ys[trough]));
}

/** Gain minus loss equals the net change, also when the gain is the stored one. */
export function getElevationLossM({ ys }: ElevationProfile, gainM: number): number {
  return Math.max(0, gainM - (getLast(ys) - ys[0]));
}

/** Returns null when the altitude is unknown at either time. */
export function getElevationChangeM(
  profile: ElevationProfile,
  fromSec: number,
  toSec: number,
): number | null {
  const { sampleTimesSec } = profile;
  const isKnown = (timeSec: number) =>
    Math.abs(sampleTimesSec[bisectCenter(sampleTimesSec, timeSec)] - timeSec) <=
    MAX_SAMPLE_OFFSET_SEC;
  if (!isKnown(fromSec) || !isKnown(toSec)) return null;
  return (
    roundToHundredths(interpolate(profile, toSec)) -
    roundToHundredths(interpolate(profile, fromSec))
  );
}
