import { chromium } from '@playwright/test';

import { PAPER_SIZE_PT } from '../../constants/paper';
import { getChromiumLaunchOptions } from './chromium';

const POINTS_PER_INCH = 72;

const toInches = (points: number) => `${points / POINTS_PER_INCH}in`;

export type ChromiumPrinter = Awaited<ReturnType<typeof launchChromiumPrinter>>;

/**
 * Stands in for expo-print. Like the Android web view it runs no script, and it has no network.
 * Calls to `printHtml` share one page, so they must not overlap.
 */
export async function launchChromiumPrinter() {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });

  return {
    async printHtml(html: string): Promise<Uint8Array> {
      await page.setContent(html);
      return page.pdf({
        width: toInches(PAPER_SIZE_PT.width),
        height: toInches(PAPER_SIZE_PT.height),
      });
    },
    close: () => browser.close(),
  };
}
