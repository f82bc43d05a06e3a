import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { LabeledMetric } from '@/src/components/ui/LabeledMetric';
import type { RunMetric } from '@/src/features/workouts/runMetrics';

import { useSectionWidth } from './useSectionWidth';

const MIN_COLUMN_WIDTH = 100;

/** Equal columns. A metric that is wider than its column, as with large text, pushes the others on. */
export function MetricGrid({ metrics }: { metrics: RunMetric[] }) {
  const width = useSectionWidth();
  // Four metrics form a square, which leaves none alone in the last row.
  const maxColumnCount = metrics.length === 4 ? 2 : 3;
  const columnCount = Math.min(maxColumnCount, Math.floor(width / MIN_COLUMN_WIDTH));
  const minWidth = Math.floor(width / columnCount);

  return (
    <View style={styles.grid}>
      {metrics.map(({ key, label, quantity }) => (
        <LabeledMetric
          key={key}
          label={label}
          quantity={quantity}
          style={[styles.metric, { minWidth }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  metric: { paddingRight: spacing.sm },
});
