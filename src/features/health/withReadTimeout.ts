import pTimeout from 'p-timeout';

import { HealthError } from './healthError';

export const HEALTH_READ_TIMEOUT_MS = 45_000;

/** Bounds a health store read. Never wrap a call that waits for a system dialog. */
export function withReadTimeout<Result>(read: Promise<Result>): Promise<Result> {
  return pTimeout(read, {
    milliseconds: HEALTH_READ_TIMEOUT_MS,
    message: new HealthError('timeout'),
  });
}
