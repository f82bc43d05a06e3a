import { max } from 'd3-array';

import type { BlockVariant } from '@/src/types/card';

import { BLOCK_PADDING, getAlignedX, type BlockDrawing, type BlockOptions } from './blockDrawing';
import {
  getCapHeight,
  hasGlyph,
  isEmoji,
  measureText,
  splitGraphemes,
  type CardTextStyle,
} from './textMetrics';

const MAX_LINE_WIDTH = 240;
const MAX_LINE_COUNT = 3;
const SHRINK_FACTOR = 0.92;
/** Distance between baselines, in em. */
const LINE_PITCH = { heading: 1.05, bodyStrong: 1.3 };

const BODY_STYLE: CardTextStyle = { font: 'bodyStrong', fontSize: 16 };
const TITLE_STYLE: CardTextStyle = { font: 'heading', fontSize: 30, letterSpacing: 0.4 };

/** Breaks at spaces, and between graphemes in a word that is wider than a line. */
function breakLines(text: string, style: CardTextStyle): string[] {
  const fitsLine = (line: string) => measureText(line.trim(), style) <= MAX_LINE_WIDTH;
  const fragments = text
    .split(/(?= )/)
    .flatMap((word) => (fitsLine(word) ? [word] : splitGraphemes(word)));

  const lines = [''];
  for (const fragment of fragments) {
    if (fitsLine(lines[lines.length - 1] + fragment)) lines[lines.length - 1] += fragment;
    else lines.push(fragment);
  }
  return lines.map((line) => line.trim()).filter((line) => line !== '');
}

function fitLines(text: string, style: CardTextStyle): { lines: string[]; style: CardTextStyle } {
  const lines = breakLines(text, style);
  return lines.length <= MAX_LINE_COUNT
    ? { lines, style }
    : fitLines(text, { ...style, fontSize: style.fontSize * SHRINK_FACTOR });
}

/** The 'hero' variant is set in the heading font, provided that this covers the caption's script. */
export function drawCaption(
  caption: string,
  variant: BlockVariant,
  { align, minWidth }: BlockOptions,
): BlockDrawing {
  const graphemes = splitGraphemes(caption);
  const isTitle =
    variant === 'hero' &&
    graphemes.every((grapheme) => hasGlyph('heading', grapheme) || isEmoji(grapheme));
  const { lines, style } = fitLines(caption, isTitle ? TITLE_STYLE : BODY_STYLE);
  const isWidthEstimated = graphemes.some((grapheme) => !hasGlyph(style.font, grapheme));

  const textWidth = max(lines, (line) => measureText(line, style)) ?? 0;
  const width = Math.max(minWidth, textWidth + 2 * BLOCK_PADDING);
  const linePitch = LINE_PITCH[style.font] * style.fontSize;
  // Accents, descenders and emoji extend beyond the capitals.
  const paddingY = BLOCK_PADDING + 2;
  const firstBaseline = paddingY + getCapHeight(style);
  return {
    size: { width, height: firstBaseline + Math.max(0, lines.length - 1) * linePitch + paddingY },
    hasBox: true,
    lines: lines.map((text, index) => ({
      ...style,
      text,
      x: getAlignedX(align, width, BLOCK_PADDING),
      baseline: firstBaseline + index * linePitch,
      align,
      maxWidth: isWidthEstimated ? width - 2 * BLOCK_PADDING : undefined,
    })),
    shapes: [],
  };
}
