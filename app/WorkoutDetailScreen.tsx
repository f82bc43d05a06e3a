import { Screen } from '@/src/components/layout/Screen';
import { ScreenHeader } from '@/src/components/layout/ScreenHeader';

export function WorkoutDetailScreen() {
  return (
    <Screen>
      <ScreenHeader title="WorkoutDetail" />
    </Screen>
  );
}
