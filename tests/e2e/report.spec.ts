import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { getButton, openPreview } from '@/dev/browser/preview';
import { openPeriodReport, openRunReport, waitForFirstPage } from '@/dev/browser/report';
import { readPdf } from '@/tests/support/readPdf';

async function shareReport(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 60_000 }),
    getButton(page, 'Share').click(),
  ]);
  const pdf = await readPdf(await readFile(await download.path()));
  return { ...pdf, fileName: download.suggestedFilename() };
}

/** The route is the only line of its width. Its markers are painted just before the footer. */
function expectRoute({ lineWidths, text }) {
  expect(lineWidths).toContain(2.75);
  expect(text).toContain('1 2 3 4 runprint ·');
}

test('acceptance check 9: the PDF of a run has its map, splits and heart-rate chart', async ({
  page,
}) => {
  await openPreview(page, 'fixed');
  await openRunReport(page, 'five-km');

  const { pages, text, fileName } = await shareReport(page);

  expect(fileName).toMatch(/^runprint-\d{4}-\d\d-\d\d-5km\.pdf$/);
  expect(pages).toHaveLength(1);
  expect(pages[0].imageCount).toBe(1);
  expectRoute(pages[0]);
  expect(text).toMatch(/km pace bpm elev m( \d \d:\d\d \d{3} \S+){5} /);
  expect(text).toMatch(/heart rate avg 150 · max \d{3} bpm( \d{3}){2,} 0 km/);
});

test('acceptance check 10: the PDF of an interval run lists its stages with metrics', async ({
  page,
}) => {
  await openPreview(page, 'fixed');
  await openRunReport(page, 'intervals');

  const { text } = await shareReport(page);

  const stageRows = text.matchAll(/\d+ ([a-z-]+) \d+:\d\d \d\.\d\d km \d:\d\d \/km \d{3}/g);
  expect([...stageRows].map(([, stageName]) => stageName)).toEqual([
    'warm-up',
    ...Array(5).fill(['work', 'recovery']).flat(),
    'cool-down',
  ]);
});

test('acceptance check 11: the PDF of a month has totals, 12 listed runs and 12 sections', async ({
  page,
}) => {
  await openPreview(page, 'runs12');
  await getButton(page, 'Previous period').click();
  await openPeriodReport(page);

  const { pages } = await shareReport(page);

  const listedPageNumbers = [...pages[0].text.matchAll(/\/km \d{3} \d+ m (\d+)/g)].map(
    ([, pageNumber]) => Number(pageNumber),
  );
  expect(pages[0].text).toMatch(/runs 12 distance [\d.]+ km time [\d:]+ average pace \d:\d\d/);
  expect(listedPageNumbers).toHaveLength(12);
  listedPageNumbers.forEach((pageNumber, index) =>
    expect(pages[pageNumber - 1].text).toMatch(new RegExp(`^run ${index + 1} of 12 .* distance`)),
  );
  await expect(page.getByText(`12 runs · ${pages.length} pages`)).toBeVisible();
});

test('acceptance check 12: offline, the PDF has the plain route and a note', async ({ page }) => {
  await openPreview(page, 'fixed', 'offline');
  await openRunReport(page, 'five-km');

  const { pages, text } = await shareReport(page);

  expect(pages[0].imageCount).toBe(0);
  expectRoute(pages[0]);
  expect(text).toContain('map not available offline. the route is drawn without it.');
});

test('the preview draws the pages of the PDF', async ({ page }) => {
  await openPreview(page, 'fixed');
  await openRunReport(page, 'intervals');

  await waitForFirstPage(page);

  await expect(page.getByRole('img', { name: /^Page \d/ })).toHaveCount(2);
});
