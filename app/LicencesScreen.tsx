import { Screen } from '@/src/components/layout/Screen';
import { ScreenHeader } from '@/src/components/layout/ScreenHeader';

export function LicencesScreen() {
  return (
    <Screen>
      <ScreenHeader title="Licences" />
    </Screen>
  );
}
