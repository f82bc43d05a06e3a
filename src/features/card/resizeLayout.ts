import type { CardBlock, CardContent, CardFormat, CardLayout, CardScene } from '@/src/types/card';
import type { Size } from '@/src/types/geometry';

import { autoArrange } from './autoArrange';
import { clampBlock, getBlockFrame } from './blockGeometry';
import { DEFAULT_CROP } from './cardCrop';
import { getVisibleBlocks } from './cardMetrics';
import { createCardScene } from './cardScene';
import { areRectsEqual } from './rects';
import { applyTemplate } from './templates/applyTemplate';
import { CARD_TEMPLATES } from './templates/cardTemplates';
import { applyCustomTemplate, createCustomTemplate } from './templates/customTemplate';

type Arrange = (layout: CardLayout, scene: CardScene) => CardBlock[];

const ARRANGEMENTS: Arrange[] = [
  (layout, scene) => autoArrange(layout.blocks, scene),
  ...CARD_TEMPLATES.map(
    (template): Arrange =>
      (layout, scene) =>
        applyTemplate(template, layout, scene).blocks,
  ),
];

function haveSameFrames(first: CardBlock[], second: CardBlock[], scene: CardScene): boolean {
  const getFrames = (blocks: CardBlock[]) =>
    getVisibleBlocks(blocks, scene).map((block) => getBlockFrame(block, scene));
  const [firstFrames, secondFrames] = [getFrames(first), getFrames(second)];
  return (
    firstFrames.length === secondFrames.length &&
    firstFrames.every((frame, index) => areRectsEqual(frame, secondFrames[index]))
  );
}

/**
 * Adapts a layout to another format or photo size and resets the crop. Blocks that are still where
 * auto-arrange or a template put them are laid out afresh; any other arrangement is preserved.
 */
export function resizeLayout(
  layout: CardLayout,
  content: CardContent,
  { from, to, format }: { from: Size; to: Size; format: CardFormat },
): CardLayout {
  const resized = { ...layout, format, crop: DEFAULT_CROP };
  const fromScene = createCardScene(layout, content, from);
  const toScene = createCardScene(resized, content, to);
  const arrange = ARRANGEMENTS.find((candidate) =>
    haveSameFrames(candidate(layout, fromScene), layout.blocks, fromScene),
  );
  const arrangedBlocks = arrange
    ? arrange(resized, toScene)
    : applyCustomTemplate(createCustomTemplate(layout, fromScene), resized, toScene).blocks;

  const blocks = layout.blocks.map((block, index) => {
    const { visible, textColor, bgColor, bgOpacity } = block;
    const arranged = arrangedBlocks[index];
    const source = arranged.visible ? arranged : block;
    return clampBlock({ ...source, visible, textColor, bgColor, bgOpacity }, toScene);
  });
  return { ...resized, blocks };
}
