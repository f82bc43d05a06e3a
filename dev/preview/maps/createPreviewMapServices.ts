import type { Scenarios } from '@/dev/preview/scenarios';
import type { MapServices } from '@/src/types/mapServices';

export function createPreviewMapServices(_scenarios: Scenarios): MapServices {
  return {};
}
