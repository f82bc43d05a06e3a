import type { Page } from '@playwright/test';

import { getCardCanvas, openEditor, pickPhotoFile, pickSamplePhoto } from '@/dev/browser/card';
import { getBlock, openPanel, waitForCardAtRest } from '@/dev/browser/editor';
import { getButton, getRunRow } from '@/dev/browser/preview';
import { getCenter, startTouch } from '@/dev/browser/touch';

import { defineScreenshot } from './defineScreenshot';

const WORKOUT_ID = 'five-km';
const UNREADABLE_PHOTO = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') };

/** SCREENSHOT_PHOTO is the path of a photo to use instead of the sample. */
function defineEditorScreenshot(name: string, reachState: (page: Page) => Promise<unknown>) {
  defineScreenshot(`editor-${name}`, ['fixed'], async (page) => {
    await openEditor(page, WORKOUT_ID, process.env.SCREENSHOT_PHOTO);
    await waitForCardAtRest(page);
    await reachState(page);
  });
}

async function styleDistanceBlock(page: Page) {
  await openPanel(page, 'Style');
  await getBlock(page, 'distance').tap();
}

async function askToLeave(page: Page) {
  await openPanel(page, 'Style');
  await page.getByRole('radio', { name: 'Lime' }).click();
  await getButton(page, 'Back').click();
}

defineEditorScreenshot('opened', (page) => getCardCanvas(page).waitFor());

defineEditorScreenshot('templates', async (page) => {
  await openPanel(page, 'Layout');
  await getButton(page, / template$/)
    .first()
    .click();
});

defineEditorScreenshot('own-template', async (page) => {
  await openPanel(page, 'Layout');
  await getButton(page, 'Keep as my template').click();
  await getButton(page, 'Delete Mine 1').waitFor();
  await getButton(page, 'Keep as my template').scrollIntoViewIfNeeded();
});

defineEditorScreenshot('delete-template', async (page) => {
  await openPanel(page, 'Layout');
  await getButton(page, 'Keep as my template').click();
  await getButton(page, 'Delete Mine 1').click();
});

defineEditorScreenshot('dragging', async (page) => {
  await styleDistanceBlock(page);
  const from = await getCenter(getBlock(page, 'distance'));
  await startTouch(page, [{ from, to: { x: from.x, y: from.y - 90 } }]);
});

defineEditorScreenshot('align', async (page) => {
  await openPanel(page, 'Align');
  await page.getByRole('checkbox', { name: 'Distance' }).click();
  await page.getByRole('checkbox', { name: 'Pace' }).click();
});

defineEditorScreenshot('align-no-selection', (page) => openPanel(page, 'Align'));

defineEditorScreenshot('colour-picker', async (page) => {
  await openPanel(page, 'Style');
  await page.getByRole('radio', { name: 'Amber' }).click();
  await page.getByRole('radio', { name: 'Custom colour' }).click();
});

defineEditorScreenshot('blocks', async (page) => {
  await openPanel(page, 'Blocks');
  await page.getByRole('switch', { name: 'Splits' }).click();
});

defineEditorScreenshot('caption', async (page) => {
  await openPanel(page, 'Blocks');
  await getButton(page, 'Add a caption').click();
  await page
    .getByRole('textbox', { name: 'Caption' })
    .pressSequentially('First parkrun of the year');
});

defineEditorScreenshot('story', async (page) => {
  await openPanel(page, 'Photo');
  await page.getByText('9:16').click();
});

defineEditorScreenshot('framing', async (page) => {
  await openPanel(page, 'Photo');
  await page.getByText('1:1').click();
  await waitForCardAtRest(page);
  const { x, y } = await getCenter(getCardCanvas(page));
  const endTouch = await startTouch(page, [
    { from: { x: x - 40, y }, to: { x: x - 90, y: y + 40 } },
    { from: { x: x + 40, y }, to: { x: x + 90, y: y + 40 } },
  ]);
  await endTouch();
});

defineEditorScreenshot('sticker', async (page) => {
  await openPanel(page, 'Layout');
  await getButton(page, 'Sticker').click();
});

defineEditorScreenshot('leave', askToLeave);

defineEditorScreenshot('draft-offer', async (page) => {
  await askToLeave(page);
  await getButton(page, 'Keep draft').click();
  await getRunRow(page, WORKOUT_ID).click();
});

defineEditorScreenshot('photo-gone', async (page) => {
  await askToLeave(page);
  await getButton(page, 'Keep draft').click();
  await page.evaluate(() => caches.delete('photos'));
  await page.reload();
  await getRunRow(page, WORKOUT_ID).click();
  await getButton(page, 'Continue draft').click();
  await getButton(page, 'Pick a photo').waitFor();
});

defineScreenshot('editor-storage-full', ['fixed', 'storageFull'], async (page) => {
  await openEditor(page, WORKOUT_ID);
  await openPanel(page, 'Style');
  await page.getByRole('radio', { name: 'Lime' }).click();
});

defineScreenshot('editor-unreadable-photo', ['fixed'], async (page) => {
  await getRunRow(page, WORKOUT_ID).click();
  await pickPhotoFile(page, UNREADABLE_PHOTO);
  await getButton(page, 'Pick a photo').waitFor();
});

defineScreenshot('editor-loading', ['fixed', 'slow'], async (page) => {
  await getRunRow(page, WORKOUT_ID).click();
  await pickSamplePhoto(page);
});
