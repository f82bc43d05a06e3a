import type { CardServices } from '@/src/types/cardServices';

export function createCardServices(): CardServices {
  return {};
}
