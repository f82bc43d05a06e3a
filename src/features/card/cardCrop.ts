import type { CardCrop, CardFormat } from '@/src/types/card';
import type { Rect, Size } from '@/src/types/geometry';
import { clamp } from '@/src/utils/clamp';

export const CARD_FORMATS: readonly CardFormat[] = ['original', '9:16', '4:5', '1:1'];

export const DEFAULT_CROP: CardCrop = { x: 0.5, y: 0.5, zoom: 1 };

export const MAX_CROP_ZOOM = 4;

const FIXED_ASPECT_RATIOS = { '9:16': 9 / 16, '4:5': 4 / 5, '1:1': 1 };

/** Width divided by height. */
export function getAspectRatio(photoSize: Size, format: CardFormat): number {
  'worklet';
  return format === 'original' ? photoSize.width / photoSize.height : FIXED_ASPECT_RATIOS[format];
}

/** Returns the part of the photo that the card shows, in the photo's pixels. */
export function getCropRect(photoSize: Size, format: CardFormat, crop: CardCrop): Rect {
  'worklet';
  const aspectRatio = getAspectRatio(photoSize, format);
  const zoom = clamp(crop.zoom, 1, MAX_CROP_ZOOM);
  const width = Math.min(photoSize.width, photoSize.height * aspectRatio) / zoom;
  const height = width / aspectRatio;
  return {
    x: clamp(crop.x * photoSize.width - width / 2, 0, photoSize.width - width),
    y: clamp(crop.y * photoSize.height - height / 2, 0, photoSize.height - height),
    width,
    height,
  };
}

/** Limits the zoom and moves the centre so that the crop stays inside the photo. */
export function clampCrop(photoSize: Size, format: CardFormat, crop: CardCrop): CardCrop {
  'worklet';
  const { x, y, width, height } = getCropRect(photoSize, format, crop);
  return {
    x: (x + width / 2) / photoSize.width,
    y: (y + height / 2) / photoSize.height,
    zoom: clamp(crop.zoom, 1, MAX_CROP_ZOOM),
  };
}
