import type { BlockAlign } from '@/src/types/card';
import type { Size } from '@/src/types/geometry';

import { getCapHeight, measureText, type CardTextStyle } from './textMetrics';

/** One line of text. `x` is its left edge, centre or right edge, as `align` says. */
export type TextLine = CardTextStyle & {
  text: string;
  x: number;
  baseline: number;
  align: BlockAlign;
  /** Set when the line's width is an estimate. The renderer shrinks a line that exceeds it. */
  maxWidth?: number;
};

/** An SVG path. It is filled unless it has a `strokeWidth`. */
export type Shape = {
  path: string;
  paint: 'text' | 'background';
  strokeWidth?: number;
  opacity?: number;
};

/** What a block looks like at scale 1, in card points from its top left corner. */
export type BlockDrawing = {
  size: Size;
  /** Whether the block's background colour fills its frame. */
  hasBox: boolean;
  lines: TextLine[];
  shapes: Shape[];
};

export type BlockOptions = { align: BlockAlign; minWidth: number; isPanel: boolean };

export const BLOCK_PADDING = 8;
export const CORNER_RADIUS = 8;

export const LABEL_STYLE: CardTextStyle = { font: 'bodyStrong', fontSize: 8.5, letterSpacing: 1 };

export const ALIGN_FRACTIONS: Record<BlockAlign, number> = { left: 0, center: 0.5, right: 1 };

/** Returns the x of the left edge, centre or right edge of a block's padded interior. */
export function getAlignedX(align: BlockAlign, blockWidth: number, padding: number): number {
  return padding + ALIGN_FRACTIONS[align] * (blockWidth - 2 * padding);
}

/** Draws one line of capitals, centred vertically in its box. */
export function drawTag(text: string, { align, minWidth }: BlockOptions): BlockDrawing {
  const style = { ...LABEL_STYLE, fontSize: 10, letterSpacing: 1.4 };
  const capitals = text.toUpperCase();
  const width = Math.max(minWidth, measureText(capitals, style) + 2 * BLOCK_PADDING);
  const baseline = BLOCK_PADDING + getCapHeight(style);
  const x = getAlignedX(align, width, BLOCK_PADDING);
  return {
    size: { width, height: baseline + BLOCK_PADDING },
    hasBox: true,
    lines: [{ ...style, text: capitals, x, baseline, align }],
    shapes: [],
  };
}
