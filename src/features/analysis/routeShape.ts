import { pairs, range } from 'd3-array';

import type { RouteShape, RouteVertex } from '@/src/types/analysis';
import type { DistanceUnit } from '@/src/types/settings';
import type { RoutePoint, Workout } from '@/src/types/workout';
import { METERS_PER_UNIT } from '@/src/utils/units';

import { createInterpolator, getLast, type Curve } from './curve';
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

/** Returns the position at `distanceM` on a line, or null if the line does not reach it. */
function locateOnLine(line: RouteVertex[], distanceM: number): RouteVertex | null {
  const index = line.findIndex((vertex) => vertex.distanceM >= distanceM);
  if (index <= 0) return line[0].distanceM === distanceM ? line[0] : null;
  const [from, to] = [line[index - 1], line[index]];
  const fraction = (distanceM - from.distanceM) / (to.distanceM - from.distanceM);
  return {
    lat: from.lat + fraction * (to.lat - from.lat),
    lon: from.lon + fraction * (to.lon - from.lon),
    distanceM,
  };
}

function createMarkers(segments: RouteVertex[][], unit: DistanceUnit): RouteShape['markers'] {
  const vertices = segments.flat();
  const unitCount = Math.floor(getLast(vertices).distanceM / METERS_PER_UNIT[unit]);
  const step = MARKER_STEPS.find((value) => unitCount / value <= MAX_MARKER_COUNT);
  if (!step) return [];
  return range(step, unitCount + 1, step).flatMap((label) => {
    const vertex = locateOnLine(vertices, label * METERS_PER_UNIT[unit]);
    return vertex ? { ...vertex, label } : [];
  });
}

function createSegments(track: Track, distance: Curve): RouteVertex[][] {
  if (track.points.length < 2) return [];
  const segments = simplifyTrack(track, createInterpolator(distance), getLast(distance.ys));
  const hasExtent = pairs(segments.flat()).some(
    ([from, to]) => from.lat !== to.lat || from.lon !== to.lon,
  );
  return hasExtent ? segments : [];
}

/** `distance` is metres by active second. */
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
  const distance = measureTrack(track, timeline.durationSec);
  const segments = distance ? createSegments(track, distance) : [];
  return segments.length > 0 ? { segments, markers: [] } : null;
}

/** Omits the first and last 200 m of the line, which can show where the runner lives. */
export function trimRouteEnds({ segments, markers }: RouteShape): RouteShape | null {
  const firstM = segments[0][0].distanceM;
  const lastM = getLast(getLast(segments)).distanceM;
  const hiddenM = Math.min(HIDDEN_END_M, (lastM - firstM) * MAX_HIDDEN_FRACTION);
  const [fromM, toM] = [firstM + hiddenM, lastM - hiddenM];
  if (fromM >= toM) return null;

  const isVisible = ({ distanceM }: RouteVertex) => distanceM > fromM && distanceM < toM;
  const trimmed = segments
    .map((line) => [locateOnLine(line, fromM), ...line.filter(isVisible), locateOnLine(line, toM)])
    .map((line) => line.filter((vertex) => vertex !== null))
    .filter((line) => line.length > 1);
  return trimmed.length > 0 ? { segments: trimmed, markers: markers.filter(isVisible) } : null;
}
