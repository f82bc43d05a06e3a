import { getGrantedPermissions } from 'react-native-health-connect';

import { HealthError } from '@/src/features/health/healthError';

/** The library has no code for an exhausted quota. */
const QUOTA_MESSAGE_PATTERN = /quota|rate.?limit/i;

export function getNativeErrorCode(error: unknown): unknown {
  return error instanceof Object && 'code' in error ? error.code : undefined;
}

function toHealthError(cause: unknown): HealthError {
  if (cause instanceof HealthError) return cause;
  const isQuotaError = QUOTA_MESSAGE_PATTERN.test(String(cause));
  return new HealthError(isQuotaError ? 'quotaExceeded' : 'unavailable', { cause });
}

/** Runs a native call that needs no permission. Every failure rejects with a `HealthError`. */
export async function callStore<Result>(call: () => Promise<Result>): Promise<Result> {
  try {
    return await call();
  } catch (error) {
    throw toHealthError(error);
  }
}

export async function readGrantedTypes(): Promise<Set<string>> {
  const permissions = await callStore(getGrantedPermissions);
  return new Set(permissions.map(({ recordType }) => recordType));
}

/**
 * Rejects with a `HealthError` unless `error` concerns only the records that were read. The error
 * codes do not tell the two apart, so this checks whether the store still answers.
 */
async function rejectIfStoreWide(error: unknown): Promise<void> {
  const healthError = toHealthError(error);
  if (healthError === error || healthError.code === 'quotaExceeded') throw healthError;
  const grantedTypes = await readGrantedTypes();
  if (!grantedTypes.has('ExerciseSession')) throw new HealthError('accessDenied', { cause: error });
  // Android refuses reads from the background although the permission is granted.
  if (getNativeErrorCode(error) === 'PERMISSION_ERROR') throw healthError;
}

/** Runs `read`, and calls `recover` after a failure that concerns only its records. */
export async function readOrRecover<Result>(
  read: () => Promise<Result>,
  recover: (error: unknown) => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await read();
  } catch (error) {
    await rejectIfStoreWide(error);
    return recover(error);
  }
}

/** Runs `read`. A failure that concerns only its records resolves to null. */
export function readOptional<Result>(read: () => Promise<Result>): Promise<Result | null> {
  return readOrRecover<Result | null>(read, () => null);
}
