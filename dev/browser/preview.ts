import type { Locator, Page } from '@playwright/test';

export async function openPreview(page: Page, ...scenarios: string[]): Promise<void> {
  await page.goto(`/?${new URLSearchParams(scenarios.map((name) => ['scenario', name]))}`);
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getRunRow(page: Page, workoutId: string): Locator {
  return page.getByTestId(`run-row-${workoutId}`);
}
