type PhotoErrorReason = 'unreadable' | 'storage';

export class PhotoError extends Error {
  constructor(
    readonly reason: PhotoErrorReason,
    cause: unknown,
  ) {
    super(`Photo import failed with reason "${reason}"`, { cause });
    this.name = 'PhotoError';
  }
}

/** Returns the message to show when picking or importing a photo has failed. */
export function describePhotoError(error: unknown): string {
  return error instanceof PhotoError && error.reason === 'storage'
    ? 'This photo could not be stored. Free up some space and try again.'
    : 'This photo could not be opened. Try a different one.';
}
