import type { Page } from '@playwright/test';

import { getButton } from '@/dev/browser/preview';

import { defineScreenshot } from './defineScreenshot';

const openSettings = (page: Page) => getButton(page, 'Settings').tap();

async function openSettingsPage(page: Page, rowName: string | RegExp): Promise<void> {
  await openSettings(page);
  await getButton(page, rowName).tap();
}

defineScreenshot('settings', [], openSettings);
defineScreenshot('settings-end', [], async (page) => {
  await openSettings(page);
  await page.getByText('Version').scrollIntoViewIfNeeded();
});
defineScreenshot('settings-default-style', [], (page) =>
  openSettingsPage(page, /^Default card style/),
);
defineScreenshot('settings-privacy', [], (page) => openSettingsPage(page, 'Privacy statement'));
defineScreenshot('settings-licences', [], (page) => openSettingsPage(page, 'Licences'));
defineScreenshot('settings-licence-text', [], async (page) => {
  await openSettingsPage(page, 'Licences');
  await getButton(page, /^Inter,/).tap();
});
defineScreenshot('settings-storage-full', ['storageFull'], async (page) => {
  await openSettings(page);
  await page.getByText('Miles', { exact: true }).tap();
  await page.getByText(/could not be stored/).waitFor();
});
