import { expect, test } from '@playwright/test';

import { getButton, openPreview } from '@/dev/browser/preview';
import { getCenter } from '@/dev/browser/touch';

test('the header stays tappable while a toast shows', async ({ page }) => {
  await openPreview(page, 'storageFull');
  await getButton(page, 'Settings').tap();
  await page.getByText('Miles', { exact: true }).tap();
  await page.getByText(/could not be stored/).waitFor();

  // A locator's tap would wait until the toast has gone.
  const { x, y } = await getCenter(getButton(page, 'Back'));
  await page.touchscreen.tap(x, y);

  await expect(page.getByRole('heading', { name: 'Workouts' })).toBeVisible();
});
