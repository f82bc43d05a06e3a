import fc from 'fast-check';

import { CARD_FORMATS } from '@/src/features/card/cardCrop';
import { customTemplateSchema } from '@/src/features/card/layoutSchema';
import { containsRect, hasOverlap } from '@/src/features/card/rects';
import { applyTemplate } from '@/src/features/card/templates/applyTemplate';
import { CARD_TEMPLATES } from '@/src/features/card/templates/cardTemplates';
import {
  applyCustomTemplate,
  createCustomTemplate,
} from '@/src/features/card/templates/customTemplate';
import {
  buildCard,
  cardOptionsArbitrary,
  findBlock,
  getCardRect,
  getVisibleFrames,
  getVisibleMetrics,
  LONG_CONTENT,
  PROPERTY_OPTIONS,
  SHORT_CONTENT,
} from '@/tests/support/buildCard';

function createDefaultTemplate(overrides) {
  const { layout, scene } = buildCard(overrides);
  return createCustomTemplate(layout, scene);
}

function applyToCard(template, options) {
  const { layout, scene } = buildCard(options);
  return { layout: applyCustomTemplate(template, layout, scene), scene };
}

test('reproduces the card that it was made from', () => {
  const { layout, scene } = buildCard();
  const designed = applyTemplate(CARD_TEMPLATES[0], layout, scene);
  const applied = applyCustomTemplate(createCustomTemplate(designed, scene), layout, scene);

  expect(applied.blocks.filter(({ visible }) => visible)).toEqual(
    designed.blocks
      .filter(({ visible }) => visible)
      .map((block) => ({ ...block, x: expect.closeTo(block.x), y: expect.closeTo(block.y) })),
  );
});

test('carries the dimming', () => {
  const dimming = { dimming: 0.4, dimmingArea: 'left' };

  expect(applyToCard(createDefaultTemplate(dimming)).layout).toMatchObject(dimming);
});

test('omits a metric that the other run lacks', () => {
  const content = { ...SHORT_CONTENT, heartRate: undefined };
  const { layout } = applyToCard(createDefaultTemplate(), { content });

  expect(getVisibleMetrics(layout.blocks)).toEqual([
    'distance',
    'pace',
    'duration',
    'calories',
    'route',
  ]);
});

test.each(CARD_FORMATS)('keeps longer values apart in format %s', (format) => {
  const { layout, scene } = applyToCard(createDefaultTemplate(), { content: LONG_CONTENT, format });

  expect(hasOverlap(getVisibleFrames(layout.blocks, scene))).toBe(false);
});

test('keeps a block at the corner that it was in', () => {
  const { layout, scene } = applyToCard(createDefaultTemplate(), { width: 4000, height: 1000 });

  expect(findBlock(layout.blocks, 'route').x * scene.size.width).toBeCloseTo(1440 - 16);
});

test('stays inside the card and free of overlap for any run, photo and format', () => {
  const optionsArbitrary = fc
    .tuple(cardOptionsArbitrary, fc.constantFrom(...CARD_FORMATS))
    .map(([options, format]) => ({ ...options, format }));

  fc.assert(
    fc.property(
      fc.constantFrom(...CARD_TEMPLATES),
      optionsArbitrary,
      optionsArbitrary,
      (design, from, to) => {
        const source = buildCard(from);
        const designed = applyTemplate(design, source.layout, source.scene);
        const { layout, scene } = applyToCard(createCustomTemplate(designed, source.scene), to);
        const frames = getVisibleFrames(layout.blocks, scene);
        return (
          !hasOverlap(frames) && frames.every((frame) => containsRect(getCardRect(scene), frame))
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('can be stored and read back', () => {
  const template = createDefaultTemplate();

  expect(customTemplateSchema.parse(JSON.parse(JSON.stringify(template)))).toEqual(template);
});
