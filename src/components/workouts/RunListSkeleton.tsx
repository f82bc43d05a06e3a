import { range } from 'd3-array';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { Skeleton } from '@/src/components/ui/Skeleton';

const ROW_COUNT = 4;

export function RunListSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading runs" style={styles.list}>
      {range(ROW_COUNT).map((index) => (
        <Skeleton key={index} style={styles.row} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { height: 86, borderRadius: radius.card },
});
