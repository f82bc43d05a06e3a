import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import { LabeledMetric } from '@/src/components/ui/LabeledMetric';
import { QuantityText } from '@/src/components/ui/QuantityText';
import { useSettings } from '@/src/contexts/settingsContext';
import { getDistanceBuckets } from '@/src/features/periods/distanceBuckets';
import type { PeriodRange } from '@/src/features/periods/periodRange';
import { getPeriodTotals } from '@/src/features/periods/periodTotals';
import type { Timestamp, Workout } from '@/src/types/workout';
import {
  formatCount,
  formatDistance,
  formatDuration,
  formatInteger,
  formatPace,
  joinQuantity,
} from '@/src/utils/formatMetrics';

import { DistanceBars } from './DistanceBars';

type PeriodStatisticsProps = {
  runs: Workout[];
  range: PeriodRange;
  today: Timestamp;
  onExport: () => void;
};

const ACCESSIBILITY_ACTIONS = [{ name: 'export', label: 'Export PDF' }];

export function PeriodStatistics({ runs, range, today, onExport }: PeriodStatisticsProps) {
  const { settings, locale } = useSettings();
  const totals = getPeriodTotals(runs);
  const { buckets } = getDistanceBuckets(runs, range, locale.weekStartsOn);
  const distance = formatDistance(totals.distanceM, settings.unit, 1);
  const duration = formatDuration(totals.durationSec);
  const pace = totals.paceSecPerKm === null ? null : formatPace(totals.paceSecPerKm, settings.unit);
  const labelParts = [
    formatCount(totals.runCount, 'run'),
    joinQuantity(distance),
    `time ${duration}`,
    pace && `average pace ${joinQuantity(pace)}`,
  ];

  return (
    <View
      accessible
      testID="period-summary"
      role="summary"
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onExport}
      style={styles.statistics}
    >
      <QuantityText quantity={distance} variant="hero" color={colors.accent} />
      <DistanceBars buckets={buckets} today={today} />
      <View style={styles.metrics}>
        <LabeledMetric
          label="Runs"
          quantity={{ value: formatInteger(totals.runCount), unit: '' }}
        />
        <LabeledMetric label="Time" quantity={{ value: duration, unit: '' }} />
        <LabeledMetric label="Avg pace" quantity={pace ?? { value: '–', unit: '' }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  statistics: { gap: spacing.xs },
  metrics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.md,
    marginTop: spacing.sm,
  },
});
