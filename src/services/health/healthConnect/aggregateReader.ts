import { max } from 'd3-array';

import { createReadCache } from '../readCache';
import { readOptional } from './healthConnectErrors';
import { type Aggregate, readAggregate } from './nativeReads';
import { getVersionKey, type Session } from './session';

/** The length of Health Connect's quota window, so that a refresh does not repeat these reads. */
const AGGREGATE_TTL_MS = 15 * 60_000;
const MAX_CACHED_AGGREGATE_COUNT = 3000;
/** For this long after a run, its app may still be writing distance and heart rate. */
const SYNC_PERIOD_MS = 48 * 60 * 60_000;

type AggregateType = Parameters<typeof readAggregate>[0];

/** Reads a run's distance or mean heart rate without loading its records. */
export function createAggregateReader() {
  const aggregates = createReadCache<Aggregate>({
    max: MAX_CACHED_AGGREGATE_COUNT,
    ttl: AGGREGATE_TTL_MS,
  });

  async function getAggregate(type: AggregateType, session: Session, origin?: string) {
    if (!session.grantedTypes.has(type)) return null;
    const read = () => readAggregate(type, { range: session, origin });
    const mayBeSyncing = Date.now() - session.end < SYNC_PERIOD_MS;
    const key = `${type} ${getVersionKey(session)} ${origin}`;
    return readOptional(mayBeSyncing ? read : () => aggregates.getOrRead(key, read));
  }

  /** Never combines two apps: uses the session's own app, or else the highest value of one app. */
  async function readAnyOrigin(type: AggregateType, session: Session): Promise<number | null> {
    const combined = await getAggregate(type, session);
    if (!combined || combined.origins.length <= 1) return combined?.value ?? null;
    const origins = combined.origins.includes(session.origin) ? [session.origin] : combined.origins;
    const byOrigin = await Promise.all(
      origins.map((origin) => getAggregate(type, session, origin)),
    );
    return max(byOrigin, (aggregate) => aggregate?.value) ?? null;
  }

  return {
    readAnyOrigin,
    readOwn: async (type: AggregateType, session: Session) =>
      (await getAggregate(type, session, session.origin))?.value ?? null,
  };
}

export type AggregateReader = ReturnType<typeof createAggregateReader>;
