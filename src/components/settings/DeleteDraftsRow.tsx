import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';

import { colors } from '@/constants/theme';
import { PressableScale } from '@/src/components/ui/PressableScale';
import { useDialog } from '@/src/contexts/dialogContext';
import { useDeleteAllDrafts, useDraftCount } from '@/src/hooks/queries/cardDrafts';
import { useToast } from '@/src/hooks/useToast';
import { formatCount } from '@/src/utils/formatMetrics';

import { SettingsRow } from './SettingsRow';

export function DeleteDraftsRow() {
  const { data: draftCount } = useDraftCount();
  const deletion = useDeleteAllDrafts();
  const showDialog = useDialog();
  const showToast = useToast();

  if (draftCount === 0) {
    return (
      <SettingsRow
        icon={TrashIcon}
        iconColor={colors.textSecondary}
        title="No drafts"
        description="Cards that you edit are kept as drafts."
      />
    );
  }

  const confirmDeletion = async () => {
    const choice = await showDialog({
      title: 'Delete all drafts?',
      message: 'This cannot be undone. Your runs, photos and saved cards are not affected.',
      actions: [{ value: 'delete', label: 'Delete all', variant: 'destructive' }],
    });
    if (choice !== 'delete') return;
    deletion.mutate(undefined, {
      onSuccess: () => showToast('Drafts deleted'),
      onError: () => showToast('Some drafts could not be deleted. Try again.', 'error'),
    });
  };

  const description = draftCount ? `${formatCount(draftCount, 'draft')} on this phone.` : undefined;
  return (
    <PressableScale disabled={deletion.isPending} onPress={confirmDeletion}>
      <SettingsRow
        icon={TrashIcon}
        iconColor={colors.danger}
        title="Delete drafts"
        description={description}
      />
    </PressableScale>
  );
}
