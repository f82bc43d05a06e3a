import {
  clampBlock,
  getBlockFrame,
  measureBlock,
  moveBlock,
} from '@/src/features/card/blockGeometry';
import { restoreLayout, revealBlock } from '@/src/features/card/cardLayout';
import { describeBlock } from '@/src/features/card/cardMetrics';
import { createCardScene } from '@/src/features/card/cardScene';
import { cardLayoutSchema } from '@/src/features/card/layoutSchema';
import { containsRect, hasOverlap } from '@/src/features/card/rects';
import { DEFAULT_BLOCK_STYLE } from '@/src/features/settings/settingsRecord';
import {
  buildCard,
  findBlock,
  getCardRect,
  getVisibleFrames,
  getVisibleMetrics,
  LONG_CONTENT,
  SHORT_CONTENT,
} from '@/tests/support/buildCard';

const SPECIFIED_BLOCK = {
  id: '0b0e7c52-6d0c-4f0e-9d55-1d8f3a6c2e41',
  metric: 'distance',
  visible: true,
  x: 0.25,
  y: 0.5,
  scale: 1.5,
  align: 'left',
  textColor: '#FF0000',
  bgColor: '#000000',
  bgOpacity: 0.4,
};

describe('a new layout', () => {
  test('shows the six default blocks', () => {
    expect(getVisibleMetrics(buildCard().layout.blocks)).toEqual([
      'distance',
      'pace',
      'duration',
      'calories',
      'heartRate',
      'route',
    ]);
  });

  test('has no block for a metric without a value', () => {
    const { layout } = buildCard({ content: { ...SHORT_CONTENT, heartRate: undefined } });

    expect(findBlock(layout.blocks, 'heartRate')).toBeUndefined();
  });

  test('holds no value of the run', () => {
    expect(JSON.stringify(buildCard().layout)).not.toMatch(/25:00|"150"|bpm|lat|2027/);
  });
});

describe('a stored layout', () => {
  test('with blocks alone gets the original format, no dimming and no caption', () => {
    expect(cardLayoutSchema.parse({ blocks: [SPECIFIED_BLOCK] })).toEqual({
      blocks: [SPECIFIED_BLOCK],
      format: 'original',
      crop: { x: 0.5, y: 0.5, zoom: 1 },
      dimming: 0,
      dimmingArea: 'full',
      caption: '',
    });
  });

  test('with blocks alone shows exactly those blocks', () => {
    const { content, photo } = buildCard();
    const stored = cardLayoutSchema.parse({ blocks: [SPECIFIED_BLOCK] });
    const { blocks } = restoreLayout(stored, content, photo, DEFAULT_BLOCK_STYLE, () => 'id');

    expect(blocks.filter(({ visible }) => visible)).toEqual([SPECIFIED_BLOCK]);
  });

  test.each([{ x: 1.2 }, { scale: 4 }, { metric: 'steps' }, { textColor: 'red' }])(
    'is rejected with a block field of %j',
    (field) => {
      const blocks = [{ ...SPECIFIED_BLOCK, ...field }];

      expect(cardLayoutSchema.safeParse({ blocks }).success).toBe(false);
    },
  );
});

describe('block geometry', () => {
  const { scene, layout, photo } = buildCard();
  const longScene = createCardScene(layout, LONG_CONTENT, photo);

  test('a right-aligned block keeps its right edge when its value widens', () => {
    const { x, width } = getBlockFrame({ ...SPECIFIED_BLOCK, align: 'right', x: 0.9 }, longScene);

    expect(x + width).toBeCloseTo(0.9 * 360);
  });

  test('a centred block keeps its centre when its value widens', () => {
    const { x, width } = getBlockFrame({ ...SPECIFIED_BLOCK, align: 'center', x: 0.5 }, longScene);

    expect(x + width / 2).toBeCloseTo(180);
  });

  test('the size is proportional to the scale', () => {
    const { width, height } = measureBlock({ ...SPECIFIED_BLOCK, scale: 1 }, scene);

    expect(measureBlock({ ...SPECIFIED_BLOCK, scale: 2 }, scene)).toEqual({
      width: 2 * width,
      height: 2 * height,
    });
  });

  test('a move past the corner stops at the edges', () => {
    const frame = getBlockFrame(moveBlock(SPECIFIED_BLOCK, { x: 900, y: -50 }, scene), scene);

    expect([frame.x + frame.width, frame.y]).toEqual([expect.closeTo(360), 0]);
  });

  test('a block that is wider than the card is scaled down', () => {
    const block = clampBlock({ ...SPECIFIED_BLOCK, variant: 'hero', scale: 3 }, longScene);

    expect(containsRect(getCardRect(scene), getBlockFrame(block, longScene))).toBe(true);
  });
});

describe('revealing a block', () => {
  test('puts each extra block in a free position', () => {
    const { layout, scene } = buildCard({ caption: 'Morning run' });
    const blocks = layout.blocks.reduce(
      (shown, { id }) => revealBlock(shown, id, scene),
      layout.blocks,
    );
    const frames = getVisibleFrames(blocks, scene);

    expect(frames).toHaveLength(12);
    expect(hasOverlap(frames)).toBe(false);
  });

  test('restores the position that it had before it was hidden', () => {
    const { layout, scene } = buildCard();
    const [first, ...others] = layout.blocks;

    expect(revealBlock([{ ...first, visible: false }, ...others], first.id, scene)).toEqual(
      layout.blocks,
    );
  });
});

test.each([
  ['distance', 'Distance, 5.00 km'],
  ['date', 'Date, Sun 10 Jan 2027'],
  ['caption', 'Caption, Berlin'],
  ['route', 'Route'],
])('describes the %s block as "%s"', (metric, expected) => {
  expect(describeBlock(metric, buildCard({ caption: 'Berlin' }).scene)).toBe(expected);
});
