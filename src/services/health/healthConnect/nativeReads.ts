import {
  aggregateRecord,
  readRecord,
  readRecords,
  requestExerciseRoute,
} from 'react-native-health-connect';

import type { TimeRange } from '@/src/types/workout';

import { toPositiveOrNull } from '../runMeasurements';
import type {
  NativeInterval,
  NativeLocation,
  NativePage,
  NativeRecords,
  RecordType,
} from './nativeTypes';

/** Selects the records that start in `range`, of every app unless `origin` names one. */
export type RecordFilter = { range: TimeRange; origin?: string };

export type Aggregate = { value: number | null; origins: string[] };

export function toTimeRange({ startTime, endTime }: NativeInterval): TimeRange {
  return { start: Date.parse(startTime), end: Date.parse(endTime) };
}

function toNativeFilter({ range, origin }: RecordFilter) {
  return {
    timeRangeFilter: {
      operator: 'between' as const,
      startTime: new Date(range.start).toISOString(),
      endTime: new Date(range.end).toISOString(),
    },
    dataOriginFilter: origin ? [origin] : [],
  };
}

/** Reads one page, newest first. */
export async function readPage<Type extends RecordType>(
  type: Type,
  filter: RecordFilter,
  paging: { pageSize: number; pageToken?: string },
): Promise<NativePage<Type>> {
  const page: unknown = await readRecords(type, {
    ...toNativeFilter(filter),
    ...paging,
    ascendingOrder: false,
  });
  return page as NativePage<Type>;
}

/** Reads every page. `convert` lets the caller drop a page's large fields before the next read. */
export async function readAllPages<Type extends RecordType, Item>(
  type: Type,
  filter: RecordFilter,
  pageSize: number,
  convert: (records: NativeRecords[Type][]) => Item[],
): Promise<Item[]> {
  let page = await readPage(type, filter, { pageSize });
  const pages = [convert(page.records)];
  while (page.pageToken) {
    page = await readPage(type, filter, { pageSize, pageToken: page.pageToken });
    pages.push(convert(page.records));
  }
  return pages.flat();
}

export async function readSessionRecord(id: string): Promise<NativeRecords['ExerciseSession']> {
  const record: unknown = await readRecord('ExerciseSession', id);
  return record as NativeRecords['ExerciseSession'];
}

/** Opens the system's consent dialog, and rejects on refusal. */
export async function requestRouteLocations(id: string): Promise<NativeLocation[]> {
  const locations: unknown = await requestExerciseRoute(id);
  return locations as NativeLocation[];
}

/** Returns the total distance in metres, or the mean heart rate. */
export async function readAggregate(
  recordType: 'Distance' | 'HeartRate',
  filter: RecordFilter,
): Promise<Aggregate> {
  if (recordType === 'Distance') {
    const result = await aggregateRecord({ recordType, ...toNativeFilter(filter) });
    return { value: toPositiveOrNull(result.DISTANCE.inMeters), origins: result.dataOrigins };
  }
  const result = await aggregateRecord({ recordType, ...toNativeFilter(filter) });
  return { value: toPositiveOrNull(result.BPM_AVG), origins: result.dataOrigins };
}
