import { useLayoutEffect } from 'react';

import { CardEditor } from '@/src/components/editor/CardEditor';
import { EditorSkeleton } from '@/src/components/editor/EditorSkeleton';
import { PhotoUnavailable } from '@/src/components/editor/PhotoUnavailable';
import { Screen } from '@/src/components/layout/Screen';
import { ScreenHeader } from '@/src/components/layout/ScreenHeader';
import { RunLoadError } from '@/src/components/ui/RunLoadError';
import { useCardPhoto } from '@/src/hooks/editor/useCardPhoto';
import { useRunAnalysis } from '@/src/hooks/queries/runAnalysis';
import type { ScreenProps } from '@/src/types/navigation';

export function CardEditorScreen({ navigation, route }: ScreenProps<'CardEditor'>) {
  const analysis = useRunAnalysis(route.params.workoutId);
  const { params, query: photo, pickAnother } = useCardPhoto(route.key, route.params);

  // From iOS 26 a swipe anywhere goes back by default, which would take over a drag to the right.
  useLayoutEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  // A failed refetch keeps its data, so a run that is deleted meanwhile does not close the editor.
  if (analysis.data && photo.data) {
    return (
      <Screen>
        <CardEditor params={params} photo={photo.data} analysis={analysis.data} />
      </Screen>
    );
  }

  const renderStatus = () => {
    if (analysis.isLoadingError && !analysis.isFetching) {
      return (
        <RunLoadError
          error={analysis.error}
          onRetry={analysis.refetch}
          onBack={navigation.goBack}
        />
      );
    }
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
