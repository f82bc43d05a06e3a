import { HealthError, type HealthErrorCode } from '@/src/features/health/healthError';

/** The store stays closed for a moment after the phone is unlocked. */
const REOPEN_DELAY_MS = 1000;

/** A rejection has no code, only the description of the native `NSError` as its message. */
const ERROR_CODE_PATTERNS: [HealthErrorCode, RegExp][] = [
  ['locked', /com\.apple\.healthkit Code=6\b/],
  ['accessDenied', /com\.apple\.healthkit Code=[45]\b/],
  // Health data is unavailable or restricted, or the connection to its daemon was lost.
  ['unavailable', /com\.apple\.healthkit Code=[12]\b|NSCocoaErrorDomain Code=409[79]\b/],
];

function findErrorCode(error: unknown): HealthErrorCode | undefined {
  return ERROR_CODE_PATTERNS.find(([, pattern]) => pattern.test(String(error)))?.[0];
}

async function retryOnceIfLocked<Result>(query: () => Promise<Result>): Promise<Result> {
  try {
    return await query();
  } catch (error) {
    if (findErrorCode(error) !== 'locked') throw error;
    await new Promise((resolve) => setTimeout(resolve, REOPEN_DELAY_MS));
    return query();
  }
}

/** Runs a native query. Every failure rejects with a `HealthError`. */
export async function queryRequired<Result>(query: () => Promise<Result>): Promise<Result> {
  try {
    return await retryOnceIfLocked(query);
  } catch (cause) {
    throw new HealthError(findErrorCode(cause) ?? 'unavailable', { cause });
  }
}

/** Runs a native query. A failure that concerns only the queried type resolves to null. */
export async function queryOptional<Result>(query: () => Promise<Result>): Promise<Result | null> {
  try {
    return await retryOnceIfLocked(query);
  } catch (cause) {
    const code = findErrorCode(cause);
    if (code === 'locked' || code === 'unavailable') throw new HealthError(code, { cause });
    return null;
  }
}
