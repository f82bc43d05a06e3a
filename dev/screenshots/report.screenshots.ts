import type { Page } from '@playwright/test';

import { getButton } from '@/dev/browser/preview';
import { openPeriodReport, openRunReport, waitForFirstPage } from '@/dev/browser/report';

import { defineScreenshot } from './defineScreenshot';

async function showRunReport(page: Page): Promise<void> {
  await openRunReport(page, 'five-km');
  await waitForFirstPage(page);
}

defineScreenshot('report-run', ['fixed'], showRunReport);

defineScreenshot('report-run-offline', ['fixed', 'offline'], showRunReport);

defineScreenshot('report-run-no-maps-key', ['fixed', 'noMapsKey'], showRunReport);

defineScreenshot('report-run-map-failure', ['fixed', 'mapFailure'], showRunReport);

defineScreenshot('report-run-map-memory-failure', ['fixed', 'mapMemoryFailure'], showRunReport);

defineScreenshot('report-period', ['runs12'], async (page) => {
  await getButton(page, 'Previous period').click();
  await openPeriodReport(page);
  await waitForFirstPage(page);
});

defineScreenshot('report-progress', ['runs4000', 'printHangs'], async (page) => {
  await openPeriodReport(page);
  await page.getByText(/^[1-9]\d of \d+ runs$/).waitFor();
});

defineScreenshot('report-error', ['fixed', 'printFails'], async (page) => {
  await openRunReport(page, 'five-km');
  await getButton(page, 'Retry').waitFor();
});
