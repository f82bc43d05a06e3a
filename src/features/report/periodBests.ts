import { greatest, group, least, sort } from 'd3-array';

import type { FastestEffort, RunAnalysis } from '@/src/types/analysis';
import type { Workout } from '@/src/types/workout';
import { getPaceSecPerKm } from '@/src/utils/units';

/** What the period's summary keeps of a run once its pages are printed. */
export type PeriodEntry = {
  workout: Workout;
  isReadable: boolean;
  fastestEfforts: FastestEffort[];
  /** Index of the run's first page among the pages of all runs. */
  pageOffset: number;
};

export type PeriodBest = { entry: PeriodEntry; value: number };

/** The pace of a shorter recording, such as an accidental start, is no record. */
const MIN_RANKED_PACE_DISTANCE_M = 1000;

/** Distance and time stay those of the list, so that the totals equal the Workouts screen's. */
export function createPeriodEntry(
  listedWorkout: Workout,
  analysis: RunAnalysis | null,
  pageOffset: number,
): PeriodEntry {
  const { avgHeartRate, elevationGainM, hasIntervals } = analysis?.workout ?? listedWorkout;
  return {
    workout: { ...listedWorkout, avgHeartRate, elevationGainM, hasIntervals },
    isReadable: analysis !== null,
    fastestEfforts: analysis?.fastestEfforts ?? [],
    pageOffset,
  };
}

function getRankedPace({ durationSec, distanceM }: Workout): number | null {
  const isRanked = distanceM !== null && distanceM >= MIN_RANKED_PACE_DISTANCE_M;
  return isRanked ? getPaceSecPerKm(durationSec, distanceM) : null;
}

export function findBestRuns(entries: PeriodEntry[]) {
  const collectValues = (getValue: (workout: Workout) => number | null): PeriodBest[] =>
    entries.flatMap((entry) => {
      const value = getValue(entry.workout);
      return value ? [{ entry, value }] : [];
    });
  const findGreatest = (getValue: (workout: Workout) => number | null) =>
    greatest(collectValues(getValue), ({ value }) => value);

  return {
    distance: findGreatest(({ distanceM }) => distanceM),
    duration: findGreatest(({ durationSec }) => durationSec),
    pace: least(collectValues(getRankedPace), ({ value }) => value),
    elevationGain: findGreatest(({ elevationGainM }) => elevationGainM),
  };
}

/** The fastest effort of each distance, shortest distance first. */
export function findBestEfforts(entries: PeriodEntry[]) {
  const candidates = entries.flatMap((entry) =>
    entry.fastestEfforts.map((effort) => ({ entry, effort })),
  );
  const bests = [...group(candidates, ({ effort }) => effort.name).values()].flatMap(
    (sameDistance) => least(sameDistance, ({ effort }) => effort.durationSec) ?? [],
  );
  return sort(bests, ({ effort }) => effort.distanceM);
}
