import { sum } from 'd3-array';

import type { Workout } from '@/src/types/workout';
import { getPaceSecPerKm } from '@/src/utils/units';

export type PeriodTotals = {
  runCount: number;
  distanceM: number;
  durationSec: number;
  /** Covers only the runs that have a distance. Null when there is none. */
  paceSecPerKm: number | null;
};

export function getPeriodTotals(workouts: readonly Workout[]): PeriodTotals {
  const distanceM = sum(workouts, (workout) => workout.distanceM);
  const measuredDurationSec = sum(workouts, (workout) =>
    workout.distanceM ? workout.durationSec : 0,
  );
  return {
    runCount: workouts.length,
    distanceM,
    durationSec: sum(workouts, (workout) => workout.durationSec),
    paceSecPerKm: getPaceSecPerKm(measuredDurationSec, distanceM),
  };
}
