import { expect, type Page } from '@playwright/test';

import { openRunDetail } from '@/dev/browser/detail';
import { getButton } from '@/dev/browser/preview';
import { getCenter, startTouch } from '@/dev/browser/touch';

import { defineScreenshot } from './defineScreenshot';

const showSection = (workoutId: string, heading?: string) => async (page: Page) => {
  await openRunDetail(page, workoutId);
  await expect(getButton(page, 'Export PDF')).toBeVisible();
  if (!heading) return;
  await page
    .getByRole('heading', { name: heading, exact: true })
    .evaluate((element) => element.parentElement?.parentElement?.scrollIntoView());
};

defineScreenshot('detail', ['fixed'], showSection('five-km'));
defineScreenshot('detail-offline', ['fixed', 'offline'], showSection('no-heart-rate'));
defineScreenshot('detail-no-maps-key', ['fixed', 'noMapsKey'], showSection('five-km'));
defineScreenshot('detail-treadmill', ['fixed'], showSection('treadmill'));
defineScreenshot('detail-intervals', ['fixed'], showSection('intervals', 'Intervals'));
defineScreenshot('detail-charts', ['fixed'], showSection('intervals', 'Pace'));
defineScreenshot('detail-efforts', ['fixed'], showSection('five-km', 'Fastest efforts'));
defineScreenshot('detail-ultra', ['ultra'], showSection('ultra'));
defineScreenshot('detail-ultra-splits', ['ultra'], showSection('ultra', 'Splits'));
defineScreenshot('detail-duration-only', ['durationOnly'], showSection('duration-only'));

defineScreenshot('detail-chart-readout', ['fixed'], async (page) => {
  await showSection('intervals', 'Heart rate')(page);
  const from = await getCenter(page.getByRole('img', { name: /^Heart rate chart/ }));
  await startTouch(page, [{ from, to: { x: from.x + 60, y: from.y } }]);
});

defineScreenshot('detail-loading', ['fixed', 'slow'], (page) => openRunDetail(page, 'five-km'));

defineScreenshot('detail-deleted', ['fixed', 'runDeleted'], async (page) => {
  await openRunDetail(page, 'five-km');
  await expect(page.getByText('Run not found')).toBeVisible();
});
