import type { Page } from '@playwright/test';

import { getButton } from '@/dev/browser/preview';

import { defineScreenshot } from './defineScreenshot';

const waitForRetry = (page: Page) => getButton(page, 'Retry').waitFor();

async function denyAccess(page: Page): Promise<void> {
  await getButton(page, 'Connect health data').tap();
  await waitForRetry(page);
}

defineScreenshot('onboarding-welcome', ['firstLaunch'], (page) =>
  getButton(page, 'Connect health data').waitFor(),
);
defineScreenshot('onboarding-denied-ios', ['denied'], denyAccess);
defineScreenshot('onboarding-denied-android', ['denied', 'android'], denyAccess);
defineScreenshot('onboarding-unavailable', ['unavailable', 'android'], waitForRetry);
defineScreenshot('onboarding-update-required', ['updateRequired'], waitForRetry);
defineScreenshot('onboarding-check-failed', ['accessError'], waitForRetry);

defineScreenshot('launch-slow', ['slowAccess'], (page) =>
  page.getByText(/^Connecting to/).waitFor(),
);
defineScreenshot('launch-recovery', ['storageError'], (page) =>
  getButton(page, 'Restart Runprint').waitFor(),
);
