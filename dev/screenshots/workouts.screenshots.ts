import type { Page } from '@playwright/test';

import { getButton, getRunRow } from '@/dev/browser/preview';
import { swipeLeft } from '@/dev/browser/touch';

import { defineScreenshot } from './defineScreenshot';

const getSummary = (page: Page) => page.getByTestId('period-summary');
const waitForThumbnail = (page: Page) => page.getByTestId('route-thumbnail').first().waitFor();

async function showPreviousPeriod(page: Page, kindLabel: string): Promise<void> {
  await page.getByText(kindLabel, { exact: true }).tap();
  await getButton(page, 'Previous period').tap();
  await getSummary(page).waitFor();
}

const tapFirstOfMonth = (page: Page) => getButton(page, /^\w+ 1 \w+ \d{4}$/).tap();

defineScreenshot('workouts-month', [], waitForThumbnail);
defineScreenshot('workouts-week', [], (page) => showPreviousPeriod(page, 'Week'));
defineScreenshot('workouts-year', [], (page) => showPreviousPeriod(page, 'Year'));
defineScreenshot('workouts-ultra', ['ultra'], waitForThumbnail);

defineScreenshot('workouts-row-swiped', ['fixed'], async (page) => {
  await getRunRow(page, 'no-heart-rate').scrollIntoViewIfNeeded();
  await swipeLeft(getRunRow(page, 'no-heart-rate'));
});
defineScreenshot('workouts-summary-swiped', [], (page) => swipeLeft(getSummary(page)));

defineScreenshot('workouts-custom', [], async (page) => {
  await page.getByText('Custom', { exact: true }).tap();
  await getButton(page, 'Show runs').waitFor();
});
defineScreenshot('workouts-custom-too-long', [], async (page) => {
  await page.getByText('Custom', { exact: true }).tap();
  await tapFirstOfMonth(page);
  await getButton(page, 'Previous year').tap();
  await getButton(page, 'Previous month').tap();
  await tapFirstOfMonth(page);
});

defineScreenshot('workouts-loading', ['slow'], (page) => page.getByLabel('Loading runs').waitFor());
defineScreenshot('workouts-locked', ['locked'], (page) => getButton(page, 'Retry').waitFor());
defineScreenshot('workouts-refresh-failed', ['refreshError'], async (page) => {
  await getSummary(page).waitFor();
  // The browser has no pull to refresh. This event stands for a return to the foreground.
  await page.evaluate(() => window.dispatchEvent(new Event('visibilitychange')));
  await getButton(page, 'Retry').waitFor();
});
defineScreenshot('workouts-empty', ['empty'], (page) => getSummary(page).waitFor());
defineScreenshot('workouts-empty-swiped', ['empty'], (page) => swipeLeft(getSummary(page)));
defineScreenshot('workouts-access-unknown', ['unknown'], (page) =>
  getButton(page, 'Retry').scrollIntoViewIfNeeded(),
);
defineScreenshot('workouts-history-limit', ['empty', 'android'], async (page) => {
  await showPreviousPeriod(page, 'Year');
  await getButton(page, 'Retry').scrollIntoViewIfNeeded();
});
