import { expect, type Page } from '@playwright/test';

import { getButton, getRunRow } from '@/dev/browser/preview';
import { getCenter, startTouch } from '@/dev/browser/touch';

import { defineScreenshot } from './defineScreenshot';

const LONG_PRESS_MS = 700;

async function pressRun(page: Page, workoutId: string): Promise<void> {
  // An emulated touch would end in a click on whatever the new screen has under the finger.
  await getRunRow(page, workoutId).click({ delay: LONG_PRESS_MS });
}

const openDetail = (workoutId: string, heading?: string) => async (page: Page) => {
  await pressRun(page, workoutId);
  await expect(getButton(page, 'Export PDF')).toBeVisible();
  if (!heading) return;
  await page
    .getByRole('heading', { name: heading, exact: true })
    .evaluate((element) => element.parentElement?.parentElement?.scrollIntoView());
};

defineScreenshot('detail', ['fixed'], openDetail('five-km'));
defineScreenshot('detail-offline', ['fixed', 'offline'], openDetail('no-heart-rate'));
defineScreenshot('detail-treadmill', ['fixed'], openDetail('treadmill'));
defineScreenshot('detail-intervals', ['fixed'], openDetail('intervals', 'Intervals'));
defineScreenshot('detail-charts', ['fixed'], openDetail('intervals', 'Pace'));
defineScreenshot('detail-efforts', ['fixed'], openDetail('five-km', 'Fastest efforts'));
defineScreenshot('detail-ultra', ['ultra'], openDetail('ultra'));
defineScreenshot('detail-ultra-splits', ['ultra'], openDetail('ultra', 'Splits'));
defineScreenshot('detail-duration-only', ['durationOnly'], openDetail('duration-only'));

defineScreenshot('detail-chart-readout', ['fixed'], async (page) => {
  await openDetail('intervals', 'Heart rate')(page);
  const from = await getCenter(page.getByRole('img', { name: /^Heart rate chart/ }));
  await startTouch(page, [{ from, to: { x: from.x + 60, y: from.y } }]);
});

defineScreenshot('detail-loading', ['fixed', 'slow'], (page) => pressRun(page, 'five-km'));

defineScreenshot('detail-deleted', ['fixed', 'runDeleted'], async (page) => {
  await pressRun(page, 'five-km');
  await expect(page.getByText('Run not found')).toBeVisible();
});
