import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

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

/** Lists text that is truncated by its own box, or cut off at the side of a container. */
function findClippedText(page: Page): Promise<string[]> {
  return page.locator('div[dir="auto"]:visible').evaluateAll((elements) =>
    elements
      .filter((element) => {
        if (element.closest('[aria-hidden="true"], [data-testid^="card-block-"]')) return false;
        const isTruncated =
          getComputedStyle(element).overflowX !== 'visible' &&
          (element.scrollWidth > element.clientWidth + 1 ||
            element.scrollHeight > element.clientHeight + 4);
        const bounds = element.getBoundingClientRect();
        const parentBounds = element.parentElement?.getBoundingClientRect() ?? bounds;
        return isTruncated || bounds.width > parentBounds.width + 1;
      })
      .map((element) => `clipped-text: ${element.textContent}`),
  );
}

export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).withRules(AXE_RULES).analyze();
  return [
    ...violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
    ...(await findClippedText(page)),
  ];
}
