import {
  type FilterForSamples,
  queryQuantitySamples,
  querySources,
  queryStatisticsCollectionForQuantity,
  queryStatisticsForQuantitySeparateBySource,
  type QueryStatisticsResponse,
} from '@kingstinct/react-native-healthkit';
import { max } from 'd3-array';

import type { TimeRange } from '@/src/types/workout';

import { selectOneSource, toPositiveOrNull } from '../runMeasurements';
import { queryOptional } from './healthKitErrors';
import type { HealthKitRun } from './healthKitRun';

/** Every query names its unit; without one, HealthKit uses the unit that the user prefers. */
export const QUANTITIES = {
  distance: {
    identifier: 'HKQuantityTypeIdentifierDistanceWalkingRunning',
    unit: 'm',
    statistic: 'cumulativeSum',
  },
  energy: {
    identifier: 'HKQuantityTypeIdentifierActiveEnergyBurned',
    unit: 'kcal',
    statistic: 'cumulativeSum',
  },
  steps: {
    identifier: 'HKQuantityTypeIdentifierStepCount',
    unit: 'count',
    statistic: 'cumulativeSum',
  },
  heartRate: {
    identifier: 'HKQuantityTypeIdentifierHeartRate',
    unit: 'count/min',
    statistic: 'discreteAverage',
  },
  strideLength: {
    identifier: 'HKQuantityTypeIdentifierRunningStrideLength',
    unit: 'm',
    statistic: 'discreteAverage',
  },
  verticalOscillation: {
    identifier: 'HKQuantityTypeIdentifierRunningVerticalOscillation',
    unit: 'cm',
    statistic: 'discreteAverage',
  },
  groundContactTime: {
    identifier: 'HKQuantityTypeIdentifierRunningGroundContactTime',
    unit: 'ms',
    statistic: 'discreteAverage',
  },
  power: {
    identifier: 'HKQuantityTypeIdentifierRunningPower',
    unit: 'W',
    statistic: 'discreteAverage',
  },
} as const;

type Quantity = (typeof QUANTITIES)[keyof typeof QUANTITIES];

export type QuantitySample = TimeRange & { value: number };

/** The samples of one source, and the filter that found them. */
export type SampleSelection = {
  samples: QuantitySample[];
  sourceId: string;
  filter: FilterForSamples;
};

/** In order of preference. Some apps do not associate their samples with the workout. */
function createFilters({ proxy, sample }: HealthKitRun): FilterForSamples[] {
  return [{ workout: proxy }, { date: { startDate: sample.startDate, endDate: sample.endDate } }];
}

function getStatisticValue(
  statistics: Pick<QueryStatisticsResponse, 'sumQuantity' | 'averageQuantity'> | null | undefined,
): number | null {
  return toPositiveOrNull((statistics?.sumQuantity ?? statistics?.averageQuantity)?.quantity);
}

/** Returns the sum or average that the workout itself holds. */
export async function readStoredStatistic({ proxy }: HealthKitRun, { identifier, unit }: Quantity) {
  return getStatisticValue(await queryOptional(() => proxy.getStatistic(identifier, unit)));
}

/** Returns the stored statistic, or else that of one source's samples, without loading them. */
export async function readStatistic(run: HealthKitRun, quantity: Quantity): Promise<number | null> {
  const storedValue = await readStoredStatistic(run, quantity);
  if (storedValue !== null) return storedValue;

  const { identifier, statistic, unit } = quantity;
  for (const filter of createFilters(run)) {
    const bySource = await queryOptional(() =>
      queryStatisticsForQuantitySeparateBySource(identifier, [statistic], { unit, filter }),
    );
    const own = bySource?.find(({ source }) => source.bundleIdentifier === run.sourceId);
    const value = getStatisticValue(own) ?? max(bySource ?? [], getStatisticValue);
    if (value) return value;
  }
  return null;
}

export async function readSamples(
  run: HealthKitRun,
  { identifier, unit }: Quantity,
): Promise<SampleSelection | null> {
  for (const filter of createFilters(run)) {
    const nativeSamples = await queryOptional(() =>
      queryQuantitySamples(identifier, { limit: 0, ascending: true, unit, filter }),
    );
    const allSamples = (nativeSamples ?? []).map((sample) => ({
      start: sample.startDate.getTime(),
      end: sample.endDate.getTime(),
      value: sample.quantity,
      sourceId: sample.sourceRevision.source.bundleIdentifier,
    }));
    const samples = selectOneSource(allSamples, run.sourceId);
    if (samples.length > 0) return { samples, sourceId: samples[0].sourceId, filter };
  }
  return null;
}

/** Returns the selection as one value per minute, which is the only way to see inside a series. */
export async function readMinuteStatistics(
  run: HealthKitRun,
  { identifier, statistic, unit }: Quantity,
  { sourceId, filter }: SampleSelection,
): Promise<QuantitySample[]> {
  const buckets = await queryOptional(async () => {
    const allSources = await querySources(identifier, filter);
    const sources = allSources.filter(({ bundleIdentifier }) => bundleIdentifier === sourceId);
    return queryStatisticsCollectionForQuantity(
      identifier,
      [statistic],
      run.sample.startDate,
      { minute: 1 },
      { unit, filter: { ...filter, sources } },
    );
  });
  return (buckets ?? []).flatMap((bucket) => {
    const { startDate, endDate } = bucket;
    const value = getStatisticValue(bucket);
    return startDate && endDate && value
      ? { start: startDate.getTime(), end: endDate.getTime(), value }
      : [];
  });
}
