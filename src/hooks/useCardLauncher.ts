import { useNavigation } from '@react-navigation/native';

import type { DialogOptions } from '@/src/components/ui/DialogSheet';
import { useDialog } from '@/src/contexts/dialogContext';
import { useServices } from '@/src/contexts/servicesContext';
import { readDraft } from '@/src/features/drafts/draftStore';
import type { CardDraft } from '@/src/types/editor';
import type { RootNavigation } from '@/src/types/navigation';

import { usePhotoPicker } from './editor/usePhotoPicker';
import { useExclusiveTask } from './useExclusiveTask';

const DRAFT_DIALOG: DialogOptions<'continue' | 'newPhoto' | 'startOver'> = {
  title: 'Continue your draft?',
  message: 'You have a card for this run. A new photo keeps its layout; starting over does not.',
  actions: [
    { value: 'continue', label: 'Continue draft', variant: 'primary' },
    { value: 'newPhoto', label: 'Pick a new photo' },
    { value: 'startOver', label: 'Start over' },
  ],
};

const UNREADABLE_DRAFT_MESSAGES = {
  damaged: 'Your draft for this run could not be read. A new card will replace it.',
  newer:
    'Your draft for this run comes from a newer Runprint. Update the app to continue it. You can still make and save a new card, but it will not be kept as a draft.',
};

/** Returns the function that leads from a run to its editor: draft offer, picker, editor. */
export function useCardLauncher(): (workoutId: string) => void {
  const navigation = useNavigation<RootNavigation>();
  const { storage } = useServices();
  const showDialog = useDialog();
  const pickPhoto = usePhotoPicker();
  const runExclusively = useExclusiveTask();

  const openWithNewPhoto = async (
    workoutId: string,
    draft: CardDraft | null,
    keepsDraft = false,
  ) => {
    const pickedPhoto = await pickPhoto({ workoutId, keepsDraft });
    if (pickedPhoto)
      navigation.navigate('CardEditor', { workoutId, draft, keepsDraft, pickedPhoto });
  };

  const offerDraft = async (draft: CardDraft) => {
    const { workoutId } = draft;
    const choice = await showDialog(DRAFT_DIALOG);
    if (choice === 'continue') {
      navigation.navigate('CardEditor', { workoutId, draft, keepsDraft: true, pickedPhoto: null });
    } else if (choice) {
      await openWithNewPhoto(workoutId, draft, choice === 'newPhoto');
    }
  };

  const launchEditor = async (workoutId: string) => {
    // A detail screen opened from an editor shows the same run, so it returns to that editor.
    if (navigation.getState().routes.some(({ name }) => name === 'CardEditor')) {
      if (navigation.isFocused()) navigation.goBack();
      return;
    }

    const record = await readDraft(storage, workoutId).catch(
      () => ({ status: 'damaged' }) as const,
    );
    if (record.status === 'valid') return offerDraft(record.data);
    if (record.status !== 'missing') {
      const choice = await showDialog({
        title: 'Draft cannot be opened',
        message: UNREADABLE_DRAFT_MESSAGES[record.status],
        actions: [{ value: 'newCard', label: 'Make a new card', variant: 'primary' }],
      });
      if (!choice) return;
    }
    return openWithNewPhoto(workoutId, null);
  };

  return (workoutId) => void runExclusively(() => launchEditor(workoutId));
}
