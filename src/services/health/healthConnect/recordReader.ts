import { min } from 'd3-array';

import type { TimeRange } from '@/src/types/workout';

import { createReadCache, RUN_CACHE_TTL_MS } from '../readCache';
import { readOptional } from './healthConnectErrors';
import { readAllPages, readPage, toTimeRange } from './nativeReads';
import type { MetricType, NativeRecord, NativeRecords } from './nativeTypes';
import { getVersionKey, type Session } from './session';

/** The store selects by start time, and a record that starts earlier can reach into the run. */
const LOOKBACK_MS = 60 * 60_000;
const BATCH_RANGE_MS = 400 * 24 * 60 * 60_000;
const BATCH_TTL_MS = 30_000;
const MAX_PAGE_SIZE = 5000;
const MAX_CACHED_READ_COUNT = 32;

/** Records per batch. One record of a series type can hold the samples of a whole run. */
const BATCH_SIZES = {
  ActiveCaloriesBurned: 200,
  Distance: 200,
  ElevationGained: 200,
  Steps: 200,
  TotalCaloriesBurned: 200,
  Power: 5,
  StepsCadence: 5,
};

type BatchedType = keyof typeof BATCH_SIZES;

/** Every record of one type and origin that starts in `range`. */
type Batch = { range: TimeRange; records: NativeRecord[] };

function getRecordRange({ start, end }: Session): TimeRange {
  return { start: start - LOOKBACK_MS, end };
}

function coversSession({ range }: Batch, session: Session): boolean {
  const { start, end } = getRecordRange(session);
  return range.start <= start && end <= range.end;
}

/** Reads backwards from the session's end. Resolves null if one batch does not cover the session. */
async function readBatch(type: BatchedType, session: Session): Promise<Batch | null> {
  const { origin, end } = session;
  const range = { start: end - BATCH_RANGE_MS, end };
  const page = await readOptional(() =>
    readPage(type, { range, origin }, { pageSize: BATCH_SIZES[type] }),
  );
  if (!page) return null;
  const records: NativeRecord[] = page.records;
  const oldestStart = min(records, (record) => toTimeRange(record).start) ?? end;
  // The next page can begin with a record of the same start time.
  const batch = { range: page.pageToken ? { start: oldestStart + 1, end } : range, records };
  return coversSession(batch, session) ? batch : null;
}

/**
 * Reads a run's records in few calls. Many apps write a few records per run, so one batch serves
 * this run and many older ones. Apps that write a record every minute are read run by run.
 */
export function createRecordReader() {
  const max = MAX_CACHED_READ_COUNT;
  const batches = createReadCache<Batch | null>({ max, ttl: BATCH_TTL_MS });
  const runReads = createReadCache<NativeRecord[]>({ max, ttl: RUN_CACHE_TTL_MS });

  async function findBatch(type: BatchedType, session: Session): Promise<Batch | null> {
    const key = `${type} ${session.origin}`;
    const latestRead = batches.getOrRead(key, () => readBatch(type, session));
    const batch = await latestRead;
    if (batch === null || coversSession(batch, session)) return batch;
    // Another run may have started the next batch in the meantime.
    const isReplaced = batches.get(key) !== latestRead;
    return isReplaced ? findBatch(type, session) : batches.set(key, readBatch(type, session));
  }

  /** Resolves the records of the session's own app, or null if they need a read of their own. */
  async function readBatched<Type extends BatchedType>(type: Type, session: Session) {
    if (!session.grantedTypes.has(type)) return [];
    const batch = await findBatch(type, session);
    const { start, end } = getRecordRange(session);
    const records = batch?.records.filter((record) => {
      const recordStart = Date.parse(record.startTime);
      return start <= recordStart && recordStart < end;
    });
    return (records ?? null) as NativeRecords[Type][] | null;
  }

  async function readUnbatched<Type extends MetricType>(
    type: Type,
    session: Session,
    origin?: string,
  ) {
    if (!session.grantedTypes.has(type)) return [];
    const filter = { range: getRecordRange(session), origin };
    const records = await readOptional(() =>
      runReads.getOrRead(`${type} ${getVersionKey(session)}`, () =>
        readAllPages(type, filter, MAX_PAGE_SIZE, (pageRecords): NativeRecord[] => pageRecords),
      ),
    );
    return (records ?? []) as NativeRecords[Type][];
  }

  return {
    readBatched,
    /** Resolves the records of the session's own app; none if they cannot be read. */
    readOwn: async <Type extends BatchedType>(type: Type, session: Session) =>
      (await readBatched(type, session)) ?? readUnbatched(type, session, session.origin),
    /** Resolves the records of every app: a watch can write heart rate for another app's run. */
    readHeartRate: (session: Session) => readUnbatched('HeartRate', session),
    clear: () => {
      batches.clear();
      runReads.clear();
    },
  };
}

export type RecordReader = ReturnType<typeof createRecordReader>;
