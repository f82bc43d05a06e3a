import { Screen } from '@/src/components/layout/Screen';
import { ScreenHeader } from '@/src/components/layout/ScreenHeader';

export function DefaultStyleScreen() {
  return (
    <Screen>
      <ScreenHeader title="DefaultStyle" />
    </Screen>
  );
}
