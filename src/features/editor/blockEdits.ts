import { getBlockFrame, moveBlock } from '@/src/features/card/blockGeometry';
import { ALIGN_FRACTIONS } from '@/src/features/card/blocks/blockDrawing';
import { getBoundingRect } from '@/src/features/card/rects';
import type { CardBlock, CardScene } from '@/src/types/card';
import type { AlignEdge, BlockPlacement } from '@/src/types/editor';
import type { BlockStyle } from '@/src/types/settings';

export function getBlockStyle({ textColor, bgColor, bgOpacity }: CardBlock): BlockStyle {
  return { textColor, bgColor, bgOpacity };
}

/** Returns the blocks in the order of `blockIds`. */
export function findBlocks(blocks: CardBlock[], blockIds: string[]): CardBlock[] {
  return blockIds.flatMap((blockId) => blocks.filter(({ id }) => id === blockId));
}

export function updateBlocks(
  blocks: CardBlock[],
  blockIds: string[],
  updateBlock: (block: CardBlock) => CardBlock,
): CardBlock[] {
  return blocks.map((block) => (blockIds.includes(block.id) ? updateBlock(block) : block));
}

export function placeBlocks(
  blocks: CardBlock[],
  placements: BlockPlacement[],
  scene: CardScene,
): CardBlock[] {
  return blocks.map((block) => {
    const placement = placements.find(({ id }) => id === block.id);
    return placement
      ? moveBlock({ ...block, scale: placement.scale }, placement.frame, scene)
      : block;
  });
}

/**
 * Aligns one block with the card's margins or centre, and several with their common bounds.
 * A horizontal `edge` also becomes the text alignment.
 */
export function alignBlocks(
  blocks: CardBlock[],
  blockIds: string[],
  edge: AlignEdge,
  scene: CardScene,
): CardBlock[] {
  const frames = findBlocks(blocks, blockIds).map((block) => getBlockFrame(block, scene));
  const bounds = frames.length > 1 ? getBoundingRect(frames) : scene.contentArea;

  return updateBlocks(blocks, blockIds, (block) => {
    const frame = getBlockFrame(block, scene);
    if (edge === 'top' || edge === 'bottom') {
      const y = edge === 'top' ? bounds.y : bounds.y + bounds.height - frame.height;
      return moveBlock(block, { x: frame.x, y }, scene);
    }
    const x = bounds.x + ALIGN_FRACTIONS[edge] * (bounds.width - frame.width);
    return moveBlock({ ...block, align: edge }, { x, y: frame.y }, scene);
  });
}
