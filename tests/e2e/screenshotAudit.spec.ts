import { expect, test } from '@playwright/test';

import { findAccessibilityViolations } from '@/dev/browser/accessibility';

/** The markup that react-native-web renders for a `Text` inside a `View`. */
function buildMarkup({ view = '', text = '' }) {
  return `<div style="display: flex; flex-direction: column; font: 20px/24px sans-serif; ${view}">
    <div dir="auto" style="flex-shrink: 0; overflow-wrap: break-word; ${text}">Average pace</div>
  </div>`;
}

const DEFECT_CASES = [
  ['an ellipsis', 'truncated-text', { text: 'width: 50px; overflow: hidden; white-space: nowrap' }],
  ['a container of fixed height', 'clipped-text', { view: 'height: 12px' }],
  ['text that leaves its row', 'clipped-text', { view: 'width: 50px; flex-direction: row' }],
  ['a column narrower than a word', 'broken-word', { view: 'width: 50px' }],
  ['grey text on white', 'color-contrast', { text: 'color: #AAA' }],
];

for (const [name, expectedRule, styles] of DEFECT_CASES) {
  test(`the audit reports ${name} as ${expectedRule}`, async ({ page }) => {
    await page.setContent(buildMarkup(styles));

    expect(await findAccessibilityViolations(page)).toEqual([
      expect.stringContaining(expectedRule),
    ]);
  });
}

const VALID_CASES = [
  ['text that wraps between words', { view: 'width: 100px' }],
  ['text that can be scrolled into view', { view: 'height: 12px; overflow-y: auto' }],
];

for (const [name, styles] of VALID_CASES) {
  test(`the audit accepts ${name}`, async ({ page }) => {
    await page.setContent(buildMarkup(styles));

    expect(await findAccessibilityViolations(page)).toEqual([]);
  });
}
