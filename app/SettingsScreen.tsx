import { Screen } from '@/src/components/layout/Screen';
import { ScreenHeader } from '@/src/components/layout/ScreenHeader';

export function SettingsScreen() {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
    </Screen>
  );
}
