import { max } from 'd3-array';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';
import type { DistanceBucket } from '@/src/features/periods/distanceBuckets';
import { isInRange } from '@/src/features/periods/periodRange';
import type { Timestamp } from '@/src/types/workout';

type DistanceBarsProps = { buckets: DistanceBucket[]; today: Timestamp };

const CHART_HEIGHT = 48;
const MIN_BAR_HEIGHT = 6;
const LABEL_WIDTH = 48;
const MAX_LABEL_COUNT = 7;

export function DistanceBars({ buckets, today }: DistanceBarsProps) {
  const maxDistanceM = max(buckets, ({ distanceM }) => distanceM) ?? 0;
  const labelStep = Math.ceil(buckets.length / MAX_LABEL_COUNT);
  const getBarStyle = (distanceM: number) => ({
    height: Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * distanceM) / maxDistanceM),
    backgroundColor: colors.accent,
  });

  return (
    <View aria-hidden style={styles.chart}>
      {buckets.map((bucket, index) => (
        <View key={bucket.from} style={styles.column}>
          <View style={styles.track}>
            <View style={[styles.bar, bucket.distanceM > 0 && getBarStyle(bucket.distanceM)]} />
          </View>
          {index % labelStep === 0 && (
            <AppText
              variant="caption"
              color={isInRange(today, bucket) ? colors.text : colors.textSecondary}
              allowFontScaling={false}
              style={styles.label}
            >
              {bucket.label}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: { flex: 1, minWidth: 0, alignItems: 'center', gap: spacing.xs },
  track: { height: CHART_HEIGHT, width: '68%', maxWidth: 32, justifyContent: 'flex-end' },
  bar: { height: 3, borderRadius: 3, backgroundColor: colors.border },
  label: { width: LABEL_WIDTH, fontSize: 11, lineHeight: 14, textAlign: 'center' },
});
