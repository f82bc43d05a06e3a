import { Screen } from '@/src/components/layout/Screen';
import { ScreenHeader } from '@/src/components/layout/ScreenHeader';
import { ReportDocument } from '@/src/components/report/ReportDocument';
import { ReportError } from '@/src/components/report/ReportError';
import { ReportProgressView } from '@/src/components/report/ReportProgressView';
import { useReport } from '@/src/hooks/queries/report';
import type { ScreenProps } from '@/src/types/navigation';

export function ReportPreviewScreen({ route, navigation }: ScreenProps<'ReportPreview'>) {
  const { query, progress } = useReport(route.params);
  const goBack = () => navigation.goBack();

  return (
    <Screen>
      <ScreenHeader title="Report" />
      {query.isPending && <ReportProgressView progress={progress} onCancel={goBack} />}
      {query.isError && (
        <ReportError error={query.error} onRetry={() => query.refetch()} onBack={goBack} />
      )}
      {query.isSuccess && <ReportDocument {...query.data} />}
    </Screen>
  );
}
