import type { CardContent, CardFormat, CardLayout, CardScene } from '@/src/types/card';
import type { Rect, Size } from '@/src/types/geometry';

import { normalizeCaption } from './caption';
import { getAspectRatio } from './cardCrop';

export const CARD_SHORT_EDGE = 360;
export const CARD_MARGIN = 16;

const STORY_HEIGHT = 640;
/** 14 % of the height, at the top and at the bottom. */
const STORY_CONTROLS_HEIGHT = 90;

/** Returns the areas that the controls of a story cover, in card points. */
export function getStoryAreas(format: CardFormat): Rect[] {
  if (format !== '9:16') return [];
  const area = { x: 0, width: CARD_SHORT_EDGE, height: STORY_CONTROLS_HEIGHT };
  return [
    { ...area, y: 0 },
    { ...area, y: STORY_HEIGHT - STORY_CONTROLS_HEIGHT },
  ];
}

/** Returns the content area with its margins, which is the card without the story areas. */
export function getBleedArea({ size, contentArea }: CardScene): Rect {
  const y = contentArea.y === CARD_MARGIN ? 0 : contentArea.y;
  return { x: 0, y, width: size.width, height: size.height - 2 * y };
}

export function createCardScene(
  { format, caption }: Pick<CardLayout, 'format' | 'caption'>,
  content: CardContent,
  photoSize: Size,
): CardScene {
  const aspectRatio = getAspectRatio(photoSize, format);
  const width = CARD_SHORT_EDGE * Math.max(1, aspectRatio);
  const height = CARD_SHORT_EDGE / Math.min(1, aspectRatio);
  const marginY = format === '9:16' ? STORY_CONTROLS_HEIGHT : CARD_MARGIN;
  return {
    size: { width, height },
    contentArea: {
      x: CARD_MARGIN,
      y: marginY,
      width: width - 2 * CARD_MARGIN,
      height: height - 2 * marginY,
    },
    content,
    caption: normalizeCaption(caption),
  };
}
