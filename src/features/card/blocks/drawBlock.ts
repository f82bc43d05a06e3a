import { METRIC_NAMES } from '@/src/features/card/cardMetrics';
import type { CardBlock, CardScene } from '@/src/types/card';

import { drawTag, type BlockDrawing } from './blockDrawing';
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

/** A scene is immutable, and arranging measures each of its blocks many times. */
const drawingCache = new WeakMap<CardScene, Map<string, BlockDrawing>>();

function createDrawing(block: BlockAppearance, scene: CardScene): BlockDrawing | undefined {
  const { metric, align, variant = 'standard', minWidth = 0, isPanel = false } = block;
  const { content, caption } = scene;
  // A width that was set on a wider card must let the block fit this one at half scale.
  const options = { align, isPanel, minWidth: Math.min(minWidth, 2 * scene.size.width) };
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
  const drawings = drawingCache.get(scene) ?? new Map<string, BlockDrawing>();
  const key = [block.metric, block.align, block.variant, block.minWidth, block.isPanel].join();
  const drawing = drawings.get(key) ?? createDrawing(block, scene) ?? EMPTY_DRAWING;
  drawingCache.set(scene, drawings.set(key, drawing));
  return drawing;
}
