import { expect, test } from '@playwright/test';

import { openRunDetail } from '@/dev/browser/detail';
import { openPreview } from '@/dev/browser/preview';
import { getBounds, getCenter, startTouch } from '@/dev/browser/touch';

const getChart = (page) => page.getByRole('img', { name: /^Elevation chart/ });
const getReadout = (page) => page.getByTestId('chart-readout');

async function touchChart(page, offset) {
  const from = await getCenter(getChart(page));
  return startTouch(page, [{ from, to: { x: from.x + offset.x, y: from.y + offset.y } }]);
}

test.beforeEach(async ({ page }) => {
  await openPreview(page, 'fixed');
  await openRunDetail(page, 'five-km');
  await getChart(page).scrollIntoViewIfNeeded();
});

test('a horizontal drag shows the value under the finger until it lifts', async ({ page }) => {
  const { width } = await getBounds(getChart(page));

  const endTouch = await touchChart(page, { x: width / 4, y: 0 });
  await expect(getReadout(page)).toContainText(/at 3\.7\d km/);
  await endTouch();

  await expect(getReadout(page)).toBeHidden();
});

test('holding a chart shows the value under the finger', async ({ page }) => {
  await touchChart(page, { x: 0, y: 0 });

  await expect(getReadout(page)).toContainText(/at 2\.[45]\d km/);
});

test('a vertical drag on a chart scrolls the screen', async ({ page }) => {
  const before = await getCenter(getChart(page));

  await touchChart(page, { x: 0, y: 200 });

  expect((await getCenter(getChart(page))).y).toBeGreaterThan(before.y + 100);
  await expect(getReadout(page)).toBeHidden();
});
