import type { Page } from '@playwright/test';

/** Runs in the page, so it cannot use anything else from this module. */
function describeClippedText(elements: HTMLElement[]): string[] {
  const TOLERANCE_PX = 1;
  /** The glyph boxes of the display font are taller than its line height. */
  const GLYPH_OVERHANG_PX = 4;
  /** A longer word, such as a URL, may be broken. */
  const WORD_PATTERN = /(?<!\S)[\p{L}\p{N}:.,]{2,20}(?!\S)/gu;
  const AXES = [
    { overflow: 'overflowX', start: 'left', end: 'right', translation: 'm41' },
    { overflow: 'overflowY', start: 'top', end: 'bottom', translation: 'm42' },
  ] as const;

  const isTruncated = (element: HTMLElement) =>
    getComputedStyle(element).overflowX !== 'visible' &&
    (element.scrollWidth > element.clientWidth + TOLERANCE_PX ||
      element.scrollHeight > element.clientHeight + GLYPH_OVERHANG_PX);

  /** Text is inside its parent, its control and every clipping ancestor up to a scroll view. */
  function isOutsideContainer(element: HTMLElement, axis: (typeof AXES)[number]): boolean {
    const bounds = element.getBoundingClientRect();
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const style = getComputedStyle(ancestor);
      if (['auto', 'scroll'].includes(style[axis.overflow])) return false;
      const ancestorBounds = ancestor.getBoundingClientRect();
      const isContainer =
        ancestor === element.parentElement ||
        ancestor.role === 'button' ||
        style[axis.overflow] === 'hidden';
      const isOutside =
        bounds[axis.start] < ancestorBounds[axis.start] - TOLERANCE_PX ||
        bounds[axis.end] > ancestorBounds[axis.end] + TOLERANCE_PX;
      if (isContainer && isOutside && style.display !== 'contents') return true;
      // A swiped row is moved off the screen on purpose.
      if (new DOMMatrix(style.transform)[axis.translation] !== 0) return false;
    }
    return false;
  }

  const hasBrokenWord = (element: HTMLElement) =>
    [...element.childNodes]
      .filter((node) => node instanceof Text)
      .some((node) =>
        [...node.data.matchAll(WORD_PATTERN)].some(({ 0: word, index }) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
        }),
      );

  function findDefect(element: HTMLElement): string | null {
    if (isTruncated(element)) return 'truncated-text';
    if (AXES.some((axis) => isOutsideContainer(element, axis))) return 'clipped-text';
    return hasBrokenWord(element) ? 'broken-word' : null;
  }

  return elements
    .filter((element) => !element.closest('[aria-hidden="true"], [data-testid^="card-block-"]'))
    .flatMap((element) => {
      const defect = findDefect(element);
      return defect ? `${defect}: ${element.textContent}` : [];
    });
}

/** Lists each `Text` that is truncated, leaves its container or wraps inside a word. */
export function findClippedText(page: Page): Promise<string[]> {
  return page.locator('[dir="auto"]:not(input, textarea):visible').evaluateAll(describeClippedText);
}
