import { Dimensions, type TextProps } from 'react-native';

type Fiber = { memoizedProps: TextProps | null; return: Fiber | null };

/** react-native-web keeps the font scaling props out of the DOM, so they are read from React. */
function getMaxFontScale(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
  for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
    const props = fiber.memoizedProps;
    if (props?.allowFontScaling === false) return 1;
    if (props?.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Scales each `Text` and `TextInput` as a phone's text size setting does. */
export function emulateFontScale(fontScale: number): void {
  const scaledElements = new WeakSet<HTMLElement>();
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"]')) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      const scale = Math.min(fontScale, getMaxFontScale(element));
      if (scale === 1) continue;
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }).observe(document.body, { childList: true, subtree: true });
}
