import { bisectLeft } from 'd3-array';

import type { RoutePoint } from '@/src/types/workout';

import { getDistanceM } from './geodesy';
import { findInlierSpans, selectSpans, type ChangeLimit } from './outliers';
import { selectActiveSamples, type Timeline } from './timeline';

/** A cleaned route at full resolution. */
export type Track = {
  points: RoutePoint[];
  /** The active time of each point. */
  timesSec: number[];
  /** Ascending indices of the points that no line leads to. Index 0 is not listed. */
  breakIndices: number[];
};

export const MOVEMENT_LIMIT: ChangeLimit = { maxRate: 10, tolerance: 10 };

/** Receivers report a missing position as 0,0 or nearly that. The nearest land is 5 degrees away. */
const NULL_ISLAND_RADIUS_DEGREES = 0.01;

function isValidPosition({ lat, lon }: RoutePoint): boolean {
  const isInRange = lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180;
  return isInRange && lat * lat + lon * lon > NULL_ISLAND_RADIUS_DEGREES ** 2;
}

/** Sorts `route` and drops repeated, invalid, paused, out-of-range and outlying points. */
export function cleanRoute(route: RoutePoint[], timeline: Timeline): Track {
  const { samples, timesSec } = selectActiveSamples(route.filter(isValidPosition), timeline);
  // Wall-clock time, because a runner can move during a pause.
  const spans = findInlierSpans(
    samples.map(({ timestamp }) => timestamp / 1000),
    (from, to) => getDistanceM(samples[from], samples[to]),
    MOVEMENT_LIMIT,
  );
  const points = selectSpans(samples, spans);

  const timestamps = points.map(({ timestamp }) => timestamp);
  const breakTimestamps = [
    ...timeline.periods.map(({ start }) => start),
    ...route.filter((point) => point.isSegmentStart).map(({ timestamp }) => timestamp),
    ...spans.filter((span) => span.isAfterJump).map(({ first }) => samples[first].timestamp),
  ];
  const breakIndices = [...new Set(breakTimestamps.map((time) => bisectLeft(timestamps, time)))]
    .filter((index) => index > 0 && index < points.length)
    .sort((first, second) => first - second);
  return { points, timesSec: selectSpans(timesSec, spans), breakIndices };
}
