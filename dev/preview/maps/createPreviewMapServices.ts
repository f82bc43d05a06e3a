import type { Scenarios } from '@/dev/preview/scenarios';
import { MapMemoryError } from '@/src/features/maps/mapMemoryError';
import type { MapImage, MapServices, MapSnapshotRequest } from '@/src/types/mapServices';

import { drawBasemap, LIGHT_PALETTE } from './drawBasemap';
import { PreviewRouteMap } from './PreviewRouteMap';

/**
 * Scenarios: `noMapsKey`, `mapFailure` (every snapshot fails) and `mapMemoryFailure` (a snapshot
 * succeeds only when it is narrower than the first one requested).
 */
export function createPreviewMapServices(scenarios: Scenarios): MapServices {
  let firstWidth: number | undefined;

  async function takeSnapshot(request: MapSnapshotRequest): Promise<MapImage> {
    firstWidth ??= request.size.width;
    if (scenarios.has('mapFailure')) throw new Error('Map snapshot failed: scenario=mapFailure');
    if (scenarios.has('mapMemoryFailure') && request.size.width >= firstWidth) {
      throw new MapMemoryError();
    }
    const [, base64] = drawBasemap(request, LIGHT_PALETTE).split(',');
    return { base64, bounds: request.bounds };
  }

  return {
    isAvailable: !scenarios.has('noMapsKey'),
    RouteMap: PreviewRouteMap,
    snapshot: { Host: () => null, takeSnapshot },
  };
}
