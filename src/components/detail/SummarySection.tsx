import { PersonSimpleRunIcon } from 'phosphor-react-native/src/icons/PersonSimpleRun';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';
import { IconTile } from '@/src/components/ui/IconTile';
import { QuantityText } from '@/src/components/ui/QuantityText';
import { Surface } from '@/src/components/ui/Surface';
import { formatRunType, getHeadlineMetrics } from '@/src/features/workouts/runMetrics';
import type { RunAnalysis } from '@/src/types/analysis';
import { joinQuantity } from '@/src/utils/formatMetrics';

import { MetricGrid } from './MetricGrid';

/** Without a route above it, the section opens the screen and sets its first metric large. */
export function SummarySection({ analysis: { workout, unit, route } }: { analysis: RunAnalysis }) {
  const metrics = getHeadlineMetrics(workout, unit);
  if (route) {
    return (
      <Surface>
        <MetricGrid metrics={metrics} />
      </Surface>
    );
  }

  const [{ label, quantity }, ...otherMetrics] = metrics;
  return (
    <Surface style={styles.section}>
      <View style={styles.hero}>
        <View accessible aria-label={`${label}, ${joinQuantity(quantity)}`} style={styles.heroText}>
          <AppText variant="label">{formatRunType(workout)}</AppText>
          <QuantityText quantity={quantity} variant="hero" />
        </View>
        <IconTile icon={PersonSimpleRunIcon} />
      </View>
      {otherMetrics.length > 0 ? (
        <MetricGrid metrics={otherMetrics} />
      ) : (
        <AppText variant="caption" color={colors.textSecondary}>
          Only the time was recorded for this run. You can still make a card or a PDF of it.
        </AppText>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  hero: { flexDirection: 'row', gap: spacing.sm },
  heroText: { flex: 1, gap: spacing.xs },
});
