import { cross, range } from 'd3-array';

import type { CardBlock, CardContent, CardLayout, CardScene } from '@/src/types/card';
import type { Size } from '@/src/types/geometry';
import type { BlockStyle } from '@/src/types/settings';

import { autoArrange } from './autoArrange';
import {
  clampBlock,
  getBlockFrame,
  measureBlock,
  MIN_BLOCK_SCALE,
  moveBlock,
  replaceBlocks,
} from './blockGeometry';
import { DEFAULT_CROP } from './cardCrop';
import { CARD_METRICS, DEFAULT_METRICS, getVisibleBlocks } from './cardMetrics';
import { createCardScene } from './cardScene';
import { containsRect, doRectsOverlap, expandRect } from './rects';

export const MAX_DIMMING = 0.8;

export const EMPTY_LAYOUT: CardLayout = {
  blocks: [],
  format: 'original',
  crop: DEFAULT_CROP,
  dimming: 0,
  dimmingArea: 'full',
  caption: '',
};

/** Step and clearance of the search for a free position, in card points. */
const SEARCH_STEP = 8;

/** Adds a hidden block for each metric that has a value and no block, and clamps all blocks. */
export function restoreLayout(
  layout: CardLayout,
  content: CardContent,
  photoSize: Size,
  style: BlockStyle,
  createId: () => string,
): CardLayout {
  const scene = createCardScene(layout, content, photoSize);
  const addedBlocks = CARD_METRICS.filter(
    (metric) =>
      (metric === 'caption' || content[metric] !== undefined) &&
      !layout.blocks.some((block) => block.metric === metric),
  ).map((metric): CardBlock => ({
    id: createId(),
    metric,
    visible: false,
    x: 0,
    y: 0,
    scale: 1,
    align: 'left',
    ...style,
  }));
  const blocks = [...layout.blocks, ...addedBlocks].map((block) => clampBlock(block, scene));
  return { ...layout, blocks };
}

export function createInitialLayout(
  content: CardContent,
  photoSize: Size,
  style: BlockStyle,
  createId: () => string,
): CardLayout {
  const layout = restoreLayout(EMPTY_LAYOUT, content, photoSize, style, createId);
  const blocks = layout.blocks.map((block) => ({
    ...block,
    visible: DEFAULT_METRICS.includes(block.metric),
  }));
  return { ...layout, blocks: autoArrange(blocks, createCardScene(layout, content, photoSize)) };
}

/** Returns the block at the first free position in reading order, shrunk if that is necessary. */
function findFreePosition(block: CardBlock, others: CardBlock[], scene: CardScene) {
  const { x, y, width, height } = scene.contentArea;
  const obstacles = others.map((other) => expandRect(getBlockFrame(other, scene), SEARCH_STEP));
  const positions = cross(range(y, y + height, SEARCH_STEP), range(x, x + width, SEARCH_STEP));

  for (const scale of [block.scale, (block.scale + MIN_BLOCK_SCALE) / 2, MIN_BLOCK_SCALE]) {
    const size = measureBlock({ ...block, scale }, scene);
    for (const [top, left] of positions) {
      const frame = { x: left, y: top, ...size };
      const isFree = !obstacles.some((obstacle) => doRectsOverlap(obstacle, frame));
      if (isFree && containsRect(scene.contentArea, frame)) {
        return moveBlock({ ...block, scale }, frame, scene);
      }
    }
  }
  return null;
}

/** Shows a block. It keeps its position unless it is new or another block has taken that space. */
export function revealBlock(blocks: CardBlock[], blockId: string, scene: CardScene): CardBlock[] {
  const target = blocks.find(({ id }) => id === blockId);
  if (!target) return blocks;

  const block = clampBlock({ ...target, visible: true }, scene);
  const others = getVisibleBlocks(blocks, scene).filter(({ id }) => id !== blockId);
  const frame = getBlockFrame(block, scene);
  const isNew = target.x === 0 && target.y === 0;
  const isCovered = others.some((other) => doRectsOverlap(getBlockFrame(other, scene), frame));
  const moved = isNew || isCovered ? findFreePosition(block, others, scene) : null;
  return replaceBlocks(blocks, [moved ?? block]);
}
