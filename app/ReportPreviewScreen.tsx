import { Screen } from '@/src/components/layout/Screen';
import { ScreenHeader } from '@/src/components/layout/ScreenHeader';

export function ReportPreviewScreen() {
  return (
    <Screen>
      <ScreenHeader title="ReportPreview" />
    </Screen>
  );
}
