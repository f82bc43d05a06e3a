import { PixelRatio, Platform } from 'react-native';
import type MapView from 'react-native-maps';

import { MapMemoryError } from '@/src/features/maps/mapMemoryError';
import { toMapBounds, toMapRegion } from '@/src/features/maps/mapRegion';
import type { MapImage, MapSnapshotRequest } from '@/src/types/mapServices';

const JPEG_QUALITY = 0.7;

/** Android rejects with "Failed to generate bitmap" when the snapshot was not allocated. */
const MEMORY_FAILURE_PATTERN = /failed to generate bitmap|out ?of ?memory/i;

function rethrowSnapshotError(error: unknown): never {
  throw MEMORY_FAILURE_PATTERN.test(String(error)) ? new MapMemoryError({ cause: error }) : error;
}

export async function captureMapImage(
  map: MapView,
  { bounds, size }: MapSnapshotRequest,
): Promise<MapImage> {
  // iOS renders `region`. Android ignores it and copies what the view shows.
  const actualBounds =
    Platform.OS === 'ios' ? bounds : toMapBounds(await map.getMapBoundaries(), bounds);
  const base64 = await map
    .takeSnapshot({
      // Both platforms multiply the size by the screen's scale.
      width: size.width / PixelRatio.get(),
      height: size.height / PixelRatio.get(),
      region: toMapRegion(bounds),
      format: 'jpg',
      quality: JPEG_QUALITY,
      // 'file' would leave the image in the Documents directory on iOS, which is backed up.
      result: 'base64',
    })
    .catch(rethrowSnapshotError);
  // iOS resolves with nil when it cannot allocate the image context.
  if (!base64) throw new MapMemoryError();
  return { base64, bounds: actualBounds };
}
