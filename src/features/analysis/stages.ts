import { median, pairs } from 'd3-array';

import type { IntervalStage } from '@/src/types/analysis';
import type { RecordedStage } from '@/src/types/workout';
import { getPaceSecPerKm, METERS_PER_UNIT } from '@/src/utils/units';

import { getLast, interpolate, type Curve } from './curve';
import { inferStageKinds, MIN_STAGE_SEC } from './stageKinds';
import type { Timeline } from './timeline';
import { getTimeWeightedMean, type HeldCurve } from './timeWeightedMean';

type Lap = RecordedStage & { distanceM?: number | null };

type StageSources = { timeline: Timeline; distance: Curve | null; heartRate: HeldCurve };

/** Stage boundaries within this time of each other coincide. */
const BOUNDARY_TOLERANCE_MS = 2000;
const LAP_DISTANCE_TOLERANCE = 0.03;
const LAP_SPEED_TOLERANCE = 0.1;
/** A slower stage is a standing rest, which has no pace. */
const MIN_PACE_SPEED_MPS = 0.5;

/** Sorts by start, and drops empty and repeated stages. */
function sortStages<Stage extends RecordedStage>(stages: Stage[]): Stage[] {
  return stages
    .filter(({ start, end }) => start < end)
    .sort((first, second) => first.start - second.start || first.end - second.end)
    .filter(
      ({ start, end }, index, sorted) =>
        start !== sorted[index - 1]?.start || end !== sorted[index - 1].end,
    );
}

/**
 * Most laps before the last have one distance, and no lap is longer. Any other lap ends with a
 * manual press, and has the pace of the automatic ones.
 */
function areAutomaticLaps(laps: Lap[]): boolean {
  const getDistanceM = ({ distanceM }: Lap) => distanceM ?? 0;
  const getSpeed = (lap: Lap) => getDistanceM(lap) / (lap.end - lap.start);
  const isNear = (value: number, expected: number, tolerance: number) =>
    Math.abs(value - expected) < expected * tolerance;
  const completed = laps.slice(0, -1);
  const medianSpeed = median(completed, getSpeed) ?? 0;
  // A single completed lap has nothing to equal but a kilometre or a mile.
  const candidatesM =
    laps.length > 2 ? [median(completed, getDistanceM) ?? 0] : Object.values(METERS_PER_UNIT);
  return candidatesM.some((lapM) => {
    const others = completed.filter(
      (lap) => !isNear(getDistanceM(lap), lapM, LAP_DISTANCE_TOLERANCE),
    );
    return (
      others.length < completed.length / 2 &&
      others.every((lap) => isNear(getSpeed(lap), medianSpeed, LAP_SPEED_TOLERANCE)) &&
      laps.every((lap) => getDistanceM(lap) < lapM * (1 + LAP_DISTANCE_TOLERANCE))
    );
  });
}

/** Automatic segments, equal-distance laps and run-pause-run are not intervals. */
export function isIntervalWorkout(stages: Lap[]): boolean {
  const laps = sortStages(stages).filter(({ start, end }) => end - start >= MIN_STAGE_SEC * 1000);
  if (laps.length < 2) return false;
  if (new Set(laps.flatMap(({ kind }) => kind ?? [])).size > 1) return true;
  const gapsMs = pairs(laps, (previous, next) => next.start - previous.end);
  const hasOverlap = gapsMs.some((gapMs) => gapMs < -BOUNDARY_TOLERANCE_MS);
  const isSplitByPauses = gapsMs.every((gapMs) => gapMs > BOUNDARY_TOLERANCE_MS);
  return !hasOverlap && !isSplitByPauses && !areAutomaticLaps(laps);
}

function measureStage(stage: RecordedStage, { timeline, distance, heartRate }: StageSources) {
  const fromSec = interpolate(timeline.clock, stage.start);
  const toSec = interpolate(timeline.clock, stage.end);
  const periods = timeline.periods.filter(
    ({ start, end }) => end > stage.start && start < stage.end,
  );
  if (periods.length === 0 || toSec <= fromSec) return [];
  return {
    kind: stage.kind,
    // A pause at either end is not part of the stage.
    start: Math.max(stage.start, periods[0].start),
    end: Math.min(stage.end, getLast(periods).end),
    durationSec: toSec - fromSec,
    distanceM: distance && interpolate(distance, toSec) - interpolate(distance, fromSec),
    avgHeartRate: getTimeWeightedMean(heartRate, fromSec, toSec),
  };
}

/** Returns no stages for a run that is not an interval workout. */
export function createStages(recorded: RecordedStage[], sources: StageSources): IntervalStage[] {
  const stages = sortStages(recorded).flatMap((stage) => measureStage(stage, sources));
  if (!isIntervalWorkout(stages)) return [];
  const inferredKinds = inferStageKinds(stages);
  return stages.map(({ kind, start, durationSec, distanceM, avgHeartRate }, index) => ({
    index: index + 1,
    kind: kind ?? inferredKinds[index],
    start: new Date(start),
    durationSec,
    distanceM,
    paceSecPerKm:
      durationSec < MIN_STAGE_SEC || (distanceM ?? 0) / durationSec < MIN_PACE_SPEED_MPS
        ? null
        : getPaceSecPerKm(durationSec, distanceM),
    avgHeartRate,
  }));
}
