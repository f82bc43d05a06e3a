import { expect, type Locator, type Page } from '@playwright/test';

import type { CardMetric } from '@/src/types/card';

import { getCardCanvas } from './card';
import { getButton } from './preview';

const REST_INTERVAL_MS = 150;

/** Excludes the copies of the block in the template previews. */
export function getBlock(page: Page, metric: CardMetric): Locator {
  return getCardCanvas(page).getByTestId(`card-block-${metric}`);
}

/** Waits until neither the card nor a block is being animated. */
export async function waitForCardAtRest(page: Page): Promise<void> {
  const readMarkup = () => getCardCanvas(page).evaluate((canvas) => canvas.outerHTML);
  await expect(async () => {
    const markup = await readMarkup();
    await page.waitForTimeout(REST_INTERVAL_MS);
    expect((await readMarkup()) === markup).toBe(true);
  }).toPass();
}

export async function openPanel(page: Page, name: string): Promise<void> {
  const tool = getButton(page, name);
  if ((await tool.getAttribute('aria-expanded')) !== 'true') await tool.click();
  await waitForCardAtRest(page);
}
