import { max, sum } from 'd3-array';
import { useState, useTransition, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, typography } from '@/constants/theme';
import { Button } from '@/src/components/ui/Button';
import type { Table } from '@/src/features/workouts/runTables';
import { clamp } from '@/src/utils/clamp';
import { formatCount } from '@/src/utils/formatMetrics';

import { DetailSection } from './DetailSection';
import { CELL_GAP, FigureRow, type TableLayout } from './FigureRow';
import { useSectionWidth } from './useSectionWidth';

/** `children` are shown above the table. */
type TableSectionProps = PropsWithChildren<{
  title: string;
  table: Table;
  /** Singular noun for a row, such as "split". */
  rowNoun: string;
}>;

/** A half marathon's splits show in full. A longer table opens collapsed, and mounts few rows. */
const MAX_UNCOLLAPSED_ROW_COUNT = 24;
const COLLAPSED_ROW_COUNT = 12;
/** JetBrains Mono advances by 0.6 em. The rest allows for rounding to pixels. */
const CHARACTER_WIDTH = 0.61 * typography.figure.fontSize;
const MIN_BAR_WIDTH = 32;

/** Text grows with the system size until the cells that share a line fill `width`. */
function getTableLayout({ headers, rows }: Table, width: number): TableLayout {
  const columnLengths = headers.map((header, index) =>
    Math.max(header.length, max(rows, ({ cells }) => cells[index].length) ?? 0),
  );
  const hasBars = rows.some(({ barFraction }) => barFraction !== undefined);
  const lineLengths = hasBars ? columnLengths : columnLengths.slice(1);
  const textWidth = width - CELL_GAP * lineLengths.length - (hasBars ? MIN_BAR_WIDTH : 0);
  const fittingScale = textWidth / (sum(lineLengths) * CHARACTER_WIDTH);
  return { columnLengths, hasBars, maxFontScale: clamp(fittingScale, 1, 2) };
}

export function TableSection({ title, table, rowNoun, children }: TableSectionProps) {
  const layout = getTableLayout(table, useSectionWidth());
  const [isExpanded, setIsExpanded] = useState(false);
  const [isExpanding, startTransition] = useTransition();
  const isCollapsed = !isExpanded && table.rows.length > MAX_UNCOLLAPSED_ROW_COUNT;
  const rows = isCollapsed ? table.rows.slice(0, COLLAPSED_ROW_COUNT) : table.rows;

  return (
    <DetailSection title={title} summary={table.summary}>
      {children}
      <View>
        <View aria-hidden style={styles.header}>
          <FigureRow
            cells={table.headers.map((header) => header.toUpperCase())}
            layout={layout}
            color={colors.textSecondary}
          />
        </View>
        {rows.map(({ cells, description, isHighlighted, barFraction = 0 }, index) => (
          <View key={index} accessible aria-label={description}>
            <FigureRow
              cells={cells}
              layout={layout}
              color={isHighlighted ? colors.accent : colors.text}
              bar={{
                fraction: barFraction,
                color: isHighlighted ? colors.accent : colors.accentMuted,
              }}
            />
          </View>
        ))}
        {isCollapsed && (
          <Button
            isCompact
            variant="secondary"
            label={`Show all ${formatCount(table.rows.length, rowNoun)}`}
            isLoading={isExpanding}
            onPress={() => startTransition(() => setIsExpanded(true))}
            style={styles.expandButton}
          />
        )}
      </View>
    </DetailSection>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.xs, borderBottomWidth: 1, borderBottomColor: colors.border },
  expandButton: { marginTop: spacing.md },
});
