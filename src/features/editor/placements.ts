import { getBlockFrame, MAX_BLOCK_SCALE, MIN_BLOCK_SCALE } from '@/src/features/card/blockGeometry';
import { getBoundingRect } from '@/src/features/card/rects';
import type { CardBlock, CardScene } from '@/src/types/card';
import type { BlockPlacement } from '@/src/types/editor';
import type { Point, Rect, Size } from '@/src/types/geometry';
import { clamp } from '@/src/utils/clamp';

export function getPlacement(block: CardBlock, scene: CardScene): BlockPlacement {
  return { id: block.id, frame: getBlockFrame(block, scene), scale: block.scale };
}

export function getPlacementIds(placements: BlockPlacement[]): string[] {
  'worklet';
  return placements.map(({ id }) => id);
}

export function getGroupBounds(placements: BlockPlacement[]): Rect {
  'worklet';
  return getBoundingRect(placements.map(({ frame }) => frame));
}

/** Moves the blocks together, as far as `cardSize` allows. */
export function translateGroup(
  placements: BlockPlacement[],
  offset: Point,
  cardSize: Size,
): BlockPlacement[] {
  'worklet';
  const bounds = getGroupBounds(placements);
  const offsetX = clamp(bounds.x + offset.x, 0, cardSize.width - bounds.width) - bounds.x;
  const offsetY = clamp(bounds.y + offset.y, 0, cardSize.height - bounds.height) - bounds.y;
  return placements.map(({ id, frame, scale }) => ({
    id,
    scale,
    frame: { ...frame, x: frame.x + offsetX, y: frame.y + offsetY },
  }));
}

/** Limits `factor` so that each block stays in the scale range and the group fits `cardSize`. */
function limitScaleFactor(placements: BlockPlacement[], factor: number, cardSize: Size): number {
  'worklet';
  const bounds = getGroupBounds(placements);
  const scales = placements.map(({ scale }) => scale);
  const minFactor = MIN_BLOCK_SCALE / Math.min(...scales);
  const maxFactor = Math.min(
    MAX_BLOCK_SCALE / Math.max(...scales),
    cardSize.width / bounds.width,
    cardSize.height / bounds.height,
  );
  return clamp(factor, Math.min(minFactor, 1), Math.max(maxFactor, 1));
}

/** Scales the blocks and the gaps between them about their common centre, inside `cardSize`. */
export function scaleGroup(
  placements: BlockPlacement[],
  requestedFactor: number,
  cardSize: Size,
): BlockPlacement[] {
  'worklet';
  const factor = limitScaleFactor(placements, requestedFactor, cardSize);
  const bounds = getGroupBounds(placements);
  const centerX = bounds.x + bounds.width / 2;
  const centerY = bounds.y + bounds.height / 2;
  const scaled = placements.map(({ id, frame, scale }) => ({
    id,
    scale: scale * factor,
    frame: {
      x: centerX + (frame.x - centerX) * factor,
      y: centerY + (frame.y - centerY) * factor,
      width: frame.width * factor,
      height: frame.height * factor,
    },
  }));
  return translateGroup(scaled, { x: 0, y: 0 }, cardSize);
}
