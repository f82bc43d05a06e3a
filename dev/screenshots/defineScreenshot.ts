import path from 'node:path';

import { expect, test, type Page } from '@playwright/test';

import { findAccessibilityViolations } from '@/dev/browser/accessibility';
import { openPreview } from '@/dev/browser/preview';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../output/screenshots');
const MIN_NOTCHED_PHONE_HEIGHT = 800;
const ANIMATION_MS = 700;

async function emulateSafeArea(page: Page): Promise<void> {
  const hasNotch = (page.viewportSize()?.height ?? 0) >= MIN_NOTCHED_PHONE_HEIGHT;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: hasNotch ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 },
  });
}

/** Captures `output/screenshots/<project>/<name>.png` after `reachState`, and audits the screen. */
export function defineScreenshot(
  name: string,
  scenarios: string[],
  reachState: (page: Page) => Promise<unknown>,
): void {
  test(name, async ({ page }, { project }) => {
    await emulateSafeArea(page);
    await openPreview(page, ...scenarios, ...(project.name === 'large-text' ? ['largeText'] : []));
    await reachState(page);
    await page.waitForTimeout(ANIMATION_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`) });
    expect(await findAccessibilityViolations(page)).toEqual([]);
  });
}
