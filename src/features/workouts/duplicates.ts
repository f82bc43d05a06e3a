import { ascending, descending, sort } from 'd3-array';

import type { Workout } from '@/src/types/workout';

const MIN_OVERLAP_RATIO = 0.8;

/**
 * Read this far beyond a range to find the copies of the runs inside it. Two copies start within
 * 20 % of the longer one's elapsed time, so this covers runs of up to five days.
 */
export const DUPLICATE_SEARCH_MARGIN_MS = 24 * 60 * 60 * 1000;

const getElapsedMs = ({ start, end }: Workout) => end.getTime() - start.getTime();

function areDuplicates(first: Workout, second: Workout): boolean {
  const overlapMs =
    Math.min(first.end.getTime(), second.end.getTime()) -
    Math.max(first.start.getTime(), second.start.getTime());
  const longerMs = Math.max(getElapsedMs(first), getElapsedMs(second));
  return first.sourceName !== second.sourceName && overlapMs >= MIN_OVERLAP_RATIO * longerMs;
}

/** Orders the richer copy first. `id` breaks ties, so that every period keeps the same copy. */
function compareRichness(first: Workout, second: Workout): number {
  const compareBy = (getValue: (workout: Workout) => unknown) =>
    descending(Boolean(getValue(first)), Boolean(getValue(second)));
  return (
    compareBy((workout) => workout.hasRoute) ||
    compareBy((workout) => workout.avgHeartRate) ||
    compareBy((workout) => workout.distanceM) ||
    compareBy((workout) => workout.hasIntervals) ||
    ascending(first.id, second.id)
  );
}

/** Keeps the richest copy of each run, newest first. */
export function removeDuplicates(workouts: readonly Workout[]): Workout[] {
  const sorted = sort(workouts, (workout) => workout.start.getTime());
  const duplicates = new Set<Workout>();

  sorted.forEach((earlier, index) => {
    const latestCopyStart = earlier.end.getTime() - MIN_OVERLAP_RATIO * getElapsedMs(earlier);
    for (let laterIndex = index + 1; laterIndex < sorted.length; laterIndex++) {
      const later = sorted[laterIndex];
      if (later.start.getTime() > latestCopyStart) break;
      if (areDuplicates(earlier, later)) {
        duplicates.add(compareRichness(earlier, later) < 0 ? later : earlier);
      }
    }
  });
  return sorted.filter((workout) => !duplicates.has(workout)).reverse();
}

/** The other sources that recorded `workout`, in alphabetical order. */
export function getDuplicateSourceNames(
  workout: Workout,
  candidates: readonly Workout[],
): string[] {
  const copies = candidates.filter((candidate) => areDuplicates(workout, candidate));
  return sort(new Set(copies.map((copy) => copy.sourceName)));
}
