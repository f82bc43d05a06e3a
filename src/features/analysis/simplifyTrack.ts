import { pairs, range } from 'd3-array';
import simplify from 'simplify-js';

import type { RouteVertex } from '@/src/types/analysis';

import { getLast, interpolate, type Curve } from './curve';
import { getDegreeSizeM, getDistanceM, unwrapLongitude } from './geodesy';
import type { Track } from './track';

export const MAX_ROUTE_VERTEX_COUNT = 3000;
const MAX_BREAK_COUNT = 100;
const MIN_INPUT_COUNT = 600;
/** Each line adds its two ends to the evenly spaced points. */
const MAX_INPUT_COUNT = MAX_ROUTE_VERTEX_COUNT - 2 * (MAX_BREAK_COUNT + 1);
const INPUT_SPACING_M = 15;
const TOLERANCE_M = 2.5;

/** A position in metres, and the index of its track point. */
type PlanarPoint = { x: number; y: number; index: number };

/** Keeps the widest breaks. The line continues across the others. */
function limitBreaks({ points, breakIndices }: Track): number[] {
  const getWidthM = (index: number) => getDistanceM(points[index - 1], points[index]);
  return [...breakIndices]
    .sort((first, second) => getWidthM(second) - getWidthM(first))
    .slice(0, MAX_BREAK_COUNT)
    .sort((first, second) => first - second);
}

/**
 * Returns the track's polylines, thinned evenly and then by the Douglas-Peucker algorithm. The even
 * thinning bounds the vertex count, because a larger tolerance would remove whole laps.
 */
export function simplifyTrack(track: Track, distance: Curve): RouteVertex[][] {
  const { points, timesSec } = track;
  const origin = points[0];
  const { eastM, northM } = getDegreeSizeM(origin.lat);
  const getLon = (index: number) => unwrapLongitude(points[index].lon, origin.lon);
  const project = (index: number) => ({
    x: getLon(index) * eastM,
    y: points[index].lat * northM,
    index,
  });
  const inputCount = Math.min(
    MAX_INPUT_COUNT,
    MIN_INPUT_COUNT + getLast(distance.ys) / INPUT_SPACING_M,
  );
  const stride = Math.ceil(points.length / inputCount);
  const lines: PlanarPoint[][] = pairs([0, ...limitBreaks(track), points.length], (first, end) =>
    [...range(first, end - 1, stride), end - 1].map(project),
  ).filter((line) => line.length > 1);

  return lines.map((line) =>
    // simplify-js returns a subset of the objects that it is given.
    (simplify(line, TOLERANCE_M) as PlanarPoint[]).map(({ index }) => ({
      lat: points[index].lat,
      lon: getLon(index),
      distanceM: interpolate(distance, timesSec[index]),
    })),
  );
}
