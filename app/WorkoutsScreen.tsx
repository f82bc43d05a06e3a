import { Screen } from '@/src/components/layout/Screen';
import { ScreenHeader } from '@/src/components/layout/ScreenHeader';

export function WorkoutsScreen() {
  return (
    <Screen>
      <ScreenHeader title="Workouts" />
    </Screen>
  );
}
