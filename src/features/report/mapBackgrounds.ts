import { getMapBounds } from '@/src/features/charts/routeProjection';
import { MapMemoryError } from '@/src/features/maps/mapMemoryError';
import type { RouteShape } from '@/src/types/analysis';
import type { Size } from '@/src/types/geometry';
import type { MapImage, MapSnapshotRequest } from '@/src/types/mapServices';
import type { ReportContext } from '@/src/types/report';
import { clamp } from '@/src/utils/clamp';

export type MapFallbackReason = 'disabled' | 'unavailable' | 'offline' | 'failed';

export type MapBackground =
  | { image: MapImage; fallbackReason?: never }
  | { image?: never; fallbackReason: MapFallbackReason };

/** `size` is the map's size on the page, in CSS pixels. Never rejects. */
export type LoadMapBackground = (route: RouteShape, size: Size) => Promise<MapBackground>;

/** Merging holds a report in memory about twice, so its size is bounded whatever the run count. */
export const REPORT_BUDGET_BYTES = 36_000_000;

export const RETRY_RESOLUTION_SCALE = 0.5;

const MAP_BUDGET_BYTES = 24_000_000;
/** A detailed city map as a JPEG of quality 0.7. */
const JPEG_BYTES_PER_PIXEL = 0.25;
const MAX_PIXEL_RATIO = 2;
const MIN_PIXEL_RATIO = 0.5;
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/** Image pixels per CSS pixel at which `runCount` maps of `size` stay within the budget. */
function getPixelRatio({ width, height }: Size, runCount: number): number {
  const pixelCount = MAP_BUDGET_BYTES / runCount / JPEG_BYTES_PER_PIXEL;
  const pixelRatio = Math.sqrt(pixelCount / (width * height));
  return clamp(pixelRatio, MIN_PIXEL_RATIO, MAX_PIXEL_RATIO);
}

async function takeSnapshotWithRetry(
  takeSnapshot: NonNullable<ReportContext['takeSnapshot']>,
  { bounds, size }: MapSnapshotRequest,
): Promise<MapImage> {
  try {
    return await takeSnapshot({ bounds, size });
  } catch (error) {
    if (!(error instanceof MapMemoryError)) throw error;
    return takeSnapshot({ bounds, size: scaleSize(size, RETRY_RESOLUTION_SCALE) });
  }
}

/** Loads the map images of one report. `resolutionScale` lowers the resolution, from 1. */
export function createMapLoader(
  {
    settings,
    takeSnapshot,
    isOnline,
  }: Pick<ReportContext, 'settings' | 'takeSnapshot' | 'isOnline'>,
  runCount: number,
) {
  let consecutiveFailureCount = 0;

  return async (route: RouteShape, size: Size, resolutionScale: number): Promise<MapBackground> => {
    if (!settings.showMapBackgrounds) return { fallbackReason: 'disabled' };
    if (!takeSnapshot) return { fallbackReason: 'unavailable' };
    if (consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT) {
      return { fallbackReason: 'failed' };
    }
    try {
      if (!(await isOnline())) return { fallbackReason: 'offline' };
      const image = await takeSnapshotWithRetry(takeSnapshot, {
        bounds: getMapBounds(route, size),
        size: scaleSize(size, getPixelRatio(size, runCount) * resolutionScale),
      });
      consecutiveFailureCount = 0;
      return { image };
    } catch {
      consecutiveFailureCount += 1;
      return { fallbackReason: 'failed' };
    }
  };
}
