import type { Page } from '@playwright/test';

import { getRunRow } from './preview';

const LONG_PRESS_MS = 700;

/** Uses the mouse, because an emulated touch ends in a click on the screen that it opened. */
export function openRunDetail(page: Page, workoutId: string): Promise<void> {
  return getRunRow(page, workoutId).click({ delay: LONG_PRESS_MS });
}
