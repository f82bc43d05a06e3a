import { pairs, range } from 'd3-array';

import type { Split } from '@/src/types/analysis';
import type { DistanceUnit } from '@/src/types/settings';
import { getPaceSecPerKm, METERS_PER_UNIT } from '@/src/utils/units';

import { getLast, interpolate, invertCurve, type Curve } from './curve';
import { getElevationChangeM, type ElevationProfile } from './elevation';
import { getTimeWeightedMean, type HeldCurve } from './timeWeightedMean';

type SplitSources = {
  distance: Curve;
  heartRate: HeldCurve;
  elevation: ElevationProfile | null;
};

/** A shorter remainder joins the last whole split. */
const MIN_PARTIAL_SPLIT_M = 10;

/** The splits add up to the last point of `distance`. */
export function createSplits(
  { distance, heartRate, elevation }: SplitSources,
  unit: DistanceUnit,
): Split[] {
  const totalM = getLast(distance.ys);
  const timeByDistance = invertCurve(distance);
  const boundaries = range(0, totalM - MIN_PARTIAL_SPLIT_M, METERS_PER_UNIT[unit]).map(
    (distanceM) => ({ distanceM, timeSec: interpolate(timeByDistance, distanceM) }),
  );
  boundaries.push({ distanceM: totalM, timeSec: getLast(distance.xs) });

  return pairs(boundaries).map(([from, to], index) => {
    const distanceM = to.distanceM - from.distanceM;
    const durationSec = to.timeSec - from.timeSec;
    return {
      index: index + 1,
      distanceM,
      durationSec,
      paceSecPerKm: getPaceSecPerKm(durationSec, distanceM) ?? 0,
      avgHeartRate: getTimeWeightedMean(heartRate, from.timeSec, to.timeSec),
      elevDeltaM: elevation && getElevationChangeM(elevation, from.timeSec, to.timeSec),
    };
  });
}
