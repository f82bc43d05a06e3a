import fc from 'fast-check';

import { autoArrange } from '@/src/features/card/autoArrange';
import { getBlockFrame } from '@/src/features/card/blockGeometry';
import { CARD_FORMATS } from '@/src/features/card/cardCrop';
import { containsRect, hasOverlap } from '@/src/features/card/rects';
import {
  buildCard,
  cardOptionsArbitrary,
  findBlock,
  getVisibleFrames,
  LONG_CONTENT,
  PROPERTY_OPTIONS,
} from '@/tests/support/buildCard';

const FIGURE_METRICS = ['distance', 'duration', 'pace', 'heartRate', 'calories'];

const getFrame = ({ layout, scene }, metric) =>
  getBlockFrame(findBlock(layout.blocks, metric), scene);

test('stacks the figures from the left margin, 16 points apart', () => {
  const card = buildCard();
  const distance = getFrame(card, 'distance');
  const duration = getFrame(card, 'duration');

  expect([distance.x, duration.x]).toEqual([16, 16]);
  expect(duration.y - (distance.y + distance.height)).toBeCloseTo(16);
});

test('continues a full stack in the next column', () => {
  const card = buildCard();
  const distance = getFrame(card, 'distance');
  const pace = getFrame(card, 'pace');

  expect(pace.y).toBeCloseTo(distance.y);
  expect(pace.x).toBeGreaterThanOrEqual(distance.x + distance.width + 16);
});

test('puts the route at the top right margins', () => {
  const route = getFrame(buildCard(), 'route');

  expect(route.x + route.width).toBeCloseTo(360 - 16);
  expect(route.y).toBeCloseTo(16);
});

test('gives long values one smaller common scale', () => {
  const { blocks } = buildCard({ content: LONG_CONTENT }).layout;
  const scales = new Set(FIGURE_METRICS.map((metric) => findBlock(blocks, metric).scale));

  expect([...scales]).toEqual([expect.any(Number)]);
  expect([...scales][0]).toBeLessThan(1);
});

test('leaves a hidden block unchanged', () => {
  const { layout, scene } = buildCard();
  const hidden = { ...findBlock(layout.blocks, 'pace'), visible: false, x: 0.4, y: 0.1, scale: 2 };

  expect(autoArrange([hidden], scene)).toEqual([hidden]);
});

test('keeps the colours', () => {
  const { layout, scene } = buildCard();
  const style = { textColor: '#FF0000', bgColor: '#00FF00', bgOpacity: 0.4 };

  expect(autoArrange([{ ...layout.blocks[0], ...style }], scene)[0]).toMatchObject(style);
});

describe.each(CARD_FORMATS)('with every block shown in format %s', (format) => {
  const assertArrangement = (predicate) =>
    fc.assert(
      fc.property(cardOptionsArbitrary, (options) => {
        const { layout, scene } = buildCard({ ...options, format });
        const blocks = layout.blocks.map((block) => ({ ...block, visible: true }));
        return predicate(autoArrange(blocks, scene), scene);
      }),
      PROPERTY_OPTIONS,
    );

  test('no blocks overlap', () => {
    assertArrangement((blocks, scene) => !hasOverlap(getVisibleFrames(blocks, scene)));
  });

  test('blocks stay inside the margins and clear of the story areas', () => {
    assertArrangement((blocks, scene) =>
      getVisibleFrames(blocks, scene).every((frame) => containsRect(scene.contentArea, frame)),
    );
  });

  test('the figures stay in the lower third', () => {
    assertArrangement((blocks) =>
      blocks.filter(({ metric }) => FIGURE_METRICS.includes(metric)).every(({ y }) => y > 0.6666),
    );
  });
});
