import type { DistanceUnit } from '@/src/types/settings';

export const METERS_PER_UNIT: Record<DistanceUnit, number> = { km: 1000, mi: 1609.344 };

const METERS_PER_FOOT = 0.3048;

/** Returns null when the run has no distance or no duration. */
export function getPaceSecPerKm(durationSec: number, distanceM: number | null): number | null {
  return distanceM && durationSec ? durationSec / (distanceM / 1000) : null;
}

export function convertDistance(distanceM: number, unit: DistanceUnit): number {
  return distanceM / METERS_PER_UNIT[unit];
}

/** Converts seconds per kilometre to seconds per `unit`. */
export function convertPace(paceSecPerKm: number, unit: DistanceUnit): number {
  return (paceSecPerKm * METERS_PER_UNIT[unit]) / 1000;
}

/** Converts metres to feet when `unit` is miles. */
export function convertElevation(elevationM: number, unit: DistanceUnit): number {
  return unit === 'mi' ? elevationM / METERS_PER_FOOT : elevationM;
}
