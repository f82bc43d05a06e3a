import { Screen } from '@/src/components/layout/Screen';
import { ScreenHeader } from '@/src/components/layout/ScreenHeader';

export function CardEditorScreen() {
  return (
    <Screen>
      <ScreenHeader title="CardEditor" />
    </Screen>
  );
}
