import type { DynamicsSummary, Workout } from '@/src/types/workout';

import { isPlausibleHeartRate } from './heartRate';

function keepNonNegative(value: number | null): number | null {
  return value !== null && value >= 0 && value < Infinity ? value : null;
}

const keepPositive = (value: number | null) => keepNonNegative(value) || null;

/** Replaces impossible stored totals with null. */
export function cleanWorkout(workout: Workout): Workout {
  const { distanceM, energyKcal, avgHeartRate, elevationGainM } = workout;
  return {
    ...workout,
    distanceM: keepNonNegative(distanceM),
    energyKcal: keepNonNegative(energyKcal),
    avgHeartRate: avgHeartRate && isPlausibleHeartRate(avgHeartRate) ? avgHeartRate : null,
    elevationGainM: keepNonNegative(elevationGainM),
  };
}

/** Returns null when no value is positive. Stores write zero for a value that was not measured. */
export function cleanDynamics(dynamics: DynamicsSummary | null): DynamicsSummary | null {
  if (!dynamics) return null;
  const cleaned = {
    avgStrideLengthM: keepPositive(dynamics.avgStrideLengthM),
    avgVerticalOscillationCm: keepPositive(dynamics.avgVerticalOscillationCm),
    avgGroundContactMs: keepPositive(dynamics.avgGroundContactMs),
    avgPowerW: keepPositive(dynamics.avgPowerW),
    avgCadenceSpm: keepPositive(dynamics.avgCadenceSpm),
  };
  return Object.values(cleaned).some((value) => value !== null) ? cleaned : null;
}
