import { Screen } from '@/src/components/layout/Screen';
import { ScreenHeader } from '@/src/components/layout/ScreenHeader';

export function PrivacyScreen() {
  return (
    <Screen>
      <ScreenHeader title="Privacy" />
    </Screen>
  );
}
