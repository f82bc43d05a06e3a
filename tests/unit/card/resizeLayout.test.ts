import fc from 'fast-check';

import { autoArrange } from '@/src/features/card/autoArrange';
import { moveBlock, replaceBlocks } from '@/src/features/card/blockGeometry';
import { CARD_FORMATS, DEFAULT_CROP } from '@/src/features/card/cardCrop';
import { createCardScene } from '@/src/features/card/cardScene';
import { containsRect, hasOverlap } from '@/src/features/card/rects';
import { resizeLayout } from '@/src/features/card/resizeLayout';
import { applyTemplate } from '@/src/features/card/templates/applyTemplate';
import { CARD_TEMPLATES } from '@/src/features/card/templates/cardTemplates';
import {
  buildCard,
  cardOptionsArbitrary,
  findBlock,
  getCardRect,
  getVisibleFrames,
  PROPERTY_OPTIONS,
} from '@/tests/support/buildCard';

function changeFormat({ layout, content, photo }, format) {
  const resized = resizeLayout(layout, content, { from: photo, to: photo, format });
  return { layout: resized, scene: createCardScene(resized, content, photo) };
}

function buildEditedCard(options) {
  const card = buildCard(options);
  const duration = findBlock(card.layout.blocks, 'duration');
  const moved = moveBlock({ ...duration, textColor: '#FF0000' }, { x: 16, y: 16 }, card.scene);
  return {
    ...card,
    layout: { ...card.layout, blocks: replaceBlocks(card.layout.blocks, [moved]) },
  };
}

test('arranges an untouched card afresh', () => {
  const { layout, scene } = changeFormat(buildCard(), '9:16');

  expect(layout.blocks).toEqual(autoArrange(layout.blocks, scene));
});

test.each(CARD_TEMPLATES)('lays an untouched $name out afresh', (template) => {
  const card = buildCard();
  const designed = applyTemplate(template, card.layout, card.scene);
  const { layout, scene } = changeFormat({ ...card, layout: designed }, '1:1');

  expect(getVisibleFrames(layout.blocks, scene)).toEqual(
    getVisibleFrames(applyTemplate(template, layout, scene).blocks, scene),
  );
});

test('moves a block at the top margin below the story controls', () => {
  const { layout } = changeFormat(buildEditedCard(), '9:16');

  expect(findBlock(layout.blocks, 'duration').y * 640).toBeCloseTo(90);
});

test('keeps the colours', () => {
  const { layout } = changeFormat(buildEditedCard(), '1:1');

  expect(findBlock(layout.blocks, 'duration').textColor).toBe('#FF0000');
});

test('resets the crop', () => {
  const { layout } = changeFormat(buildCard({ crop: { x: 0.3, y: 0.3, zoom: 2 } }), '1:1');

  expect(layout.crop).toEqual(DEFAULT_CROP);
});

test('keeps the positions over another photo of the same shape', () => {
  const { layout, content, photo } = buildEditedCard();
  const to = { width: 1500, height: 2000 };
  const { blocks } = resizeLayout(layout, content, { from: photo, to, format: 'original' });

  expect(blocks).toEqual(
    layout.blocks.map((block) => ({
      ...block,
      x: expect.closeTo(block.x),
      y: expect.closeTo(block.y),
    })),
  );
});

test('keeps an edited card inside the photo and free of overlap', () => {
  fc.assert(
    fc.property(cardOptionsArbitrary, fc.constantFrom(...CARD_FORMATS), (options, format) => {
      const { layout, scene } = changeFormat(buildEditedCard(options), format);
      const frames = getVisibleFrames(layout.blocks, scene);
      return (
        !hasOverlap(frames) && frames.every((frame) => containsRect(getCardRect(scene), frame))
      );
    }),
    PROPERTY_OPTIONS,
  );
});
