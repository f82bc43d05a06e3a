import { sum } from 'd3-array';

import type { DistanceSample, TimeRange } from '@/src/types/workout';

import { type RunTimes, toPositiveOrNull } from './runMeasurements';

/** An amount of distance, steps, energy or elevation that was recorded over a time range. */
export type Increment = TimeRange & { value: number };

/** An increment and a run that share this much of each other's time describe the same period. */
const SAME_PERIOD_SHARE = 0.9;
/** A longer increment that lies mostly outside the run is an hourly or daily total. */
const MAX_PRORATED_DURATION_MS = 15 * 60_000;
const MIN_CADENCE_SPM = 60;
const MAX_CADENCE_SPM = 300;

/** Returns the share of `range` that lies inside `other`, from 0 to 1. */
function getShareInside(range: TimeRange, other: TimeRange): number {
  if (range.start === range.end) return Number(other.start <= range.end && range.end <= other.end);
  const overlapMs = Math.min(range.end, other.end) - Math.max(range.start, other.start);
  return Math.max(0, overlapMs) / (range.end - range.start);
}

function clipIncrement(increment: Increment, run: TimeRange): Increment | [] {
  const { start, end, value } = increment;
  const share = getShareInside(increment, run);
  const isUnrelatedTotal = share < 0.5 && end - start > MAX_PRORATED_DURATION_MS;
  if (share === 0 || isUnrelatedTotal) return [];
  return {
    start: Math.max(start, run.start),
    end: Math.min(end, run.end),
    value: share >= SAME_PERIOD_SHARE ? value : value * share,
  };
}

/**
 * Returns the increments of `run` in order. Of those that cover the same time, such as a repeated
 * record or a total beside its laps, only the shortest count.
 */
export function selectIncrements(increments: Increment[], run: TimeRange): Increment[] {
  const sorted = increments
    .filter(({ start, end, value }) => start <= end && value >= 0 && value < Infinity)
    .flatMap((increment) => clipIncrement(increment, run))
    .sort((first, second) => first.end - second.end || second.start - first.start);
  let coveredUntil = -Infinity;
  return sorted.filter(({ start, end }) => {
    if ((start + end) / 2 <= coveredUntil) return false;
    coveredUntil = end;
    return true;
  });
}

/** Returns the value of an increment that was written for exactly this run. */
export function findRunTotal(increments: Increment[], run: TimeRange): number | null {
  const total = increments.find(
    (increment) =>
      increment.value > 0 &&
      getShareInside(increment, run) >= SAME_PERIOD_SHARE &&
      getShareInside(run, increment) >= SAME_PERIOD_SHARE,
  );
  return toPositiveOrNull(total?.value);
}

export function sumIncrements(increments: Increment[], run: TimeRange): number | null {
  const sumOfParts = sum(selectIncrements(increments, run), ({ value }) => value);
  // The parts fall short of the run's total when an app omits the last, incomplete lap.
  return toPositiveOrNull(Math.max(sumOfParts, findRunTotal(increments, run) ?? 0));
}

export function toDistanceSamples(increments: Increment[], run: TimeRange): DistanceSample[] {
  let cumulativeM = 0;
  return selectIncrements(increments, run).map(({ end, value }) => {
    cumulativeM += value;
    return { timestamp: end, cumulativeM };
  });
}

/** Returns steps per active minute, or null if the steps cannot be those of the whole run. */
export function getCadenceSpm(
  steps: Increment[],
  run: RunTimes & { durationSec: number },
): number | null {
  const unpausedSteps = steps.filter((increment) =>
    run.pauses.every((pause) => getShareInside(increment, pause) < 1),
  );
  const cadenceSpm = (sumIncrements(unpausedSteps, run) ?? 0) / (run.durationSec / 60);
  return cadenceSpm >= MIN_CADENCE_SPM && cadenceSpm <= MAX_CADENCE_SPM ? cadenceSpm : null;
}
