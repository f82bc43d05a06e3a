import { pairs, range, sum } from 'd3-array';
import simplify from 'simplify-js';

import type { RouteVertex } from '@/src/types/analysis';

import { getLast, interpolate, type Curve } from './curve';
import { getDegreeSizeM, getDistanceM, unwrapLongitude } from './geodesy';
import type { Track } from './track';

export const MAX_ROUTE_VERTEX_COUNT = 800;
/** The track is thinned evenly first, which bounds the time that simplification takes. */
const MIN_INPUT_COUNT = 600;
const MAX_INPUT_COUNT = 5000;
const INPUT_SPACING_M = 15;
const MAX_BREAK_COUNT = 100;
const FIRST_TOLERANCE_M = 2.5;
const TOLERANCE_GROWTH_FACTOR = 1.3;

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

/** Returns the track's polylines with a bounded vertex count, by the Douglas-Peucker algorithm. */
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
  let lines: PlanarPoint[][] = pairs([0, ...limitBreaks(track), points.length], (first, end) =>
    [...range(first, end - 1, stride), end - 1].map(project),
  ).filter((line) => line.length > 1);

  let toleranceM = FIRST_TOLERANCE_M;
  let excessRatio;
  do {
    // simplify-js returns a subset of the objects that it is given.
    lines = lines.map((line) => simplify(line, toleranceM) as PlanarPoint[]);
    excessRatio = sum(lines, (line) => line.length) / MAX_ROUTE_VERTEX_COUNT;
    toleranceM *= Math.max(TOLERANCE_GROWTH_FACTOR, excessRatio);
  } while (excessRatio > 1);

  return lines.map((line) =>
    line.map(({ index }) => ({
      lat: points[index].lat,
      lon: getLon(index),
      distanceM: interpolate(distance, timesSec[index]),
    })),
  );
}
