import { StyleSheet, Text, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';
import { QuantityText } from '@/src/components/ui/QuantityText';
import { Surface } from '@/src/components/ui/Surface';
import type { RunRowText } from '@/src/features/workouts/runRowText';
import type { Workout } from '@/src/types/workout';

import { RouteThumbnail } from './RouteThumbnail';
import { RunDataIcons } from './RunDataIcons';

type RunRowContentProps = { workout: Workout; text: RunRowText; isVisible: boolean };

export function RunRowContent({ workout, text, isVisible }: RunRowContentProps) {
  return (
    <Surface style={styles.surface}>
      <RouteThumbnail workout={workout} isVisible={isVisible} />
      <View style={styles.details}>
        <View style={styles.captionLine}>
          <AppText variant="caption" color={colors.textSecondary} style={styles.caption}>
            {text.caption}
          </AppText>
          <RunDataIcons workout={workout} />
        </View>
        <View style={styles.metricLine}>
          <QuantityText quantity={text.headline} variant="title" />
          <View style={styles.figures}>
            {text.duration && <AppText variant="figure">{text.duration}</AppText>}
            {text.pace && (
              <AppText variant="figure">
                {text.pace.value} <Text style={styles.paceUnit}>{text.pace.unit}</Text>
              </AppText>
            )}
          </View>
        </View>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  surface: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  details: { flex: 1, gap: 2 },
  captionLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  caption: { flex: 1 },
  metricLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  paceUnit: { color: colors.textSecondary },
  figures: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
});
