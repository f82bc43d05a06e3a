import { createBlockGesture, resolveBlockGesture } from '@/src/features/editor/blockGesture';
import { findBlockAt, findPinchTargets } from '@/src/features/editor/hitTesting';

const CARD_AREAS = {
  size: { width: 360, height: 480 },
  contentArea: { x: 16, y: 16, width: 328, height: 448 },
};

const buildPlacement = (id, x, y, width = 60, height = 40, scale = 1) => ({
  id,
  scale,
  frame: { x, y, width, height },
});

const BLOCK = buildPlacement('block', 100, 100);
const OTHER = buildPlacement('other', 230, 330, 90, 70);

function resolve(targets, offset, factor = 1) {
  const gesture = createBlockGesture(targets, [BLOCK, OTHER], CARD_AREAS, 1);
  return resolveBlockGesture(gesture, { offset, factor });
}

describe('snapping', () => {
  test.each([
    ['the left edge', 3, 0, 0],
    ['the left margin', 19, 16, 16],
    ['the centre', 147, 150, 180],
    ['the right margin', 281, 284, 344],
    ['the right edge', 297, 300, 360],
    ["another block's left edge", 227, 230, 230],
    ["another block's centre", 243, 245, 275],
    ["another block's right edge", 263, 260, 320],
  ])('a block snaps to %s', (_name, draggedX, expectedX, expectedGuide) => {
    const { placements, guides } = resolve([BLOCK], { x: draggedX - 100, y: 0 });

    expect([placements[0].frame.x, guides.x]).toEqual([expectedX, expectedGuide]);
  });

  test('the axes snap independently', () => {
    const { placements, guides } = resolve([BLOCK], { x: -30, y: 123 });

    expect(placements[0].frame).toMatchObject({ x: 70, y: 220 });
    expect(guides).toEqual({ x: null, y: 240 });
  });

  test('a pinch does not snap', () => {
    expect(resolve([BLOCK], { x: 47, y: 0 }, 1.01).guides).toEqual({ x: null, y: null });
  });
});

describe('groups', () => {
  test('a group stops at the edge as a whole', () => {
    const { placements } = resolve([BLOCK, OTHER], { x: -900, y: 0 });

    expect(placements.map(({ frame }) => frame.x)).toEqual([0, 130]);
  });

  test('a group grows only until it fills the card', () => {
    const { placements } = resolve([BLOCK, OTHER], { x: 0, y: 0 }, 3);

    expect(placements[0].scale).toBeCloseTo(480 / 300);
  });
});

describe('hit testing', () => {
  test('a touch just beside a block finds it', () => {
    expect(findBlockAt([BLOCK], { x: 92, y: 120 })).toBe(BLOCK);
  });

  test('a small block under a large one stays reachable', () => {
    const large = buildPlacement('large', 50, 50, 200, 200);

    expect(findBlockAt([BLOCK, large], { x: 120, y: 120 })).toBe(BLOCK);
  });

  test('a pinch over a neighbour scales the selected block', () => {
    const neighbour = buildPlacement('neighbour', 176, 100);

    expect(findPinchTargets([BLOCK, neighbour], ['block'], { x: 190, y: 120 })).toEqual([BLOCK]);
  });

  test('a pinch over a distant block scales that block', () => {
    expect(findPinchTargets([BLOCK, OTHER], ['block'], { x: 270, y: 360 })).toEqual([OTHER]);
  });
});
