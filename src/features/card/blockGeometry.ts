import type { CardBlock, CardScene } from '@/src/types/card';
import type { Point, Rect, Size } from '@/src/types/geometry';
import { clamp } from '@/src/utils/clamp';

import { ALIGN_FRACTIONS } from './blocks/blockDrawing';
import { drawBlock } from './blocks/drawBlock';
import { containsRect } from './rects';

export const MIN_BLOCK_SCALE = 0.5;
export const MAX_BLOCK_SCALE = 3;

/** Returns the size in card points, which is proportional to `block.scale`. */
export function measureBlock(block: CardBlock, scene: CardScene): Size {
  const { width, height } = drawBlock(block, scene).size;
  return { width: width * block.scale, height: height * block.scale };
}

export function getBlockFrame(block: CardBlock, scene: CardScene): Rect {
  const size = measureBlock(block, scene);
  return {
    x: block.x * scene.size.width - ALIGN_FRACTIONS[block.align] * size.width,
    y: block.y * scene.size.height,
    ...size,
  };
}

/** Returns the largest scale at which the block fits into `bounds`. */
export function getFittingScale(block: CardBlock, bounds: Size, scene: CardScene): number {
  const { width, height } = drawBlock(block, scene).size;
  return Math.min(bounds.width / width, bounds.height / height);
}

function getMaxBlockScale(block: CardBlock, scene: CardScene): number {
  return clamp(getFittingScale(block, scene.size, scene), MIN_BLOCK_SCALE, MAX_BLOCK_SCALE);
}

/** Puts the block's top left corner at `topLeft`, limiting position and scale to the card. */
export function moveBlock(block: CardBlock, topLeft: Point, scene: CardScene): CardBlock {
  const scale = clamp(block.scale, MIN_BLOCK_SCALE, getMaxBlockScale(block, scene));
  const { width, height } = measureBlock({ ...block, scale }, scene);
  const left = clamp(topLeft.x, 0, scene.size.width - width);
  const top = clamp(topLeft.y, 0, scene.size.height - height);
  return {
    ...block,
    scale,
    x: clamp((left + ALIGN_FRACTIONS[block.align] * width) / scene.size.width, 0, 1),
    y: top / scene.size.height,
  };
}

/** Returns `block` itself when it is already inside the card. */
export function clampBlock(block: CardBlock, scene: CardScene): CardBlock {
  const scale = clamp(block.scale, MIN_BLOCK_SCALE, getMaxBlockScale(block, scene));
  const scaled = { ...block, scale };
  const frame = getBlockFrame(scaled, scene);
  const isValid = scale === block.scale && containsRect({ x: 0, y: 0, ...scene.size }, frame);
  return isValid ? block : moveBlock(scaled, frame, scene);
}

/** Removes what only templates set. */
export function resetBlockShape({ variant, minWidth, isPanel, ...block }: CardBlock): CardBlock {
  return block;
}

/** Returns `blocks` in their order, each replaced by the one in `replacements` for its metric. */
export function replaceBlocks(blocks: CardBlock[], replacements: CardBlock[]): CardBlock[] {
  return blocks.map((block) => replacements.find(({ metric }) => metric === block.metric) ?? block);
}
