import type { Page } from '@playwright/test';

import { openEditor, saveCard } from '@/dev/browser/card';
import { getButton, getRunRow } from '@/dev/browser/preview';

import { defineScreenshot } from './defineScreenshot';

const WORKOUT_ID = 'five-km';

async function saveUntilMessage(page: Page, message: RegExp) {
  await openEditor(page, WORKOUT_ID);
  await getButton(page, 'Save').click();
  await page.getByText(message).waitFor();
}

defineScreenshot('card-photo-picker', ['fixed'], (page) => getRunRow(page, WORKOUT_ID).click());

defineScreenshot('card-saved', ['fixed'], async (page) => {
  await openEditor(page, WORKOUT_ID);
  await saveCard(page);
});

defineScreenshot('card-save-denied', ['fixed', 'saveDenied'], (page) =>
  saveUntilMessage(page, /Allow saving/),
);

defineScreenshot('card-export-error', ['fixed', 'exportError'], (page) =>
  saveUntilMessage(page, /could not be saved/),
);
