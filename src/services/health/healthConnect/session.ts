import { ExerciseSegmentType, ExerciseType } from 'react-native-health-connect';

import { isIntervalWorkout } from '@/src/features/analysis/stages';
import { sortSamples } from '@/src/features/analysis/timeline';
import type { RecordedStage, RoutePoint } from '@/src/types/workout';

import { emptyToNull, getUnpausedSec, type RunTimes } from '../runMeasurements';
import { toTimeRange } from './nativeReads';
import type { NativeLocation, NativeRecords } from './nativeTypes';

type SessionRecord = NativeRecords['ExerciseSession'];

/** A run as its session record describes it, without the route's points. */
export type Session = RunTimes & {
  id: string;
  /** The package name of the app that wrote the run. */
  origin: string;
  lastModified: number;
  durationSec: number;
  isIndoor: boolean;
  hasRoute: boolean;
  needsRouteConsent: boolean;
  stages: RecordedStage[] | null;
  /** The record types that were readable when the session was read. */
  grantedTypes: Set<string>;
};

const RUN_TYPES: number[] = [ExerciseType.RUNNING, ExerciseType.RUNNING_TREADMILL];
const RECOVERY_SEGMENT_TYPES: number[] = [ExerciseSegmentType.REST, ExerciseSegmentType.WALKING];

export function isRun({ exerciseType }: SessionRecord): boolean {
  return RUN_TYPES.includes(exerciseType);
}

/** Returns a cache key that changes when the run is edited. */
export function getVersionKey({ id, lastModified }: Session): string {
  return `${id}@${lastModified}`;
}

/** Segments are stages only if a rest or a walk lies between two other segments. */
function findSegmentStages({ segments }: SessionRecord): RecordedStage[] | null {
  const unpaused = segments
    .filter(({ segmentType }) => segmentType !== ExerciseSegmentType.PAUSE)
    .map((segment) => ({
      ...toTimeRange(segment),
      isEffort: !RECOVERY_SEGMENT_TYPES.includes(segment.segmentType),
    }))
    .sort((first, second) => first.start - second.start);
  const effortFlags = unpaused.map(({ isEffort }) => isEffort);
  const firstEffortIndex = effortFlags.indexOf(true);
  const lastEffortIndex = effortFlags.lastIndexOf(true);
  const stages = unpaused.map(({ start, end, isEffort }, index): RecordedStage => {
    const isRecovery = !isEffort && firstEffortIndex < index && index < lastEffortIndex;
    return { start, end, kind: isRecovery ? 'recovery' : null };
  });
  return stages.some(({ kind }) => kind === 'recovery') ? stages : null;
}

/** Laps without lengths are ignored, because they cannot be told from automatic laps. */
function findLapStages({ laps }: SessionRecord): RecordedStage[] | null {
  const stages = laps.map((lap) => ({
    ...toTimeRange(lap),
    kind: null,
    distanceM: lap.length.inMeters,
  }));
  if (!stages.some(({ distanceM }) => distanceM > 0) || !isIntervalWorkout(stages)) return null;
  return stages.map(({ start, end, kind }) => ({ start, end, kind }));
}

export function toSession(record: SessionRecord, grantedTypes: Set<string>): Session {
  const { metadata, exerciseRoute } = record;
  const pauses = record.segments
    .filter(({ segmentType }) => segmentType === ExerciseSegmentType.PAUSE)
    .map(toTimeRange);
  const times = { ...toTimeRange(record), pauses };
  const needsRouteConsent = exerciseRoute.type === 'CONSENT_REQUIRED';
  return {
    ...times,
    id: metadata.id,
    origin: metadata.dataOrigin,
    lastModified: Date.parse(metadata.lastModifiedTime),
    durationSec: getUnpausedSec(times),
    isIndoor: record.exerciseType === ExerciseType.RUNNING_TREADMILL,
    hasRoute: needsRouteConsent || exerciseRoute.route.length > 0,
    needsRouteConsent,
    stages: findSegmentStages(record) ?? findLapStages(record),
    grantedTypes,
  };
}

export function toRoute(locations: NativeLocation[]): RoutePoint[] | null {
  const points = locations.map(({ latitude, longitude, altitude, time }) => ({
    lat: latitude,
    lon: longitude,
    altitudeM: altitude.inMeters || null,
    timestamp: Date.parse(time),
    speedMps: null,
  }));
  return emptyToNull(sortSamples(points));
}
