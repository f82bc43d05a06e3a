import { max, range, sum } from 'd3-array';

import type { BlockAlign, CardBlock, CardMetric, CardScene } from '@/src/types/card';
import type { Rect } from '@/src/types/geometry';

import {
  measureBlock,
  MIN_BLOCK_SCALE,
  moveBlock,
  replaceBlocks,
  resetBlockShape,
} from './blockGeometry';
import { ALIGN_FRACTIONS } from './blocks/blockDrawing';
import { getVisibleBlocks } from './cardMetrics';

const BLOCK_SPACING = 16;

const LOWER_METRICS: CardMetric[] = [
  'distance',
  'duration',
  'pace',
  'heartRate',
  'calories',
  'elevationGain',
  'cadence',
];
const TOP_LEFT_METRICS: CardMetric[] = ['caption', 'date', 'splits'];
const TOP_RIGHT_METRICS: CardMetric[] = ['route', 'elevationProfile'];

/** From 1 down to the minimum, in steps of 0.01. */
const CANDIDATE_SCALES = range(100, 100 * MIN_BLOCK_SCALE - 1, -1).map((percent) => percent / 100);

type Column = CardBlock[];

const sumWithSpacing = (lengths: number[]) =>
  sum(lengths) + BLOCK_SPACING * Math.max(0, lengths.length - 1);

function getColumnWidth(column: Column, scene: CardScene): number {
  return max(column, (block) => measureBlock(block, scene).width) ?? 0;
}

function getColumnHeight(column: Column, scene: CardScene): number {
  return sumWithSpacing(column.map((block) => measureBlock(block, scene).height));
}

/** Returns the columns at the largest scale that fits `area`. */
function fitColumns(createColumns: (scale: number) => Column[], area: Rect, scene: CardScene) {
  const fitsArea = (columns: Column[]) =>
    sumWithSpacing(columns.map((column) => getColumnWidth(column, scene))) <= area.width &&
    columns.every((column) => getColumnHeight(column, scene) <= area.height);
  const scale = CANDIDATE_SCALES.find((candidate) => fitsArea(createColumns(candidate)));
  return createColumns(scale ?? MIN_BLOCK_SCALE);
}

/** Starts a new column whenever the next block would exceed `maxHeight`. */
function fillColumns(blocks: CardBlock[], maxHeight: number, scene: CardScene): Column[] {
  const columns: Column[] = [];
  for (const block of blocks) {
    const column = columns.at(-1);
    if (column && getColumnHeight([...column, block], scene) <= maxHeight) column.push(block);
    else columns.push([block]);
  }
  return columns;
}

/** `anchorX` is the blocks' common left or right edge. */
function stackColumn(column: Column, anchorX: number, top: number, scene: CardScene): Column {
  let y = top;
  return column.map((block) => {
    const { width, height } = measureBlock(block, scene);
    const topLeft = { x: anchorX - ALIGN_FRACTIONS[block.align] * width, y };
    y += height + BLOCK_SPACING;
    return moveBlock(block, topLeft, scene);
  });
}

function selectBlocks(
  blocks: CardBlock[],
  metrics: CardMetric[],
  align: BlockAlign,
  scale: number,
): CardBlock[] {
  return metrics
    .flatMap((metric) => blocks.filter((block) => block.metric === metric))
    .map((block) => ({ ...resetBlockShape(block), align, scale }));
}

function arrangeLowerThird(blocks: CardBlock[], area: Rect, scene: CardScene): CardBlock[] {
  const columns = fitColumns(
    (scale) => fillColumns(selectBlocks(blocks, LOWER_METRICS, 'left', scale), area.height, scene),
    area,
    scene,
  );
  const height = max(columns, (column) => getColumnHeight(column, scene)) ?? 0;
  let left = area.x;
  return columns.flatMap((column) => {
    const stacked = stackColumn(column, left, area.y + area.height - height, scene);
    left += getColumnWidth(column, scene) + BLOCK_SPACING;
    return stacked;
  });
}

function arrangeTopCorners(blocks: CardBlock[], area: Rect, scene: CardScene): CardBlock[] {
  const [leftColumn, rightColumn] = fitColumns(
    (scale) => [
      selectBlocks(blocks, TOP_LEFT_METRICS, 'left', scale),
      selectBlocks(blocks, TOP_RIGHT_METRICS, 'right', scale),
    ],
    area,
    scene,
  );
  return [
    ...stackColumn(leftColumn, area.x, area.y, scene),
    ...stackColumn(rightColumn, area.x + area.width, area.y, scene),
  ];
}

/**
 * Stacks the figures in left-aligned columns in the lower third, and the other blocks in the top
 * corners. Colours and hidden blocks are unchanged.
 */
export function autoArrange(blocks: CardBlock[], scene: CardScene): CardBlock[] {
  const { contentArea, size } = scene;
  const lowerThirdTop = (2 / 3) * size.height;
  const lowerArea = {
    ...contentArea,
    y: lowerThirdTop,
    height: contentArea.y + contentArea.height - lowerThirdTop,
  };
  const upperArea = { ...contentArea, height: lowerThirdTop - BLOCK_SPACING - contentArea.y };
  const visibleBlocks = getVisibleBlocks(blocks, scene);
  return replaceBlocks(blocks, [
    ...arrangeLowerThird(visibleBlocks, lowerArea, scene),
    ...arrangeTopCorners(visibleBlocks, upperArea, scene),
  ]);
}
