import { StyleSheet, Text } from 'react-native';

import { fonts } from '@/constants/theme';
import { ALIGN_FRACTIONS, type TextLine } from '@/src/features/card/blocks/blockDrawing';
import { FONT_METRICS, measureText } from '@/src/features/card/blocks/textMetrics';

type CardTextProps = { line: TextLine; color: string; pointSize: number };

/** Android rounds a font size up to whole pixels, so the text's box is wider than the text. */
const BOX_WIDTH_FACTOR = 1.5;

/** Positions one line by its baseline. `pointSize` is layout points per card point. */
export function CardText({ line, color, pointSize }: CardTextProps) {
  const { text, font, align, maxWidth, letterSpacing = 0 } = line;
  const { ascent, lineHeight } = FONT_METRICS[font];
  const fontSize = line.fontSize * pointSize;
  const width = (maxWidth ?? BOX_WIDTH_FACTOR * measureText(text, line)) * pointSize;

  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      adjustsFontSizeToFit={maxWidth !== undefined}
      style={[
        styles.text,
        {
          left: line.x * pointSize - ALIGN_FRACTIONS[align] * width,
          top: line.baseline * pointSize - ascent * fontSize,
          width,
          maxWidth: width,
          // Spare height keeps `adjustsFontSizeToFit` from reacting to a tall fallback font.
          height: 1.5 * lineHeight * fontSize,
          color,
          fontFamily: fonts[font],
          fontSize,
          lineHeight: lineHeight * fontSize,
          letterSpacing: letterSpacing * pointSize,
          textAlign: align,
        },
      ]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { position: 'absolute', includeFontPadding: false, userSelect: 'none' },
});
