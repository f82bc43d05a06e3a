import type { Locator, Page } from '@playwright/test';

import { getButton, getRunRow } from './preview';
import { swipeLeft } from './touch';

async function exportBySwipe(target: Locator): Promise<void> {
  // A hover waits until the target is visible and has stopped moving.
  await target.hover();
  await swipeLeft(target);
  await getButton(target.page(), /^PDF/).click();
}

export function openRunReport(page: Page, workoutId: string): Promise<void> {
  return exportBySwipe(getRunRow(page, workoutId));
}

export async function openPeriodReport(page: Page): Promise<void> {
  await page.locator('[data-testid^="run-row-"]').first().waitFor();
  await exportBySwipe(page.getByTestId('period-summary'));
}

export function waitForFirstPage(page: Page): Promise<void> {
  return page.locator('canvas[aria-label="Page 1"][aria-busy="false"]').waitFor();
}
