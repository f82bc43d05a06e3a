import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/src/contexts/servicesContext';
import { MAX_DRAFT_COUNT, pruneDrafts, readDraft } from '@/src/features/drafts/draftStore';
import { takePendingPick } from '@/src/features/drafts/pendingPick';
import type { CardEditorParams } from '@/src/types/editor';
import type { RootNavigation } from '@/src/types/navigation';
import type { Services } from '@/src/types/services';

async function recoverInterruptedPick(services: Services): Promise<CardEditorParams | null> {
  const pendingPick = await takePendingPick(services);
  if (!pendingPick) return null;

  const { request, pickedPhoto } = pendingPick;
  const record = await readDraft(services.storage, request.workoutId);
  return { ...request, pickedPhoto, draft: record.status === 'valid' ? record.data : null };
}

/**
 * Prunes drafts and photo copies, and resumes a photo pick that Android interrupted.
 * It belongs on the first screen of the stack: while that has focus, no editor is open.
 */
export function useDraftMaintenance(): void {
  const navigation = useNavigation<RootNavigation>();
  const services = useServices();
  const isFocused = useIsFocused();

  useEffect(() => {
    // What cannot be deleted now is deleted at the next focus.
    if (isFocused)
      pruneDrafts(services.storage, services.card, MAX_DRAFT_COUNT).catch(() => undefined);
  }, [isFocused, services]);

  useEffect(() => {
    // After a failure the list stays on screen, where the photo can be picked again.
    recoverInterruptedPick(services)
      .then((params) => params && navigation.navigate('CardEditor', params))
      .catch(() => undefined);
  }, [navigation, services]);
}
