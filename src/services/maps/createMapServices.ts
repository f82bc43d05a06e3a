import type { MapServices } from '@/src/types/mapServices';

export function createMapServices(): MapServices {
  return {
    isAvailable: false,
    RouteMap: () => null,
    snapshot: {
      Host: () => null,
      takeSnapshot: () => Promise.reject(new Error('Map snapshots are unavailable')),
    },
  };
}
