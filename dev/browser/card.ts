import type { FileChooser, Locator, Page } from '@playwright/test';

import { getButton, getRunRow } from './preview';

type PhotoFile = Parameters<FileChooser['setFiles']>[0];

export function getCardCanvas(page: Page): Locator {
  return page.getByTestId('card-canvas');
}

export function pickSamplePhoto(page: Page): Promise<void> {
  return getButton(page, 'Sample photo').click();
}

export async function pickPhotoFile(page: Page, photoFile: PhotoFile): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose a file').click(),
  ]);
  await fileChooser.setFiles(photoFile);
}

/** Starts on the list of runs. Uses the sample photo unless `photoFile` is given. */
export async function openEditor(page: Page, workoutId: string, photoFile?: PhotoFile) {
  await getRunRow(page, workoutId).click();
  await (photoFile ? pickPhotoFile(page, photoFile) : pickSamplePhoto(page));
  await getCardCanvas(page).waitFor();
}

/** Presses `button` and returns the path of the file that the preview downloads. */
export async function downloadImage(button: Locator): Promise<string> {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  return download.path();
}

export function saveCard(page: Page): Promise<string> {
  return downloadImage(getButton(page, 'Save'));
}
