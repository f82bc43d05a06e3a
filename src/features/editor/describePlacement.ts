import { getBlockFrame } from '@/src/features/card/blockGeometry';
import type { CardBlock, CardScene } from '@/src/types/card';

const formatPercent = (ratio: number) => `${Math.round(ratio * 100)} %`;

/** The position and size of `block`, for a screen reader. */
export function describePlacement(block: CardBlock, scene: CardScene): string {
  const { x, y } = getBlockFrame(block, scene);
  return [
    `${formatPercent(x / scene.size.width)} from the left`,
    `${formatPercent(y / scene.size.height)} from the top`,
    `size ${formatPercent(block.scale)}`,
  ].join(', ');
}
