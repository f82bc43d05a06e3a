import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/src/contexts/servicesContext';
import { loadCardPhoto } from '@/src/features/editor/openCard';
import { useExclusiveTask } from '@/src/hooks/useExclusiveTask';
import type { CardEditorParams } from '@/src/types/editor';

import { usePhotoPicker } from './usePhotoPicker';

/** Loads the photo that the editor opens with. `pickAnother` replaces one that did not load. */
export function useCardPhoto(routeKey: string, routeParams: CardEditorParams) {
  const { card } = useServices();
  const pickPhoto = usePhotoPicker();
  const runExclusively = useExclusiveTask();
  const [{ params, attempt }, setSource] = useState({ params: routeParams, attempt: 0 });

  const query = useQuery({
    queryKey: ['cardPhoto', routeKey, attempt],
    queryFn: () => loadCardPhoto(card, params),
    // A second load would import a second copy.
    refetchOnWindowFocus: false,
    gcTime: 0,
  });

  const pickAnother = () =>
    runExclusively(async () => {
      const { workoutId, keepsDraft } = params;
      const pickedPhoto = await pickPhoto({ workoutId, keepsDraft });
      if (pickedPhoto) setSource({ params: { ...params, pickedPhoto }, attempt: attempt + 1 });
    });

  return { params, query, pickAnother };
}
