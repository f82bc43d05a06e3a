import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';

export type TableLayout = {
  /** Character count of each column. */
  columnLengths: number[];
  hasBars: boolean;
  maxFontScale: number;
};

type FigureRowProps = {
  cells: string[];
  layout: TableLayout;
  color: string;
  bar?: { fraction: number; color: string };
};

export const CELL_GAP = spacing.md;

const NO_BREAK_SPACE = '\u00A0';

/**
 * Cells are monospaced and padded to their column's length, so columns align at every text size.
 * In a table without bars, the figures wrap below the name when both do not fit on one line.
 */
export function FigureRow({ cells, layout, color, bar }: FigureRowProps) {
  const { columnLengths, hasBars, maxFontScale } = layout;
  const [name, firstFigure, ...otherFigures] = cells.map((cell, index) => (
    <AppText key={index} variant="figure" color={color} maxFontSizeMultiplier={maxFontScale}>
      {index === 0
        ? cell.padEnd(columnLengths[index], NO_BREAK_SPACE)
        : cell.padStart(columnLengths[index], NO_BREAK_SPACE)}
    </AppText>
  ));

  return (
    <View style={[styles.row, !hasBars && styles.wrapping]}>
      <View style={!hasBars && styles.name}>{name}</View>
      <View style={styles.figures}>
        {firstFigure}
        {hasBars && (
          <View style={styles.track}>
            {bar && (
              <View
                style={[
                  styles.bar,
                  { width: `${100 * bar.fraction}%`, backgroundColor: bar.color },
                ]}
              />
            )}
          </View>
        )}
        {otherFigures}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: CELL_GAP, paddingVertical: spacing.xs },
  wrapping: { flexWrap: 'wrap' },
  name: { flexGrow: 1 },
  figures: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: CELL_GAP,
  },
  track: { flex: 1 },
  bar: { height: 10, borderRadius: 3 },
});
