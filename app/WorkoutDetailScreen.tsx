import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf';

import { DetailSkeleton } from '@/src/components/detail/DetailSkeleton';
import { MakeCardButton } from '@/src/components/detail/MakeCardButton';
import { RunSections } from '@/src/components/detail/RunSections';
import { BottomBar } from '@/src/components/layout/BottomBar';
import { Screen } from '@/src/components/layout/Screen';
import { ScreenHeader } from '@/src/components/layout/ScreenHeader';
import { Button } from '@/src/components/ui/Button';
import { RunLoadError } from '@/src/components/ui/RunLoadError';
import { getHealthErrorCode } from '@/src/features/health/healthError';
import { useRunAnalysis } from '@/src/hooks/queries/runAnalysis';
import type { ScreenProps } from '@/src/types/navigation';
import { formatShortDate } from '@/src/utils/formatDates';

export function WorkoutDetailScreen({ navigation, route }: ScreenProps<'WorkoutDetail'>) {
  const { workoutId } = route.params;
  const { data: analysis, error, refetch } = useRunAnalysis(workoutId);

  // A failed refresh keeps the loaded run on screen, unless the run has been deleted.
  if (!analysis || getHealthErrorCode(error) === 'notFound') {
    return (
      <Screen>
        <ScreenHeader title="Run" />
        {error ? (
          <RunLoadError
            error={error}
            onRetry={() => void refetch()}
            onBack={() => navigation.popTo('Workouts')}
          />
        ) : (
          <DetailSkeleton />
        )}
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={formatShortDate(analysis.workout.start)}
        action={<MakeCardButton workoutId={workoutId} />}
      />
      <RunSections analysis={analysis} />
      <BottomBar>
        <Button
          label="Export PDF"
          icon={FilePdfIcon}
          onPress={() => navigation.navigate('ReportPreview', { kind: 'run', workoutId })}
        />
      </BottomBar>
    </Screen>
  );
}
