import { pairs, range } from 'd3-array';

import type { RouteShape, RouteVertex } from '@/src/types/analysis';
import type { DistanceUnit } from '@/src/types/settings';
import type { RoutePoint, Workout } from '@/src/types/workout';
import { METERS_PER_UNIT } from '@/src/utils/units';

import { getLast, type Curve } from './curve';
import { measureStepsM } from './geodesy';
import { locateOnLine, sliceLine } from './routeLine';
import { simplifyTrack } from './simplifyTrack';
import { createTimeline } from './timeline';
import { cleanRoute, type Track } from './track';
import { measureTrack } from './trackDistance';

const HIDDEN_END_M = 200;
/** A short run hides this fraction of its length at each end. */
const MAX_HIDDEN_FRACTION = 0.25;
const MAX_MARKER_COUNT = 20;
const MARKER_STEPS = [1, 2, 5, 10, 20, 50, 100];
const MAX_THUMBNAIL_POINT_COUNT = 600;

function createMarkers(segments: RouteVertex[][], unit: DistanceUnit): RouteShape['markers'] {
  const vertices = segments.flat();
  const distancesM = vertices.map(({ distanceM }) => distanceM);
  const unitCount = Math.floor(getLast(distancesM) / METERS_PER_UNIT[unit]);
  const step = MARKER_STEPS.find((value) => unitCount / value <= MAX_MARKER_COUNT);
  if (!step) return [];
  return range(step, unitCount + 1, step).flatMap((label) => {
    const vertex = locateOnLine(vertices, distancesM, label * METERS_PER_UNIT[unit]);
    return vertex ? { ...vertex, label } : [];
  });
}

function createSegments(track: Track, distance: Curve): RouteVertex[][] {
  const segments = simplifyTrack(track, distance);
  const hasExtent = pairs(segments.flat()).some(
    ([from, to]) => from.lat !== to.lat || from.lon !== to.lon,
  );
  return hasExtent ? segments : [];
}

/** `distance` is metres by active second. `track` must not be empty. */
export function createMarkedRoute(
  track: Track,
  distance: Curve,
  unit: DistanceUnit,
): RouteShape | null {
  const segments = createSegments(track, distance);
  return segments.length > 0 ? { segments, markers: createMarkers(segments, unit) } : null;
}

/** A coarse route without markers or pauses, for thumbnails. It cleans only a sample of `points`. */
export function createRouteShape(workout: Workout, points: RoutePoint[]): RouteShape | null {
  const stride = Math.ceil(points.length / MAX_THUMBNAIL_POINT_COUNT);
  const sampled = points.filter(
    (point, index) => index % stride === 0 || index === points.length - 1 || point.isSegmentStart,
  );
  const timeline = createTimeline(
    { start: workout.start.getTime(), end: workout.end.getTime() },
    [],
  );
  const track = cleanRoute(sampled, timeline);
  const distance = measureTrack(track, timeline.durationSec, null);
  const segments = distance ? createSegments(track, distance) : [];
  return segments.length > 0 ? { segments, markers: [] } : null;
}

/**
 * Omits the first and last 200 m, which can show where the runner lives. It measures the drawn
 * line, because the watch can count distance while the position stays the same.
 */
export function trimRouteEnds({ segments, markers }: RouteShape): RouteShape | null {
  let lengthM = 0;
  const offsetsM = segments.map((line) => measureStepsM(line).map((stepM) => (lengthM += stepM)));
  if (lengthM === 0) return null;
  const hiddenM = Math.min(HIDDEN_END_M, lengthM * MAX_HIDDEN_FRACTION);
  const trimmed = segments
    .map((line, index) => sliceLine(line, offsetsM[index], hiddenM, lengthM - hiddenM))
    .filter((line) => line.length > 0);
  if (trimmed.length === 0) return null;

  const firstM = trimmed[0][0].distanceM;
  const lastM = getLast(getLast(trimmed)).distanceM;
  return {
    segments: trimmed,
    markers: markers.filter(({ distanceM }) => distanceM > firstM && distanceM < lastM),
  };
}
