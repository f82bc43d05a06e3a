import fc from 'fast-check';

import { CARD_FORMATS } from '@/src/features/card/cardCrop';
import { getStoryAreas } from '@/src/features/card/cardScene';
import { cardLayoutSchema } from '@/src/features/card/layoutSchema';
import { containsRect, hasOverlap } from '@/src/features/card/rects';
import { applyTemplate } from '@/src/features/card/templates/applyTemplate';
import { CARD_TEMPLATES } from '@/src/features/card/templates/cardTemplates';
import {
  buildCard,
  cardOptionsArbitrary,
  findBlock,
  getCardRect,
  getVisibleFrames,
  getVisibleMetrics,
  PROPERTY_OPTIONS,
  SHORT_CONTENT,
} from '@/tests/support/buildCard';

const findTemplate = (templateId) => CARD_TEMPLATES.find(({ id }) => id === templateId);

function applyToCard(template, options) {
  const { layout, scene } = buildCard(options);
  return { layout: applyTemplate(template, layout, scene), scene };
}

describe.each(CARD_TEMPLATES)('$name', (template) => {
  test.each(CARD_FORMATS)('fits %s without covering a block or a story area', (format) => {
    fc.assert(
      fc.property(cardOptionsArbitrary, (options) => {
        const { layout, scene } = applyToCard(template, { ...options, format });
        const frames = getVisibleFrames(layout.blocks, scene);

        expect(frames.filter((frame) => !containsRect(getCardRect(scene), frame))).toEqual([]);
        expect(hasOverlap([...frames, ...getStoryAreas(format)])).toBe(false);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 60 },
    );
  });

  test('shows the time of a run that has nothing else', () => {
    const { duration, date } = SHORT_CONTENT;
    const { layout } = applyToCard(template, { content: { duration, date } });

    expect(getVisibleMetrics(layout.blocks)).toContain('duration');
  });

  test("shows the runner's caption", () => {
    const { layout } = applyToCard(template, { caption: 'Berlin' });

    expect(getVisibleMetrics(layout.blocks)).toContain('caption');
  });

  test('gives a layout that can be stored and read back', () => {
    const { layout } = applyToCard(template);

    expect(cardLayoutSchema.parse(JSON.parse(JSON.stringify(layout)))).toEqual(layout);
  });
});

test('the templates give different layouts', () => {
  const layouts = CARD_TEMPLATES.map((template) => JSON.stringify(applyToCard(template).layout));

  expect(new Set(layouts).size).toBe(CARD_TEMPLATES.length);
});

test('the big number is the time when the run has no distance', () => {
  const content = { ...SHORT_CONTENT, distance: undefined, pace: undefined };
  const { layout } = applyToCard(findTemplate('bigNumber'), { content });

  expect(findBlock(layout.blocks, 'duration').variant).toBe('hero');
});

test('a template keeps the format, crop and caption', () => {
  const settings = { format: '4:5', crop: { x: 0.4, y: 0.6, zoom: 2 }, caption: 'Berlin' };

  expect(applyToCard(findTemplate('strip'), settings).layout).toMatchObject(settings);
});

test('a template leaves no trace of the previous one on the visible blocks', () => {
  const { layout, scene } = applyToCard(findTemplate('logbook'));
  const { blocks } = applyTemplate(findTemplate('route'), layout, scene);
  const expected = applyToCard(findTemplate('route')).layout.blocks;

  expect(blocks.filter(({ visible }) => visible)).toEqual(
    expected.filter(({ visible }) => visible),
  );
});
