import { max, range, sum } from 'd3-array';

import {
  clampBlock,
  MAX_BLOCK_SCALE,
  measureBlock,
  MIN_BLOCK_SCALE,
  moveBlock,
  replaceBlocks,
  resetBlockShape,
} from '@/src/features/card/blockGeometry';
import { ALIGN_FRACTIONS } from '@/src/features/card/blocks/blockDrawing';
import { hasMetricValue } from '@/src/features/card/cardMetrics';
import { getBleedArea } from '@/src/features/card/cardScene';
import { containsRect, getBoundingRect, hasOverlap } from '@/src/features/card/rects';
import type {
  BlockSlot,
  CardBlock,
  CardLayout,
  CardScene,
  CardTemplate,
  TemplateGroup,
  TemplateRow,
} from '@/src/types/card';
import type { Rect } from '@/src/types/geometry';
import { clamp } from '@/src/utils/clamp';

type FilledRow = TemplateRow & { blocks: CardBlock[] };
type FilledGroup = Omit<TemplateGroup, 'rows'> & { rows: FilledRow[] };

/** Cards of this aspect ratio or more use each group's `wide` settings. */
const MIN_WIDE_ASPECT_RATIO = 1.2;
const VERTICAL_FRACTIONS = { top: 0, middle: 0.5, bottom: 1 };
/** Factors on all sizes of a template, tried in this order until it fits. */
const SHRINK_FACTORS = range(100, 20, -4).map((percent) => percent / 100);

/** Gives each row the first of its metrics that have a value and that no earlier row took. */
function fillGroups(template: CardTemplate, blocks: CardBlock[], scene: CardScene): FilledGroup[] {
  const isWide = scene.size.width / scene.size.height >= MIN_WIDE_ASPECT_RATIO;
  const unusedBlocks = new Map(blocks.map((block) => [block.metric, block]));

  const fillRow = (row: TemplateRow, group: TemplateGroup): FilledRow => {
    const rowBlocks = row.metrics
      .filter((metric) => hasMetricValue(metric, scene))
      .flatMap((metric) => unusedBlocks.get(metric) ?? [])
      .slice(0, row.count ?? 1);
    rowBlocks.forEach(({ metric }) => unusedBlocks.delete(metric));
    return {
      ...row,
      blocks: rowBlocks.map(({ id, metric, x, y }) => ({
        id,
        metric,
        x,
        y,
        visible: true,
        scale: 1,
        align: group.align ?? group.horizontal,
        isPanel: group.isPanel ?? false,
        variant: row.variant ?? 'standard',
        ...(row.style ?? template.style),
      })),
    };
  };

  return template.groups
    .map((group) => (isWide ? { ...group, ...group.wide } : group))
    .map((group) => ({
      ...group,
      rows: group.rows.map((row) => fillRow(row, group)).filter((row) => row.blocks.length > 0),
    }))
    .filter(({ rows }) => rows.length > 0);
}

/** Scales a row's blocks to fit `maxWidth`. In a justified row, they share the spare width. */
function sizeRow(row: FilledRow, maxWidth: number, gap: number, factor: number, scene: CardScene) {
  const availableWidth = maxWidth - gap * (row.blocks.length - 1);
  const widths = row.blocks.map((block) => measureBlock(block, scene).width);
  const padding = 2 * (row.inset ?? 0) * widths.length;
  const scale = clamp(
    Math.min((row.scale ?? 1) * factor, availableWidth / (sum(widths) + padding)),
    MIN_BLOCK_SCALE,
    MAX_BLOCK_SCALE,
  );
  const spareWidth = Math.max(0, availableWidth / scale - sum(widths)) / widths.length;
  return row.blocks.map((block, index) =>
    row.isJustified
      ? { ...block, scale, minWidth: widths[index] + spareWidth }
      : { ...block, scale },
  );
}

function getGroupArea({ isFullBleed }: FilledGroup, scene: CardScene): Rect {
  return isFullBleed ? getBleedArea(scene) : scene.contentArea;
}

function layOutGroup(group: FilledGroup, factor: number, scene: CardScene): BlockSlot[] {
  const area = getGroupArea(group, scene);
  const { gap = 0, width = Infinity } = group;
  const maxWidth = Math.min(area.width, width * factor);
  const rows = group.rows.map((row) =>
    sizeRow(row, maxWidth, gap, factor, scene).map((block) => ({
      block,
      size: measureBlock(block, scene),
    })),
  );
  const rowHeights = rows.map((row) => max(row, ({ size }) => size.height) ?? 0);
  const groupHeight = sum(rowHeights) + gap * (rows.length - 1);

  let y = area.y + VERTICAL_FRACTIONS[group.vertical] * (area.height - groupHeight);
  return rows.flatMap((row, rowIndex) => {
    const rowWidth = sum(row, ({ size }) => size.width) + gap * (row.length - 1);
    let x = area.x + ALIGN_FRACTIONS[group.horizontal] * (area.width - rowWidth);
    const slots = row.map(({ block, size }) => {
      const frame = { x, y, ...size };
      x += size.width + gap;
      return { block, frame };
    });
    y += rowHeights[rowIndex] + gap;
    return slots;
  });
}

/** Shows the template's blocks and hides the others. Format, crop and caption are unchanged. */
export function applyTemplate(
  template: CardTemplate,
  layout: CardLayout,
  scene: CardScene,
): CardLayout {
  const groups = fillGroups(template, layout.blocks, scene);
  const layOutGroups = (factor: number) => groups.map((group) => layOutGroup(group, factor, scene));
  const fitsCard = (factor: number) => {
    const bounds = layOutGroups(factor).map((slots) =>
      getBoundingRect(slots.map(({ frame }) => frame)),
    );
    return (
      !hasOverlap(bounds) &&
      bounds.every((rect, index) => containsRect(getGroupArea(groups[index], scene), rect))
    );
  };
  const factor = SHRINK_FACTORS.find(fitsCard) ?? SHRINK_FACTORS[SHRINK_FACTORS.length - 1];

  // A block that is shown later has the template's colours.
  const hiddenBlocks = layout.blocks.map((block) => ({
    ...resetBlockShape(block),
    ...template.style,
    visible: false,
    scale: 1,
  }));
  const shownBlocks = layOutGroups(factor)
    .flat()
    .map(({ block, frame }) => moveBlock(block, frame, scene));
  return {
    ...layout,
    blocks: replaceBlocks(hiddenBlocks, shownBlocks).map((block) => clampBlock(block, scene)),
    dimming: template.dimming,
    dimmingArea: template.dimmingArea,
  };
}
