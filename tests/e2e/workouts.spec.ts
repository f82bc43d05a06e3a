import { expect, test, type Page } from '@playwright/test';

import { getButton, getRunRow, openPreview } from '@/dev/browser/preview';
import { longPress, swipeLeft } from '@/dev/browser/touch';

const getSummary = (page: Page) => page.getByTestId('period-summary');

test('a swipe on a run reveals the action that opens its report', async ({ page }) => {
  await openPreview(page, 'fixed');

  await swipeLeft(getRunRow(page, 'five-km'));
  await getButton(page, 'PDF of this run').tap();

  await expect(getButton(page, 'Back')).toBeVisible();
});

test('a second swipe closes the first', async ({ page }) => {
  await openPreview(page, 'fixed');
  await swipeLeft(getRunRow(page, 'five-km'));
  await expect(getButton(page, 'PDF of this run')).toBeVisible();

  await swipeLeft(getSummary(page));

  await expect(getButton(page, 'PDF of this period')).toBeVisible();
  await expect(getButton(page, 'PDF of this run')).toBeHidden();
});

test('a recycled row does not keep an open swipe', async ({ page }) => {
  await openPreview(page);
  await getButton(page, 'Previous period').tap();
  await expect(getSummary(page)).toBeVisible();
  await getButton(page, 'Next period').tap();
  await swipeLeft(getRunRow(page, 'five-km'));

  await getButton(page, 'Previous period').tap();

  await expect(getRunRow(page, 'five-km')).toBeHidden();
  const getLeftEdges = () =>
    page
      .getByTestId(/^run-row-/)
      .evaluateAll((rows) => [...new Set(rows.map((row) => row.getBoundingClientRect().left))]);
  await expect.poll(getLeftEdges).toEqual([16]);
});

test('a long press on a run opens its details', async ({ page }) => {
  await openPreview(page, 'fixed');

  await longPress(getRunRow(page, 'five-km'));

  await expect(getButton(page, 'Export PDF')).toBeVisible();
});

test('the calendar loads on first use and selects a custom range', async ({ page }) => {
  await page.clock.setFixedTime('2027-01-13T12:00+01:00');
  await openPreview(page, 'fixed');

  await page.getByText('Custom', { exact: true }).tap();
  await getButton(page, 'Monday 4 January 2027').tap();
  await getButton(page, 'Wednesday 13 January 2027').tap();
  await getButton(page, 'Show runs').tap();

  await expect(getButton(page, '4 – 13 Jan 2027, choose dates')).toBeVisible();
});

test.describe('after a time zone change', () => {
  // Chromium accepts one override at a time, and this test sets its own.
  test.use({ timezoneId: '' });

  test('a run moves to the period and clock time of the new zone', async ({ page }) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/Berlin' });
    await page.clock.setFixedTime('2027-01-31T20:00+01:00');
    await openPreview(page, 'fixed');
    await expect(getRunRow(page, 'five-km')).toContainText('Sun 31 Jan · 18:00');

    await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Tokyo' });
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

    await expect(getRunRow(page, 'five-km')).toContainText('Mon 1 Feb · 02:00');
    await expect(page.getByTestId(/^run-row-/)).toHaveCount(1);
  });
});
