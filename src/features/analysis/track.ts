import type { RoutePoint } from '@/src/types/workout';

import { getDistanceM, measureStepsM } from './geodesy';
import { findInlierSpans, getMaxChange, selectSpans, type ChangeLimit } from './outliers';
import { selectActiveSamples, sortSamples, timestampBisector, type Timeline } from './timeline';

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
  return (
    isInRange && lat * lat + lon * lon > NULL_ISLAND_RADIUS_DEGREES * NULL_ISLAND_RADIUS_DEGREES
  );
}

/** A receiver without a signal can repeat its last position, and then jump to the true one. */
function removeStaleFixes(points: RoutePoint[]): RoutePoint[] {
  const kept = points.slice(0, 1);
  let repeatCount = 0;
  for (let index = 1; index < points.length; index++) {
    const previous = points[index - 1];
    const point = points[index];
    if (point.lat === previous.lat && point.lon === previous.lon) {
      repeatCount++;
    } else if (repeatCount > 0) {
      const intervalSec = (point.timestamp - previous.timestamp) / 1000;
      const isJump = getDistanceM(previous, point) > getMaxChange(MOVEMENT_LIMIT, intervalSec);
      if (isJump) kept.length -= repeatCount;
      repeatCount = 0;
    }
    kept.push(point);
  }
  return kept;
}

/** Sorts `route` and drops repeated, invalid, paused, out-of-range and outlying points. */
export function cleanRoute(route: RoutePoint[], timeline: Timeline): Track {
  const fixes = removeStaleFixes(sortSamples(route.filter(isValidPosition)));
  const { samples, timesSec } = selectActiveSamples(fixes, timeline);
  const stepsM = measureStepsM(samples);
  // Wall-clock time, because a runner can move during a pause.
  const spans = findInlierSpans(
    samples.map(({ timestamp }) => timestamp / 1000),
    (from, to) => (to === from + 1 ? stepsM[to] : getDistanceM(samples[from], samples[to])),
    MOVEMENT_LIMIT,
  );
  const points = selectSpans(samples, spans);

  const breakTimestamps = [
    ...timeline.periods.map(({ start }) => start),
    ...route.filter((point) => point.isSegmentStart).map(({ timestamp }) => timestamp),
    ...spans.filter((span) => span.isAfterJump).map(({ first }) => samples[first].timestamp),
  ];
  const indices = breakTimestamps.map((timestamp) => timestampBisector.left(points, timestamp));
  const breakIndices = [...new Set(indices)]
    .filter((index) => index > 0 && index < points.length)
    .sort((first, second) => first - second);
  return { points, timesSec: selectSpans(timesSec, spans), breakIndices };
}
