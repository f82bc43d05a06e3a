import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { findClippedText } from './clippedText';

/** The rules that also hold on a phone. The others concern HTML documents. */
const AXE_RULES = [
  'color-contrast',
  'button-name',
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'label',
  'role-img-alt',
];

export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).withRules(AXE_RULES).analyze();
  return [
    ...violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
    ...(await findClippedText(page)),
  ];
}
