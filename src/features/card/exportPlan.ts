import type { Card, CardScene } from '@/src/types/card';
import type { Rect, Size } from '@/src/types/geometry';

import { getBlockFrame } from './blockGeometry';
import { getCropRect } from './cardCrop';
import { getVisibleBlocks } from './cardMetrics';
import { CARD_SHORT_EDGE, createCardScene } from './cardScene';
import { expandRect, getBoundingRect } from './rects';

export const JPEG_QUALITY = 0.9;

const MAX_EXPORT_EDGE = 4096;

/** The short edge of an export whose crop has less than one pixel per card point. */
const ENLARGED_SHORT_EDGE = 1080;
const STICKER_LONG_EDGE = 2048;
const STICKER_MARGIN = 8;

export type ExportPlan = {
  scene: CardScene;
  /** The part of the card that the image shows, in card points. */
  viewport: Rect;
  pixelSize: Size;
};

type PhotoExportPlan = ExportPlan & {
  /** In whole pixels of the photo. */
  cropRect: Rect;
  /** The export shows the whole photo at its own size, so the photo needs no crop or resize. */
  isPhotoUnchanged: boolean;
};

export function scaleToPixels({ width, height }: Size, factor: number): Size {
  return {
    width: Math.max(1, Math.round(width * factor)),
    height: Math.max(1, Math.round(height * factor)),
  };
}

export function planPhotoExport({ layout, content, photo }: Card): PhotoExportPlan {
  const scene = createCardScene(layout, content, photo);
  const crop = getCropRect(photo, layout.format, layout.crop);
  const shortEdge = Math.min(crop.width, crop.height);
  const enlargement = shortEdge < CARD_SHORT_EDGE ? ENLARGED_SHORT_EDGE / shortEdge : 1;
  const factor = Math.min(enlargement, MAX_EXPORT_EDGE / Math.max(crop.width, crop.height));
  const cropSize = scaleToPixels(crop, 1);
  return {
    scene,
    viewport: { x: 0, y: 0, ...scene.size },
    pixelSize: scaleToPixels(crop, factor),
    cropRect: {
      x: Math.min(Math.round(crop.x), photo.width - cropSize.width),
      y: Math.min(Math.round(crop.y), photo.height - cropSize.height),
      ...cropSize,
    },
    isPhotoUnchanged:
      factor === 1 && cropSize.width === photo.width && cropSize.height === photo.height,
  };
}

/** A sticker is trimmed to its blocks. Returns null when no block is visible. */
export function planStickerExport({ layout, content, photo }: Card): ExportPlan | null {
  const scene = createCardScene(layout, content, photo);
  const frames = getVisibleBlocks(layout.blocks, scene).map((block) => getBlockFrame(block, scene));
  if (frames.length === 0) return null;

  const viewport = expandRect(getBoundingRect(frames), STICKER_MARGIN);
  const factor = STICKER_LONG_EDGE / Math.max(viewport.width, viewport.height);
  return { scene, viewport, pixelSize: scaleToPixels(viewport, factor) };
}
