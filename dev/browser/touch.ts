import type { Locator, Page } from '@playwright/test';
import { range } from 'd3-array';

import type { Point, Rect } from '@/src/types/geometry';

type TouchPath = { from: Point; to: Point };

const STEP_COUNT = 15;
const FRAME_MS = 16;
const LONG_PRESS_MS = 700;
/** A finger that is still for this long starts no fling, during which Chromium ignores a tap. */
const FLING_TIMEOUT_MS = 150;

export async function getBounds(locator: Locator): Promise<Rect> {
  const bounds = await locator.boundingBox();
  if (!bounds) throw new Error(`${locator} is not visible`);
  return bounds;
}

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await getBounds(locator);
  return { x: x + width / 2, y: y + height / 2 };
}

/** Presses one finger per path and moves them together. Returns the function that lifts them. */
export async function startTouch(page: Page, paths: TouchPath[]): Promise<() => Promise<void>> {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (fraction: number) =>
    paths.map(({ from, to }, id) => ({
      id,
      x: from.x + (to.x - from.x) * fraction,
      y: from.y + (to.y - from.y) * fraction,
    }));

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  for (const step of range(1, STEP_COUNT + 1)) {
    const touchPoints = getTouchPoints(step / STEP_COUNT);
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
    await page.waitForTimeout(FRAME_MS);
  }
  return async () => {
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await session.detach();
  };
}

export async function dragBy(locator: Locator, offset: Point): Promise<void> {
  const from = await getCenter(locator);
  const to = { x: from.x + offset.x, y: from.y + offset.y };
  const endTouch = await startTouch(locator.page(), [{ from, to }]);
  await locator.page().waitForTimeout(FLING_TIMEOUT_MS);
  await endTouch();
}

export function swipeLeft(locator: Locator): Promise<void> {
  return dragBy(locator, { x: -140, y: 0 });
}

export async function longPress(locator: Locator): Promise<void> {
  const center = await getCenter(locator);
  const endTouch = await startTouch(locator.page(), [{ from: center, to: center }]);
  await locator.page().waitForTimeout(LONG_PRESS_MS);
  await endTouch();
}
