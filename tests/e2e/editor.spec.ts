import { expect, test, type Page } from '@playwright/test';

import { getCardCanvas, openEditor } from '@/dev/browser/card';
import { getBlock, openPanel, waitForCardAtRest } from '@/dev/browser/editor';
import { getButton, getRunRow, openPreview } from '@/dev/browser/preview';
import { dragBy, getBounds, getCenter, longPress, startTouch } from '@/dev/browser/touch';
import { hasOverlap } from '@/src/features/card/rects';
import type { CardMetric } from '@/src/types/card';

const TEXT_METRICS: CardMetric[] = ['distance', 'pace', 'duration', 'calories', 'heartRate'];
const RED = 'rgb(255, 74, 43)';
const WHITE = 'rgb(255, 255, 255)';
/** In CSS pixels. */
const TOLERANCE = 0.5;

async function getBlockBounds(page: Page, metric: CardMetric) {
  await waitForCardAtRest(page);
  return getBounds(getBlock(page, metric));
}

async function expectBlockStyle(page: Page, metric: CardMetric, color: string, opacity: number) {
  const block = getBlock(page, metric);
  await expect(block.getByText(/\d/).first()).toHaveCSS('color', color);
  await expect(block).toHaveCSS('background-color', `rgba(0, 0, 0, ${opacity})`);
}

/** Drags the slider's thumb, whose 20 px shorten the track, from `fromRatio` to `toRatio`. */
async function dragSlider(page: Page, label: string, fromRatio: number, toRatio: number) {
  const { x, y, width, height } = await getBounds(page.getByTestId(`slider-${label}`));
  const getPoint = (ratio: number) => ({ x: x + 10 + ratio * (width - 20), y: y + height / 2 });
  const endTouch = await startTouch(page, [{ from: getPoint(fromRatio), to: getPoint(toRatio) }]);
  await endTouch();
}

async function toggleBlock(page: Page, name: string) {
  await openPanel(page, 'Blocks');
  await page.getByRole('switch', { name }).tap();
}

test.beforeEach(async ({ page }) => {
  await openPreview(page, 'fixed');
  await openEditor(page, 'five-km');
  await waitForCardAtRest(page);
});

test('acceptance check 5: a block dragged to the edge stays inside the photo', async ({ page }) => {
  const card = await getBounds(getCardCanvas(page));
  const from = await getCenter(getBlock(page, 'distance'));

  const endTouch = await startTouch(page, [{ from, to: { x: 389, y: 843 } }]);
  const whileDragging = await getBlockBounds(page, 'distance');
  await endTouch();

  for (const { x, y, width, height } of [whileDragging, await getBlockBounds(page, 'distance')]) {
    expect(x + width).toBeCloseTo(card.x + card.width, 0);
    expect(y + height).toBeCloseTo(card.y + card.height, 0);
  }
});

test('acceptance check 6: "Apply to all visible" leaves a hidden block unchanged', async ({
  page,
}) => {
  await toggleBlock(page, 'Calories');
  await openPanel(page, 'Style');
  await getBlock(page, 'distance').tap();
  await page.getByRole('radio', { name: 'Red' }).tap();
  await dragSlider(page, 'Opacity', 0.55, 0.4);
  await expectBlockStyle(page, 'pace', WHITE, 0.55);

  await getButton(page, 'Apply to all visible').tap();
  await toggleBlock(page, 'Calories');

  for (const metric of TEXT_METRICS.filter((metric) => metric !== 'calories')) {
    await expectBlockStyle(page, metric, RED, 0.4);
  }
  await expectBlockStyle(page, 'calories', WHITE, 0.55);
});

test('acceptance check 7: Auto-arrange stacks the blocks in the lower third without overlap', async ({
  page,
}) => {
  const card = await getBounds(getCardCanvas(page));
  const lowerThirdTop = card.y + (2 / 3) * card.height - TOLERANCE;
  await dragBy(getBlock(page, 'distance'), { x: 60, y: -200 });
  await dragBy(getBlock(page, 'pace'), { x: 90, y: 10 });
  expect((await getBlockBounds(page, 'distance')).y).toBeLessThan(lowerThirdTop);

  await getButton(page, 'Auto-arrange').tap();

  const frames = await Promise.all(TEXT_METRICS.map((metric) => getBlockBounds(page, metric)));
  expect(Math.min(...frames.map(({ y }) => y))).toBeGreaterThan(lowerThirdTop);
  expect(hasOverlap(frames)).toBe(false);
});

/** Moves the distance block away, taps Auto-arrange and counts the block's rendered positions. */
async function countAutoArrangePositions(page: Page): Promise<number> {
  await dragBy(getBlock(page, 'distance'), { x: 60, y: -200 });
  await waitForCardAtRest(page);
  const positions = await getBlock(page, 'distance').evaluateHandle((block) => {
    const tops = new Set<number>();
    const observer = new MutationObserver(() => tops.add(block.getBoundingClientRect().top));
    observer.observe(document.body, { subtree: true, attributeFilter: ['style'] });
    return tops.add(block.getBoundingClientRect().top);
  });

  await getButton(page, 'Auto-arrange').tap();
  await waitForCardAtRest(page);
  return positions.evaluate((tops) => tops.size);
}

test('Auto-arrange moves a block through intermediate positions', async ({ page }) => {
  expect(await countAutoArrangePositions(page)).toBeGreaterThan(2);
});

test.describe('with Reduce Motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('Auto-arrange moves a block in one step', async ({ page }) => {
    expect(await countAutoArrangePositions(page)).toBe(2);
  });
});

test('a guide shows while a block is snapped to the centre, until the finger lifts', async ({
  page,
}) => {
  const cardCenter = await getCenter(getCardCanvas(page));
  const from = await getCenter(getBlock(page, 'distance'));
  const guide = page.getByTestId('snap-guide-x');

  const endTouch = await startTouch(page, [{ from, to: { x: cardCenter.x + 3, y: from.y - 150 } }]);

  await expect(guide).toHaveCSS('opacity', '1');
  expect((await getCenter(getBlock(page, 'distance'))).x).toBeCloseTo(cardCenter.x, 0);
  await endTouch();
  await expect(guide).toHaveCSS('opacity', '0');
});

test('a pinch beside the selected block scales it up to 3x, as one undo step', async ({ page }) => {
  await getBlock(page, 'distance').tap();
  const { width } = await getBlockBounds(page, 'distance');
  const { x, y } = await getCenter(getCardCanvas(page));

  const endTouch = await startTouch(page, [
    { from: { x: x - 15, y }, to: { x: x - 150, y } },
    { from: { x: x + 15, y }, to: { x: x + 150, y } },
  ]);
  await endTouch();

  expect((await getBlockBounds(page, 'distance')).width).toBeCloseTo(3 * width, 0);
  await getButton(page, 'Undo').tap();
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a long press adds a block to the selection', async ({ page }) => {
  await openPanel(page, 'Align');
  await getBlock(page, 'distance').tap();

  await longPress(getBlock(page, 'route'));

  await expect(page.getByRole('checkbox', { checked: true })).toHaveText(['Distance', 'Route']);
});

test('a drag in the full colour picker is one undo step', async ({ page }) => {
  const distanceText = getBlock(page, 'distance').getByText('5.00');
  await openPanel(page, 'Style');
  await page.getByRole('radio', { name: 'Custom colour' }).tap();

  await dragBy(page.getByLabel('Saturation and brightness').first(), { x: 60, y: -20 });

  await expect(distanceText).not.toHaveCSS('color', WHITE);
  await getButton(page, 'Undo').tap();
  await expect(distanceText).toHaveCSS('color', WHITE);
});

test('no panel covers the photo on a 320 x 568 screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  for (const name of ['Align', 'Style', 'Blocks', 'Photo', 'Layout']) {
    await openPanel(page, name);
    const card = await getBounds(getCardCanvas(page));
    const dock = await getBounds(page.getByTestId('editor-dock'));
    expect(card.y + card.height).toBeLessThan(dock.y);
    expect(card.height).toBeGreaterThan(250);
  }
});

test('a draft survives a reload', async ({ page }) => {
  await dragBy(getBlock(page, 'distance'), { x: 60, y: -200 });
  const dragged = await getBlockBounds(page, 'distance');

  await page.reload();
  await getRunRow(page, 'five-km').tap();
  await getButton(page, 'Continue draft').tap();

  const restored = await getBlockBounds(page, 'distance');
  expect(restored.x).toBeCloseTo(dragged.x, 0);
  expect(restored.y).toBeCloseTo(dragged.y, 0);
});
