import { cross, range } from 'd3-array';

import { autoArrange } from '@/src/features/card/autoArrange';
import {
  clampBlock,
  getBlockFrame,
  getFittingScale,
  measureBlock,
  MIN_BLOCK_SCALE,
  moveBlock,
  replaceBlocks,
} from '@/src/features/card/blockGeometry';
import { ALIGN_FRACTIONS } from '@/src/features/card/blocks/blockDrawing';
import { getVisibleBlocks, hasMetricValue } from '@/src/features/card/cardMetrics';
import {
  areRectsEqual,
  containsRect,
  doRectsOverlap,
  expandRect,
  getBoundingRect,
  hasOverlap,
  TOLERANCE,
} from '@/src/features/card/rects';
import type { BlockSlot, CardBlock, CardLayout, CardScene, CustomTemplate } from '@/src/types/card';
import type { Rect } from '@/src/types/geometry';
import { clamp } from '@/src/utils/clamp';

/** Blocks up to this far apart, in card points, move together when the card changes shape. */
const CLUSTER_DISTANCES = [24, 100];
/** Factors on all sizes of a template, tried in this order until it fits. */
const SHRINK_FACTORS = range(100, 30, -2).map((percent) => percent / 100);

const getBounds = (slots: BlockSlot[]) => getBoundingRect(slots.map(({ frame }) => frame));

function clusterSlots(slots: BlockSlot[], distance: number): BlockSlot[][] {
  return slots.reduce<BlockSlot[][]>((clusters, slot) => {
    const surroundings = expandRect(slot.frame, distance);
    const isNear = (cluster: BlockSlot[]) =>
      cluster.some(({ frame }) => doRectsOverlap(frame, surroundings));
    return [
      ...clusters.filter((cluster) => !isNear(cluster)),
      [...clusters.filter(isNear).flat(), slot],
    ];
  }, []);
}

/** Returns the share of the free space that lies before a span: 0 at the start, 1 at the end. */
function getOffsetFraction(offset: number, freeSpace: number): number {
  return freeSpace > TOLERANCE ? clamp(offset / freeSpace, 0, 1) : 0.5;
}

/** Scales a cluster by `factor` and gives it the position in `toArea` that it had in `fromArea`. */
function moveCluster(cluster: BlockSlot[], fromArea: Rect, toArea: Rect, factor: number) {
  const { x, y, width, height } = getBounds(cluster);
  const fractionX = getOffsetFraction(x - fromArea.x, fromArea.width - width);
  const fractionY = getOffsetFraction(y - fromArea.y, fromArea.height - height);
  const left = toArea.x + fractionX * (toArea.width - factor * width);
  const top = toArea.y + fractionY * (toArea.height - factor * height);
  return cluster.map(({ block, frame }) => ({
    block: { ...block, scale: block.scale * factor },
    frame: {
      x: left + factor * (frame.x - x),
      y: top + factor * (frame.y - y),
      width: factor * frame.width,
      height: factor * frame.height,
    },
  }));
}

function doClustersFit(clusters: BlockSlot[][], area: Rect): boolean {
  return clusters.every((cluster, index) => {
    const laterSlots = clusters.slice(index + 1).flat();
    const isClear = ({ frame }: BlockSlot) =>
      laterSlots.every((other) => !doRectsOverlap(frame, other.frame));
    return containsRect(area, getBounds(cluster)) && cluster.every(isClear);
  });
}

/** Maps the slots to `toArea`, at the largest size at which no two clusters collide. */
function fitSlots(slots: BlockSlot[], fromArea: Rect, toArea: Rect): BlockSlot[] {
  if (areRectsEqual(fromArea, toArea)) return slots;

  const clusterings = CLUSTER_DISTANCES.map((distance) => clusterSlots(slots, distance));
  for (const [factor, clusters] of cross(SHRINK_FACTORS, clusterings)) {
    const moved = clusters.map((cluster) => moveCluster(cluster, fromArea, toArea, factor));
    if (doClustersFit(moved, toArea)) return moved.flat();
  }
  return slots;
}

function alignInFrame(block: CardBlock, frame: Rect, scene: CardScene): CardBlock {
  const scaled = { ...block, scale: Math.max(MIN_BLOCK_SCALE, block.scale) };
  const spareWidth = frame.width - measureBlock(scaled, scene).width;
  return moveBlock(
    scaled,
    { x: frame.x + ALIGN_FRACTIONS[block.align] * spareWidth, y: frame.y },
    scene,
  );
}

/** A block whose value is now larger keeps its scale, unless it would then cover a neighbour. */
function fillSlots(slots: BlockSlot[], scene: CardScene): CardBlock[] {
  const fullSizeBlocks = slots.map(({ block, frame }) => alignInFrame(block, frame, scene));
  const fullSizeFrames = fullSizeBlocks.map((block) => getBlockFrame(block, scene));

  return slots.map(({ block, frame }, index) => {
    const hasNewOverlap = slots.some(
      (other, otherIndex) =>
        !doRectsOverlap(frame, other.frame) &&
        [other.frame, fullSizeFrames[otherIndex]].some((rect) =>
          doRectsOverlap(fullSizeFrames[index], rect),
        ),
    );
    const leavesContentArea =
      containsRect(scene.contentArea, frame) &&
      !containsRect(scene.contentArea, fullSizeFrames[index]);
    if (!hasNewOverlap && !leavesContentArea) return fullSizeBlocks[index];
    const scale = Math.min(block.scale, getFittingScale(block, frame, scene));
    return alignInFrame({ ...block, scale }, frame, scene);
  });
}

/** Keeps the visible blocks and the dimming. The caption's text and the crop are not kept. */
export function createCustomTemplate(layout: CardLayout, scene: CardScene): CustomTemplate {
  return {
    contentArea: scene.contentArea,
    slots: getVisibleBlocks(layout.blocks, scene).map((block) => ({
      block,
      frame: getBlockFrame(block, scene),
    })),
    dimming: layout.dimming,
    dimmingArea: layout.dimmingArea,
  };
}

/**
 * Shows the template's blocks that have a value in `scene`, and hides the others. Blocks that would
 * collide even at their smallest scale are auto-arranged.
 */
export function applyCustomTemplate(
  template: CustomTemplate,
  layout: CardLayout,
  scene: CardScene,
): CardLayout {
  const slots = template.slots.flatMap(({ block, frame }) => {
    const target = layout.blocks.find(({ metric }) => metric === block.metric);
    const isShown = target && hasMetricValue(block.metric, scene);
    return isShown ? [{ block: { ...block, id: target.id }, frame }] : [];
  });
  const filled = fillSlots(fitSlots(slots, template.contentArea, scene.contentArea), scene);
  const hasNewOverlap =
    !hasOverlap(slots.map(({ frame }) => frame)) &&
    hasOverlap(filled.map((block) => getBlockFrame(block, scene)));
  const hiddenBlocks = layout.blocks.map((block) =>
    clampBlock({ ...block, visible: false }, scene),
  );
  return {
    ...layout,
    blocks: replaceBlocks(hiddenBlocks, hasNewOverlap ? autoArrange(filled, scene) : filled),
    dimming: template.dimming,
    dimmingArea: template.dimmingArea,
  };
}
