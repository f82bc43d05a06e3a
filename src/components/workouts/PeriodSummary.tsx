import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';
import { Surface } from '@/src/components/ui/Surface';
import { formatPeriodLabel } from '@/src/features/periods/periodLabel';
import type { SwipeStartHandler } from '@/src/hooks/useExclusiveSwipe';
import type { SelectedPeriod } from '@/src/hooks/usePeriodSelection';
import { useToast } from '@/src/hooks/useToast';
import type { RootNavigation } from '@/src/types/navigation';
import type { Workout } from '@/src/types/workout';

import { PeriodStatistics } from './PeriodStatistics';
import { PeriodStatisticsSkeleton } from './PeriodStatisticsSkeleton';
import { PeriodStepper } from './PeriodStepper';
import { SwipeToExport } from './SwipeToExport';

type PeriodSummaryProps = {
  period: SelectedPeriod;
  /** Undefined while loading and after a failed first read. */
  runs: Workout[] | undefined;
  isLoading: boolean;
  onChooseDates: () => void;
  onSwipeStart: SwipeStartHandler;
};

export function PeriodSummary({
  period,
  runs,
  isLoading,
  onChooseDates,
  onSwipeStart,
}: PeriodSummaryProps) {
  const navigation = useNavigation<RootNavigation>();
  const showToast = useToast();
  const { range, today } = period;
  const label = formatPeriodLabel(range);

  const exportPeriod = () => {
    if (!runs?.length) return showToast('There are no runs to export in this period.', 'info');
    const workoutIds = runs.map(({ id }) => id);
    navigation.navigate('ReportPreview', { kind: 'period', ...range, workoutIds });
  };

  return (
    <>
      <SwipeToExport
        contentKey={label}
        actionLabel="PDF of this period"
        isExportDisabled={!runs?.length}
        onExport={exportPeriod}
        onSwipeStart={onSwipeStart}
      >
        {() => (
          <Surface style={[styles.card, !runs && !isLoading && styles.stepperOnly]}>
            <PeriodStepper
              label={label}
              hasNextPeriod={period.hasNextPeriod}
              onShift={period.shiftPeriod}
              onChooseDates={onChooseDates}
            />
            {isLoading && <PeriodStatisticsSkeleton />}
            {runs && (
              <PeriodStatistics runs={runs} range={range} today={today} onExport={exportPeriod} />
            )}
          </Surface>
        )}
      </SwipeToExport>
      {runs && (
        <AppText variant="label" style={styles.hint}>
          {runs.length > 0 ? 'Tap for a card · Swipe left for a PDF' : 'No runs to export as a PDF'}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  stepperOnly: { paddingBottom: spacing.xs },
  hint: { marginTop: spacing.xs },
});
