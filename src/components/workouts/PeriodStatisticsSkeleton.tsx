import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { Skeleton } from '@/src/components/ui/Skeleton';

export function PeriodStatisticsSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton style={styles.distance} />
      <Skeleton style={styles.bars} />
      <View style={styles.metrics}>
        <Skeleton style={styles.metric} />
        <Skeleton style={styles.metric} />
        <Skeleton style={styles.metric} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  distance: { width: 140, height: 58 },
  bars: { height: 66 },
  metrics: { flexDirection: 'row', justifyContent: 'space-between' },
  metric: { width: 72, height: 47 },
});
