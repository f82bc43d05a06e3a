import { readFileSync } from 'node:fs';
import { TextDecoder } from 'node:util';

import fc from 'fast-check';

import { ALIGN_FRACTIONS } from '@/src/features/card/blocks/blockDrawing';
import { drawBlock } from '@/src/features/card/blocks/drawBlock';
import fontWidths from '@/src/features/card/blocks/fontWidths.json';
import { FONT_METRICS, measureText, splitGraphemes } from '@/src/features/card/blocks/textMetrics';
import { normalizeCaption } from '@/src/features/card/caption';
import { CARD_METRICS } from '@/src/features/card/cardMetrics';
import {
  buildCard,
  captionArbitrary,
  LONG_CONTENT,
  PROPERTY_OPTIONS,
} from '@/tests/support/buildCard';

// fontkit loads with encodings that Expo's TextDecoder lacks.
global.TextDecoder = TextDecoder;
const { create } = jest.requireActual('fontkit');

const readFont = (name) => create(readFileSync(`node_modules/@expo-google-fonts/${name}.ttf`));

const FONTS = {
  heading: readFont('bebas-neue/400Regular/BebasNeue_400Regular'),
  bodyStrong: readFont('inter/600SemiBold/Inter_600SemiBold'),
};

/** Shapes the line with the font file, kerning included. */
function getShapedWidth({ text, font, fontSize, letterSpacing = 0 }) {
  const advanceWidth = FONTS[font].layout(text).advanceWidth / FONTS[font].unitsPerEm;
  return advanceWidth * fontSize + letterSpacing * text.length;
}

function findOverflowingLines({ size, lines }, getWidth) {
  return lines.filter((line) => {
    const left = line.x - ALIGN_FRACTIONS[line.align] * getWidth(line);
    return left < 0 || left + getWidth(line) > size.width || line.baseline > size.height;
  });
}

function drawCaptionBlock(caption, variant) {
  return drawBlock({ metric: 'caption', align: 'left', variant }, buildCard({ caption }).scene);
}

describe.each(Object.entries(FONTS))('the table of font %s', (font, file) => {
  test('is within 0.01 em above each advance width', () => {
    const mismatches = Array.from(Object.values(fontWidths[font]).join('')).filter((character) => {
      const { advanceWidth } = file.glyphForCodePoint(character.codePointAt(0));
      const excess = measureText(character, { font, fontSize: 1 }) - advanceWidth / file.unitsPerEm;
      return excess < 0 || excess > 0.01;
    });

    expect(mismatches).toEqual([]);
  });

  test('has the vertical metrics of the file', () => {
    const toEm = (units) => expect.closeTo(units / file.unitsPerEm, 2);

    expect(FONT_METRICS[font]).toEqual({
      ascent: toEm(file.ascent),
      lineHeight: toEm(file.ascent - file.descent + file.lineGap),
      capHeight: toEm(file.capHeight),
    });
  });
});

test.each(['standard', 'hero', 'compact', 'row'])(
  'the text of every %s block fits it',
  (variant) => {
    const { scene } = buildCard({ content: LONG_CONTENT, caption: 'Воскресенье, Čeština & WWW' });
    const drawings = ['left', 'center', 'right'].flatMap((align) =>
      CARD_METRICS.map((metric) => drawBlock({ metric, align, variant }, scene)),
    );

    expect(drawings.flatMap((drawing) => findOverflowingLines(drawing, getShapedWidth))).toEqual(
      [],
    );
  },
);

describe('a caption', () => {
  const assertCaptions = (predicate) =>
    fc.assert(
      fc.property(captionArbitrary, fc.constantFrom('standard', 'hero'), (caption, variant) =>
        predicate(drawCaptionBlock(caption, variant), caption),
      ),
      PROPERTY_OPTIONS,
    );

  test('stays inside its block', () => {
    const getWidth = (line) => measureText(line.text, line);

    assertCaptions((drawing) => findOverflowingLines(drawing, getWidth).length === 0);
  });

  test('takes three lines at most', () => {
    assertCaptions(({ lines }) => lines.length <= 3);
  });

  test('loses no character', () => {
    const removeSpaces = (text) => text.replace(/\s/g, '');

    assertCaptions(
      ({ lines }, caption) =>
        removeSpaces(lines.map(({ text }) => text).join('')) ===
        removeSpaces(normalizeCaption(caption)),
    );
  });

  test('breaks between words', () => {
    const { lines } = drawCaptionBlock('Sunday long run with the club and the dog');

    expect(lines.map(({ text }) => text)).toEqual(['Sunday long run with the club', 'and the dog']);
  });

  test('in a script that the heading font lacks is set in the body font', () => {
    expect(drawCaptionBlock('Марафон', 'hero').lines[0].font).toBe('bodyStrong');
  });

  test('drops an emoji that the length limit has cut in half', () => {
    expect(normalizeCaption('Go 🏃'.slice(0, -1))).toBe('Go');
  });
});

test.each(['👨‍👩‍👧‍👦', '🏃🏽‍♀️', '🇩🇪', '1️⃣', 'e\u0301'])('%s is one grapheme', (text) => {
  expect(splitGraphemes(text)).toEqual([text]);
});
