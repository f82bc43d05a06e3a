import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';
import { useSettings } from '@/src/contexts/settingsContext';
import { getRunFacts } from '@/src/features/workouts/runFacts';
import { formatRunType } from '@/src/features/workouts/runMetrics';
import { useDuplicateSourceNames } from '@/src/hooks/queries/duplicateSources';
import type { Workout } from '@/src/types/workout';

import { DetailSection } from './DetailSection';

export function FactsSection({ workout }: { workout: Workout }) {
  const { locale } = useSettings();
  const duplicateSourceNames = useDuplicateSourceNames(workout);
  const facts = getRunFacts(workout, duplicateSourceNames, locale.uses24HourClock);

  return (
    <DetailSection title="Details" summary={formatRunType(workout)}>
      {facts.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}, ${value}`} style={styles.row}>
          <AppText color={colors.textSecondary}>{label}</AppText>
          <AppText style={styles.value}>{value}</AppText>
        </View>
      ))}
    </DetailSection>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  value: { flexShrink: 1 },
});
