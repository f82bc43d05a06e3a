import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { Skeleton } from '@/src/components/ui/Skeleton';

import { ROUTE_ASPECT_RATIO } from './RouteSection';

export function DetailSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading run" style={styles.content}>
      <Skeleton style={styles.route} />
      <Skeleton style={styles.summary} />
      <Skeleton style={styles.table} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, overflow: 'hidden', paddingHorizontal: spacing.screen },
  route: { aspectRatio: ROUTE_ASPECT_RATIO, borderRadius: radius.card },
  summary: { height: 140, borderRadius: radius.card },
  table: { height: 240, borderRadius: radius.card },
});
