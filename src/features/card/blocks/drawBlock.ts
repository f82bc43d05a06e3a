import { METRIC_NAMES } from '@/src/features/card/cardMetrics';
import type { BlockVariant, CardBlock, CardContent, CardMetric, CardScene } from '@/src/types/card';

import { drawTag, type BlockDrawing, type BlockOptions } from './blockDrawing';
import { drawCaption } from './drawCaption';
import { drawElevationProfile, drawRoute, drawSplits } from './drawGraphics';
import { drawQuantity } from './drawQuantity';

type BlockAppearance = Pick<CardBlock, 'metric' | 'align' | 'variant' | 'minWidth' | 'isPanel'>;

const EMPTY_DRAWING: BlockDrawing = {
  size: { width: 0, height: 0 },
  hasBox: false,
  lines: [],
  shapes: [],
};

/** Content is immutable, and every edit and template preview measures each block many times. */
const drawingCache = new WeakMap<CardContent, Map<string, BlockDrawing>>();

function createDrawing(
  metric: CardMetric,
  variant: BlockVariant,
  options: BlockOptions,
  { content, caption }: CardScene,
): BlockDrawing | undefined {
  switch (metric) {
    case 'route':
      return content.route && drawRoute(content.route, variant);
    case 'date':
      return drawTag(content.date, options);
    case 'splits':
      return content.splits && drawSplits(content.splits, METRIC_NAMES.splits, options);
    case 'elevationProfile':
      return content.elevationProfile && drawElevationProfile(content.elevationProfile, options);
    case 'caption':
      return caption ? drawCaption(caption, variant, options) : undefined;
    default:
      return (
        content[metric] && drawQuantity(METRIC_NAMES[metric], content[metric], variant, options)
      );
  }
}

/** Returns a drawing of size zero when the block's metric has no value. */
export function drawBlock(block: BlockAppearance, scene: CardScene): BlockDrawing {
  const { metric, align, variant = 'standard', isPanel = false } = block;
  // A width that was set on a wider card must let the block fit this one at half scale.
  const minWidth = Math.min(block.minWidth ?? 0, 2 * scene.size.width);
  const caption = metric === 'caption' ? scene.caption : '';
  const key = [metric, variant, align, isPanel, minWidth, caption].join();

  const drawings = drawingCache.get(scene.content) ?? new Map<string, BlockDrawing>();
  const drawing =
    drawings.get(key) ??
    createDrawing(metric, variant, { align, isPanel, minWidth }, scene) ??
    EMPTY_DRAWING;
  drawingCache.set(scene.content, drawings.set(key, drawing));
  return drawing;
}
