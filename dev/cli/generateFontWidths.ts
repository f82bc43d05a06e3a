/** Run `npm run build:font-widths` after a change of the card's fonts. */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { range, rollups, sort } from 'd3-array';
import { create, type Font } from 'fontkit';

const OUTPUT_PATH = path.resolve(__dirname, '../../src/features/card/blocks/fontWidths.json');

/** Latin, Greek, Cyrillic, Vietnamese, punctuation and the minus sign. */
const CODE_POINTS = [
  ...range(0x20, 0x7f),
  ...range(0xa1, 0xad),
  ...range(0xae, 0x180),
  ...range(0x386, 0x3cf),
  ...range(0x400, 0x460),
  ...range(0x1ea0, 0x1efa),
  ...range(0x2010, 0x2027),
  0x2212,
];

/** Maps each advance width, in hundredths of an em and rounded up, to its characters. */
function readWidths(fontModule: string): Record<number, string> {
  const font = create(readFileSync(require.resolve(fontModule))) as Font;
  const entries = rollups(
    CODE_POINTS.filter((codePoint) => font.hasGlyphForCodePoint(codePoint)),
    (codePoints) => String.fromCodePoint(...codePoints),
    (codePoint) =>
      Math.ceil((100 * font.glyphForCodePoint(codePoint).advanceWidth) / font.unitsPerEm),
  );
  return Object.fromEntries(sort(entries, ([width]) => width));
}

const fontWidths = {
  heading: readWidths('@expo-google-fonts/bebas-neue/400Regular/BebasNeue_400Regular.ttf'),
  bodyStrong: readWidths('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(fontWidths, null, 2)}\n`);
