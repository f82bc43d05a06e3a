/** In UTF-16 code units, as the `maxLength` of a text input counts them. */
export const MAX_CAPTION_LENGTH = 60;

/** Collapses white space and drops the half of a surrogate pair that the length limit can leave. */
export function normalizeCaption(caption: string): string {
  return caption
    .replace(/[\uD800-\uDBFF]$/, '')
    .replace(/\s+/g, ' ')
    .trim();
}
