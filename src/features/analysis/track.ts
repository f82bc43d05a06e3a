import type { RoutePoint, Timestamp } from '@/src/types/workout';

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

/**
 * A device can repeat its last value, without a signal or between coarse updates, and then jump to
 * the true one. Removes those repeats from the sorted `samples`.
 */
export function removeStaleSamples<Item extends { timestamp: Timestamp }>(
  samples: Item[],
  isRepeat: (previous: Item, sample: Item) => boolean,
  getChangeM: (previous: Item, sample: Item) => number,
): Item[] {
  const kept = samples.slice(0, 1);
  let repeatCount = 0;
  for (let index = 1; index < samples.length; index++) {
    const previous = samples[index - 1];
    const sample = samples[index];
    if (isRepeat(previous, sample)) {
      repeatCount++;
    } else if (repeatCount > 0) {
      const intervalSec = (sample.timestamp - previous.timestamp) / 1000;
      const isJump = getChangeM(previous, sample) > getMaxChange(MOVEMENT_LIMIT, intervalSec);
      if (isJump) kept.length -= repeatCount;
      repeatCount = 0;
    }
    kept.push(sample);
  }
  return kept;
}

/** Sorts `route` and drops repeated, invalid, paused, out-of-range and outlying points. */
export function cleanRoute(route: RoutePoint[], timeline: Timeline): Track {
  const fixes = removeStaleSamples(
    sortSamples(route.filter(isValidPosition)),
    (previous, point) => point.lat === previous.lat && point.lon === previous.lon,
    getDistanceM,
  );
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
