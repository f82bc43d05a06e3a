export type HealthErrorCode =
  'accessDenied' | 'locked' | 'notFound' | 'quotaExceeded' | 'timeout' | 'unavailable';

export class HealthError extends Error {
  readonly code: HealthErrorCode;

  constructor(code: HealthErrorCode, options?: ErrorOptions) {
    super(`Health store read failed: code=${code}`, options);
    this.name = 'HealthError';
    this.code = code;
  }
}

export function getHealthErrorCode(error: unknown): HealthErrorCode {
  return error instanceof HealthError ? error.code : 'unavailable';
}

const USER_MESSAGES: Record<HealthErrorCode, string> = {
  accessDenied: 'Runprint no longer has access to your health data.',
  locked: 'Your health data is locked. Unlock your phone, then try again.',
  notFound: 'This run is no longer in your health data. It may have been deleted in another app.',
  quotaExceeded: 'Your health app is limiting reads right now. Wait a few minutes, then try again.',
  timeout: 'Your health app took too long to answer. Try again in a moment.',
  unavailable: 'Your health data could not be reached. Try again in a moment.',
};

export function describeHealthError(error: unknown): string {
  return USER_MESSAGES[getHealthErrorCode(error)];
}
