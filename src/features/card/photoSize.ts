import type { Size } from '@/src/types/geometry';

/** Holds a 24 MP photo, and stays below the 100 MB bitmap that Android can draw. */
const MAX_STORED_PIXEL_COUNT = 24_500_000;
const MAX_STORED_EDGE = 16_384;

/**
 * Returns the factor, at most 1, by which a photo is reduced on import. The stored copy may exceed
 * the export limit, so that a crop of it keeps its native resolution.
 */
export function getImportScale({ width, height }: Size): number {
  return Math.min(
    1,
    Math.sqrt(MAX_STORED_PIXEL_COUNT / (width * height)),
    MAX_STORED_EDGE / Math.max(width, height),
  );
}
