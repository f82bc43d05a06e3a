import { useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { spacing } from '@/constants/theme';
import { LabeledMetric } from '@/src/components/ui/LabeledMetric';
import type { RunMetric } from '@/src/features/workouts/runMetrics';
import { clamp } from '@/src/utils/clamp';

import { useSectionWidth } from './useSectionWidth';

const MIN_COLUMN_WIDTH = 100;

/** Up to three equal columns. There are fewer when a metric is too wide, as with large text. */
export function MetricGrid({ metrics }: { metrics: RunMetric[] }) {
  const width = useSectionWidth();
  const [widestMetricWidth, setWidestMetricWidth] = useState(MIN_COLUMN_WIDTH);
  // Four metrics form a square, which leaves none alone in the last row.
  const maxColumnCount = metrics.length === 4 ? 2 : 3;
  const columnCount = clamp(Math.floor(width / widestMetricWidth), 1, maxColumnCount);
  const minWidth = Math.floor(width / columnCount);

  function recordOverflow({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (Math.round(layout.width) <= minWidth) return;
    setWidestMetricWidth((widest) => Math.max(widest, layout.width));
  }

  return (
    <View style={styles.grid}>
      {metrics.map(({ key, label, quantity }) => (
        <View key={key} onLayout={recordOverflow} style={[styles.cell, { minWidth }]}>
          <LabeledMetric label={label} quantity={quantity} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { paddingRight: spacing.sm },
});
