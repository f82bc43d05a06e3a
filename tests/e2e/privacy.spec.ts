import { expect, test } from '@playwright/test';

import { openEditor, saveCard } from '@/dev/browser/card';
import { openPanel } from '@/dev/browser/editor';
import { getButton, openPreview } from '@/dev/browser/preview';
import { openPeriodReport, waitForFirstPage } from '@/dev/browser/report';

// The values of the "intervals" sample run, raw and formatted, and its position and source.
const HEALTH_VALUE_PATTERN =
  /(?<![\w.-])(9120|9\.12|2760|46:00|5:03|158|584)(?![\w.-])|47\.3\d{3}|Apple Watch/;

/** Changes a setting, makes a card, keeps a draft and a template, and exports both reports. */
async function runEveryFlow(page) {
  await openPreview(page, 'fixed', 'firstLaunch');
  await getButton(page, 'Connect health data').click();
  await getButton(page, 'Settings').click();
  await page
    .getByRole('switch', { name: /^Hide start and end on reports/ })
    .first()
    .click();
  await getButton(page, 'Back').click();

  await openEditor(page, 'intervals');
  await saveCard(page);
  await openPanel(page, 'Layout');
  await getButton(page, 'Splits template').click();
  await getButton(page, 'Keep as my template').click();
  await getButton(page, 'Workout details').click();
  await getButton(page, 'Export PDF').click();
  await waitForFirstPage(page);
  await getButton(page, 'Back').click();
  await getButton(page, 'Export PDF').waitFor();
  await getButton(page, 'Back').click();
  await getButton(page, 'Save').waitFor();
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep draft').click();

  await openPeriodReport(page);
  await waitForFirstPage(page);
}

test('no flow requests anything but the preview server', async ({ page, baseURL }) => {
  const origins = new Set();
  page.context().on('request', (request) => {
    const url = new URL(request.url());
    if (url.protocol !== 'data:') origins.add(url.origin);
  });

  await runEveryFlow(page);

  expect([...origins]).toEqual([baseURL]);
});

test('the HTML of a report refers to no remote URL', async ({ page }) => {
  const documents = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/api/print')) documents.push(request.postData());
  });

  await runEveryFlow(page);

  expect(documents.length).toBeGreaterThanOrEqual(2);
  expect(documents.join().match(/(https?:)\/\/(?!www\.w3\.org\/)\S{0,40}/g)).toBeNull();
});

test('no flow stores a health value', async ({ page }) => {
  await runEveryFlow(page);

  const records = await page.evaluate(() => Object.values(localStorage));

  expect(records.length).toBeGreaterThanOrEqual(3);
  expect(records.join()).not.toMatch(HEALTH_VALUE_PATTERN);
});

test('no flow logs a health value', async ({ page }) => {
  const lines = [];
  page.on('console', (message) => lines.push(message.text()));
  page.on('pageerror', (error) => lines.push(error.message));

  await runEveryFlow(page);

  expect(lines.join('\n')).not.toMatch(HEALTH_VALUE_PATTERN);
});
