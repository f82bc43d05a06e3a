import { StyleSheet, View } from 'react-native';

import { PAPER_SIZE_PT } from '@/constants/paper';
import { colors, spacing } from '@/constants/theme';
import { Skeleton } from '@/src/components/ui/Skeleton';
import { Surface } from '@/src/components/ui/Surface';

const SPLIT_BAR_WIDTHS = ['78%', '62%', '100%', '84%', '70%', '90%'] as const;

/** A miniature of a report page. */
export function PageSkeleton({ height }: { height: number }) {
  return (
    <Surface aria-hidden style={[styles.page, { height }]}>
      <View style={styles.header}>
        <Skeleton style={[styles.block, styles.title]} />
        <View style={styles.brand} />
      </View>
      <Skeleton style={[styles.block, styles.flexible]} />
      <View style={styles.columns}>
        <View style={styles.splits}>
          {SPLIT_BAR_WIDTHS.map((width) => (
            <Skeleton key={width} style={[styles.block, styles.bar, { width }]} />
          ))}
        </View>
        <View style={styles.charts}>
          <Skeleton style={[styles.block, styles.flexible]} />
          <Skeleton style={[styles.block, styles.flexible]} />
        </View>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  page: { aspectRatio: PAPER_SIZE_PT.width / PAPER_SIZE_PT.height, gap: spacing.md },
  block: { borderRadius: spacing.xs, backgroundColor: colors.border },
  flexible: { flex: 1 },
  header: { height: '6%', flexDirection: 'row', justifyContent: 'space-between' },
  title: { width: '55%' },
  brand: { width: '20%', borderRadius: spacing.xs, backgroundColor: colors.accent },
  columns: { flex: 1.2, flexDirection: 'row', gap: spacing.md },
  splits: { flex: 1, justifyContent: 'space-between' },
  bar: { height: '8%' },
  charts: { flex: 1, gap: spacing.sm },
});
