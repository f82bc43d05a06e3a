import type { Scenarios } from '@/dev/preview/scenarios';
import { createMapServices } from '@/src/services/maps/createMapServices';
import type { MapServices } from '@/src/types/mapServices';

export function createPreviewMapServices(_scenarios: Scenarios): MapServices {
  return createMapServices();
}
