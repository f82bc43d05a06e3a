import { pairs, sum } from 'd3-array';
import simplify from 'simplify-js';

import type { RouteVertex } from '@/src/types/analysis';

import { getDegreeSizeM, getDistanceM, unwrapLongitude } from './geodesy';
import type { Track } from './track';

export const MAX_ROUTE_VERTEX_COUNT = 500;
const MAX_BREAK_COUNT = 100;
const MIN_TOLERANCE_M = 1.5;
/** The first tolerance is the route's length divided by this, which usually needs no retry. */
const LENGTH_PER_TOLERANCE = 5000;
const TOLERANCE_GROWTH_FACTOR = 1.5;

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
export function simplifyTrack(
  track: Track,
  getDistanceAtM: (timeSec: number) => number,
  lengthM: number,
): RouteVertex[][] {
  const { points, timesSec } = track;
  const origin = points[0];
  const { eastM, northM } = getDegreeSizeM(origin.lat);
  const getLon = (index: number) => unwrapLongitude(points[index].lon, origin.lon);
  const planarPoints = points.map(({ lat }, index) => ({
    x: getLon(index) * eastM,
    y: lat * northM,
    index,
  }));
  let lines = pairs([0, ...limitBreaks(track), points.length], (first, end) =>
    planarPoints.slice(first, end),
  ).filter((line) => line.length > 1);

  let toleranceM = Math.max(MIN_TOLERANCE_M, lengthM / LENGTH_PER_TOLERANCE);
  do {
    // simplify-js returns a subset of the objects that it is given.
    lines = lines.map((line) => simplify(line, toleranceM) as PlanarPoint[]);
    toleranceM *= TOLERANCE_GROWTH_FACTOR;
  } while (sum(lines, (line) => line.length) > MAX_ROUTE_VERTEX_COUNT);

  return lines.map((line) =>
    line.map(({ index }) => ({
      lat: points[index].lat,
      lon: getLon(index),
      distanceM: getDistanceAtM(timesSec[index]),
    })),
  );
}
