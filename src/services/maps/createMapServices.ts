import type { MapServices } from '@/src/types/mapServices';

export function createMapServices(): MapServices {
  return {};
}
