import { clampCrop, getCropRect } from '@/src/features/card/cardCrop';
import type { CardCrop, CardLayout } from '@/src/types/card';
import type { Size } from '@/src/types/geometry';

import type { GestureTransform } from './blockGesture';

/** Returns the crop in which the photo has followed the fingers. `cardSize` is in card points. */
export function transformCrop(
  { format, crop }: Pick<CardLayout, 'format' | 'crop'>,
  photoSize: Size,
  cardSize: Size,
  { offset, factor }: GestureTransform,
): CardCrop {
  'worklet';
  const { zoom } = clampCrop(photoSize, format, { ...crop, zoom: crop.zoom * factor });
  const pixelsPerPoint = getCropRect(photoSize, format, { ...crop, zoom }).width / cardSize.width;
  return clampCrop(photoSize, format, {
    x: crop.x - (offset.x * pixelsPerPoint) / photoSize.width,
    y: crop.y - (offset.y * pixelsPerPoint) / photoSize.height,
    zoom,
  });
}
