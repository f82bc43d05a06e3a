import { CardEditor } from '@/src/components/editor/CardEditor';
import { EditorSkeleton } from '@/src/components/editor/EditorSkeleton';
import { PhotoUnavailable } from '@/src/components/editor/PhotoUnavailable';
import { Screen } from '@/src/components/layout/Screen';
import { ScreenHeader } from '@/src/components/layout/ScreenHeader';
import { RunLoadError } from '@/src/components/ui/RunLoadError';
import { useCardPhoto } from '@/src/hooks/editor/useCardPhoto';
import { useOpeningAnalysis } from '@/src/hooks/editor/useOpeningAnalysis';
import type { ScreenProps } from '@/src/types/navigation';

export function CardEditorScreen({ navigation, route }: ScreenProps<'CardEditor'>) {
  const { analysis, error, refetch } = useOpeningAnalysis(route.params.workoutId);
  const { params, query: photo, pickAnother } = useCardPhoto(route.key, route.params);

  if (analysis && photo.data) {
    return (
      <Screen>
        <CardEditor params={params} photo={photo.data} analysis={analysis} />
      </Screen>
    );
  }

  const renderStatus = () => {
    if (error) return <RunLoadError error={error} onRetry={refetch} onBack={navigation.goBack} />;
    if (!photo.isPending && !photo.data) {
      return <PhotoUnavailable error={photo.error} onPickPhoto={pickAnother} />;
    }
    return <EditorSkeleton />;
  };

  return (
    <Screen>
      <ScreenHeader title="Card" />
      {renderStatus()}
    </Screen>
  );
}
