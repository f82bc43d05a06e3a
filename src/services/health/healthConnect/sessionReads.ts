import { HealthError } from '@/src/features/health/healthError';
import type { RoutePoint, TimeRange } from '@/src/types/workout';

import { getNativeErrorCode, readOrRecover } from './healthConnectErrors';
import { readAllPages, readSessionRecord } from './nativeReads';
import { isRun, type Session, toRoute, toSession } from './session';

/** Small, because each session includes its whole route once the user has allowed all routes. */
const SESSION_PAGE_SIZE = 20;
/** A range of this length that cannot be read holds little but the malformed record. */
const MIN_BISECTED_RANGE_MS = 10 * 60_000;
/** Isolating one malformed record in a year takes 17 failed reads. */
const MAX_FAILED_READ_COUNT = 100;

const MALFORMED_RECORD_CODE = 'ARGUMENT_VALIDATION_ERROR';
/** The codes for an id that no record has, and for a malformed id. */
const MISSING_RECORD_CODES: unknown[] = ['UNDERLYING_ERROR', MALFORMED_RECORD_CODE];

export type SessionWithRoute = { session: Session; route: RoutePoint[] | null };

/**
 * Returns the runs that start in `range`. One malformed session of any sport rejects its whole
 * page, so a rejected range is bisected until the others can be read.
 */
export async function readSessions(range: TimeRange, grantedTypes: Set<string>) {
  let failedReadCount = 0;

  async function readRange({ start, end }: TimeRange): Promise<Session[]> {
    const sessions = await readOrRecover(
      () =>
        readAllPages('ExerciseSession', { range: { start, end } }, SESSION_PAGE_SIZE, (records) =>
          records.filter(isRun).map((record) => toSession(record, grantedTypes)),
        ),
      (error) => readHalves({ start, end }, error),
    );
    return sessions.filter((session) => start <= session.start && session.start < end);
  }

  async function readHalves({ start, end }: TimeRange, cause: unknown): Promise<Session[]> {
    failedReadCount += 1;
    const isMalformed = getNativeErrorCode(cause) === MALFORMED_RECORD_CODE;
    if (!isMalformed || failedReadCount > MAX_FAILED_READ_COUNT) {
      throw new HealthError('unavailable', { cause });
    }
    if (end - start <= MIN_BISECTED_RANGE_MS) return [];
    const middle = Math.round((start + end) / 2);
    const newerSessions = await readRange({ start: middle, end });
    return newerSessions.concat(await readRange({ start, end: middle }));
  }

  return range.start < range.end ? readRange(range) : [];
}

export async function readSession(
  id: string,
  grantedTypes: Set<string>,
): Promise<SessionWithRoute> {
  const record = await readOrRecover(
    () => readSessionRecord(id),
    (cause) => {
      const isMissing = MISSING_RECORD_CODES.includes(getNativeErrorCode(cause));
      throw new HealthError(isMissing ? 'notFound' : 'unavailable', { cause });
    },
  );
  // The user can change a session's sport in the app that wrote it.
  if (!isRun(record)) throw new HealthError('notFound');
  return { session: toSession(record, grantedTypes), route: toRoute(record.exerciseRoute.route) };
}
