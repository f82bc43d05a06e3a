import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import type { DialogOptions } from '@/src/components/ui/DialogSheet';
import { useDialog } from '@/src/contexts/dialogContext';
import { MAX_DRAFT_COUNT } from '@/src/features/drafts/draftStore';
import { useExclusiveTask } from '@/src/hooks/useExclusiveTask';
import { useToast } from '@/src/hooks/useToast';

import type { DraftSync } from './useDraftSync';

const LEAVE_DIALOG: DialogOptions<'keep' | 'discard'> = {
  title: 'Keep your changes?',
  message: `This card has unsaved changes. Keep it as a draft to finish it later. Your ${MAX_DRAFT_COUNT} most recent drafts are kept.`,
  actions: [
    { value: 'keep', label: 'Keep draft', variant: 'primary' },
    { value: 'discard', label: 'Discard changes', variant: 'destructive' },
  ],
};

/** Asks before the Back button, the iOS swipe or the Android back gesture leaves unsaved changes. */
export function useLeaveConfirmation(draftSync: DraftSync, isExporting: boolean): void {
  const navigation = useNavigation();
  const showDialog = useDialog();
  const showToast = useToast();
  const runExclusively = useExclusiveTask();

  usePreventRemove(draftSync.hasUnsavedChanges || isExporting, ({ data }) => {
    // Leaving would unmount the view that is being captured.
    if (isExporting) return showToast('Your image is not ready yet.', 'info');

    void runExclusively(async () => {
      Keyboard.dismiss();
      const choice = await showDialog(LEAVE_DIALOG);
      if (choice === 'discard') await draftSync.discardChanges();
      const canLeave =
        choice === 'discard' || (choice === 'keep' && (await draftSync.keepChanges()));
      if (canLeave) navigation.dispatch(data.action);
    });
  });
}
