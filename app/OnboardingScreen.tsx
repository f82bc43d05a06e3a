import { Screen } from '@/src/components/layout/Screen';
import { ScreenHeader } from '@/src/components/layout/ScreenHeader';

export function OnboardingScreen() {
  return (
    <Screen>
      <ScreenHeader title="Onboarding" />
    </Screen>
  );
}
