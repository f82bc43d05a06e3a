import { bisector, sort } from 'd3-array';

import type { TimeRange, Timestamp } from '@/src/types/workout';

import { getLast, type Curve } from './curve';

/** An unpaused part of a run. `offsetSec` is the active time at its start. */
type ActivePeriod = TimeRange & { offsetSec: number };

/** Maps wall-clock time to active seconds, from 0 to `durationSec`. */
export type Timeline = TimeRange & {
  periods: ActivePeriod[];
  durationSec: number;
  /** Active seconds per unpaused millisecond. */
  scale: number;
  /** Active seconds by timestamp. */
  clock: Curve;
};

type Sample = { timestamp: Timestamp };

export const timestampBisector = bisector((sample: Sample) => sample.timestamp);

export function sumDurationsSec(ranges: TimeRange[]): number {
  return ranges.reduce((total, { start, end }) => total + (end - start) / 1000, 0);
}

export function sortLongestFirst(ranges: TimeRange[]): TimeRange[] {
  return sort(ranges, ({ start, end }) => start - end);
}

/** Returns the parts of `range` outside `excluded`, which can be unsorted and overlapping. */
export function subtractRanges(range: TimeRange, excluded: TimeRange[]): TimeRange[] {
  const sorted = excluded
    .filter(({ start, end }) => start < end && start < range.end)
    .sort((first, second) => first.start - second.start);
  const parts: TimeRange[] = [];
  let cursor = range.start;
  for (const { start, end } of sorted) {
    if (start > cursor) parts.push({ start: cursor, end: start });
    cursor = Math.max(cursor, end);
  }
  if (cursor < range.end) parts.push({ start: cursor, end: range.end });
  return parts;
}

/** Scales the unpaused time to `durationSec`, which defaults to the unpaused time itself. */
export function createTimeline(
  range: TimeRange,
  pauses: TimeRange[],
  durationSec?: number,
): Timeline {
  const parts = subtractRanges(range, pauses);
  const unpausedSec = sumDurationsSec(parts);
  const totalSec = durationSec ?? unpausedSec;
  const scale = unpausedSec > 0 ? totalSec / unpausedSec / 1000 : 0;
  const clock: Curve = { xs: [range.start], ys: [0] };
  const periods = parts.map(({ start, end }) => {
    const offsetSec = getLast(clock.ys);
    clock.xs.push(start, end);
    clock.ys.push(offsetSec, Math.min(offsetSec + (end - start) * scale, totalSec));
    return { start, end, offsetSec };
  });
  return { start: range.start, end: range.end, periods, durationSec: totalSec, scale, clock };
}

function isStrictlyAscending(samples: Sample[]): boolean {
  let previous = -Infinity;
  for (let index = 0; index < samples.length; index++) {
    const { timestamp } = samples[index];
    if (!(timestamp > previous)) return false;
    previous = timestamp;
  }
  return true;
}

/** Sorts by time and keeps the first sample of each timestamp. */
export function sortSamples<Item extends Sample>(samples: Item[]): Item[] {
  if (isStrictlyAscending(samples)) return samples;
  return samples
    .filter(({ timestamp }) => Number.isFinite(timestamp))
    .sort((first, second) => first.timestamp - second.timestamp)
    .filter((sample, index, sorted) => sample.timestamp !== sorted[index - 1]?.timestamp);
}

/** Returns the samples outside pauses, in order, each with its active time in `timesSec`. */
export function selectActiveSamples<Item extends Sample>(
  unsorted: Item[],
  { periods, scale, durationSec }: Timeline,
): { samples: Item[]; timesSec: number[] } {
  const sorted = sortSamples(unsorted);
  const samples: Item[] = [];
  const timesSec: number[] = [];
  for (const { start, end, offsetSec } of periods) {
    const endIndex = timestampBisector.right(sorted, end);
    for (let index = timestampBisector.left(sorted, start); index < endIndex; index++) {
      const sample = sorted[index];
      samples.push(sample);
      const timeSec = offsetSec + (sample.timestamp - start) * scale;
      // Rounding must not carry the last sample past the end.
      timesSec.push(timeSec < durationSec ? timeSec : durationSec);
    }
  }
  return { samples, timesSec };
}
