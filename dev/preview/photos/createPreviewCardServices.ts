import type { Scenarios } from '@/dev/preview/scenarios';
import type { CardServices } from '@/src/types/cardServices';

export function createPreviewCardServices(_scenarios: Scenarios): CardServices {
  return {};
}
