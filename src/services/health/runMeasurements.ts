import { greatest, group } from 'd3-array';

import { cleanHeartRate } from '@/src/features/analysis/heartRate';
import { createTimeline, subtractRanges, sumDurationsSec } from '@/src/features/analysis/timeline';
import { getTimeWeightedMean } from '@/src/features/analysis/timeWeightedMean';
import type { DynamicsSummary, HeartRateSample, TimeRange } from '@/src/types/workout';

export type RunTimes = TimeRange & { pauses: TimeRange[] };

/** Both stores report some missing values as 0. */
export function toPositiveOrNull(value: number | null | undefined): number | null {
  return typeof value === 'number' && value > 0 && value < Infinity ? value : null;
}

export function emptyToNull<Item>(items: Item[] | null): Item[] | null {
  return items && items.length > 0 ? items : null;
}

export function toDynamicsOrNull(dynamics: DynamicsSummary): DynamicsSummary | null {
  return Object.values(dynamics).some((value) => value !== null) ? dynamics : null;
}

export function getUnpausedSec(run: RunTimes): number {
  return sumDurationsSec(subtractRanges(run, run.pauses));
}

export function getAverageHeartRate(samples: HeartRateSample[] | null, run: RunTimes) {
  const timeline = createTimeline(run, run.pauses);
  return getTimeWeightedMean(cleanHeartRate(samples ?? [], timeline), 0, timeline.durationSec);
}

/**
 * Returns the samples of one source, because a phone and a watch record the same run twice:
 * those of `preferredSourceId`, or else of the source with the most samples.
 */
export function selectOneSource<Sample extends { sourceId: string }>(
  samples: Sample[],
  preferredSourceId: string,
): Sample[] {
  const samplesBySource = group(samples, ({ sourceId }) => sourceId);
  return (
    samplesBySource.get(preferredSourceId) ??
    greatest(samplesBySource.values(), ({ length }) => length) ??
    []
  );
}
