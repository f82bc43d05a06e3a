import { sum } from 'd3-array';

import fontWidths from './fontWidths.json';

type CardFont = keyof typeof fontWidths;

/** Lengths are in card points. */
export type CardTextStyle = { font: CardFont; fontSize: number; letterSpacing?: number };

/** In em, from the font files. `lineHeight` is the font's own, which no platform adjusts. */
export const FONT_METRICS = {
  heading: { ascent: 0.9, lineHeight: 1.2, capHeight: 0.7 },
  bodyStrong: { ascent: 0.969, lineHeight: 1.21, capHeight: 0.728 },
} satisfies Record<CardFont, object>;

/** A flag, or a code point with its combining marks, skin tones, tags and joined code points. */
const GRAPHEME_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D.)*/gu;
const EMOJI_PATTERN = /[\p{Extended_Pictographic}\u{1F1E6}-\u{1F1FF}\u20E3]/u;
const HEBREW_OR_ARABIC_PATTERN = /[\u0590-\u06FF]/;

/** Upper estimates, in em, for the characters that the system's fallback fonts draw. */
const FALLBACK_WIDTHS = { emoji: 1.4, hebrewOrArabic: 0.7, other: 1.05, combiningMark: 0.3 };

function indexWidths(charactersByWidth: Record<string, string>): Map<string, number> {
  return new Map(
    Object.entries(charactersByWidth).flatMap(([width, characters]) =>
      Array.from(characters, (character) => [character, Number(width) / 100] as const),
    ),
  );
}

const ADVANCE_WIDTHS = {
  heading: indexWidths(fontWidths.heading),
  bodyStrong: indexWidths(fontWidths.bodyStrong),
};

export function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME_PATTERN) ?? [];
}

export function isEmoji(grapheme: string): boolean {
  return EMOJI_PATTERN.test(grapheme);
}

export function hasGlyph(font: CardFont, grapheme: string): boolean {
  return ADVANCE_WIDTHS[font].has(grapheme);
}

function estimateFallbackWidth(grapheme: string): number {
  if (isEmoji(grapheme)) return FALLBACK_WIDTHS.emoji;
  if (HEBREW_OR_ARABIC_PATTERN.test(grapheme)) return FALLBACK_WIDTHS.hebrewOrArabic;
  return FALLBACK_WIDTHS.other + FALLBACK_WIDTHS.combiningMark * (Array.from(grapheme).length - 1);
}

/** Returns the width of one line, without kerning. */
export function measureText(text: string, style: CardTextStyle): number {
  const { font, fontSize, letterSpacing = 0 } = style;
  return sum(splitGraphemes(text), (grapheme) => {
    const advanceWidth = ADVANCE_WIDTHS[font].get(grapheme) ?? estimateFallbackWidth(grapheme);
    return advanceWidth * fontSize + letterSpacing;
  });
}

export function getCapHeight({ font, fontSize }: CardTextStyle): number {
  return FONT_METRICS[font].capHeight * fontSize;
}
