import { lazy, Suspense, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { Screen } from '@/src/components/layout/Screen';
import { SegmentedPicker } from '@/src/components/ui/SegmentedPicker';
import { PeriodSummary } from '@/src/components/workouts/PeriodSummary';
import { RefreshErrorNotice } from '@/src/components/workouts/RefreshErrorNotice';
import { RunList } from '@/src/components/workouts/RunList';
import { RunListPlaceholder } from '@/src/components/workouts/RunListPlaceholder';
import { WorkoutsTitleBar } from '@/src/components/workouts/WorkoutsTitleBar';
import { CALENDAR_PERIOD_OPTIONS } from '@/src/features/periods/periodOptions';
import type { PeriodSelection } from '@/src/features/periods/periodSelection';
import { useRuns } from '@/src/hooks/queries/runs';
import { useExclusiveSwipe } from '@/src/hooks/useExclusiveSwipe';
import { usePeriodSelection } from '@/src/hooks/usePeriodSelection';

// The calendar library is evaluated on first use instead of at launch.
const CustomRangeSheet = lazy(async () => ({
  default: (await import('@/src/components/workouts/CustomRangeSheet')).CustomRangeSheet,
}));

const PERIOD_OPTIONS = [...CALENDAR_PERIOD_OPTIONS, { value: 'custom', label: 'Custom' }] as const;

export function WorkoutsScreen() {
  const period = usePeriodSelection();
  const runsQuery = useRuns(period.range);
  const handleSwipeStart = useExclusiveSwipe();
  const [isChoosingDates, setIsChoosingDates] = useState(false);

  const selectKind = (kind: PeriodSelection['kind']) =>
    kind === 'custom' ? setIsChoosingDates(true) : period.setSelection({ kind, anchorDay: null });

  const header = (
    <View style={styles.header}>
      <SegmentedPicker
        options={PERIOD_OPTIONS}
        value={isChoosingDates ? 'custom' : period.selection.kind}
        onChange={selectKind}
      />
      {runsQuery.isRefetchError && (
        <RefreshErrorNotice
          error={runsQuery.error}
          isRetrying={runsQuery.isFetching}
          onRetry={() => runsQuery.refetch()}
        />
      )}
      <PeriodSummary
        period={period}
        runs={runsQuery.data}
        isLoading={runsQuery.isPending}
        onChooseDates={() => setIsChoosingDates(true)}
        onSwipeStart={handleSwipeStart}
      />
    </View>
  );

  return (
    <Screen>
      <WorkoutsTitleBar />
      <RunList
        runs={runsQuery.data ?? []}
        header={header}
        placeholder={<RunListPlaceholder query={runsQuery} period={period} />}
        onRefresh={runsQuery.refetch}
        onSwipeStart={handleSwipeStart}
      />
      {isChoosingDates && (
        <Suspense>
          <CustomRangeSheet period={period} onClose={() => setIsChoosingDates(false)} />
        </Suspense>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
});
