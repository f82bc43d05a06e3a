import { useDialog } from '@/src/contexts/dialogContext';
import { createCustomTemplate } from '@/src/features/card/templates/customTemplate';
import { MAX_SAVED_TEMPLATE_COUNT } from '@/src/features/drafts/templateStore';
import { areStatesEqual } from '@/src/features/editor/history';
import {
  useDeleteTemplate,
  useSavedTemplates,
  useSaveTemplate,
} from '@/src/hooks/queries/cardTemplates';
import { useExclusiveTask } from '@/src/hooks/useExclusiveTask';
import { useToast } from '@/src/hooks/useToast';

import type { CardEditorModel } from './useCardEditor';

export function useSavedTemplateActions({ state, scene }: CardEditorModel) {
  const { data: templates = [] } = useSavedTemplates();
  const saveMutation = useSaveTemplate();
  const deleteMutation = useDeleteTemplate();
  const showDialog = useDialog();
  const showToast = useToast();
  const runExclusively = useExclusiveTask();

  const keepTemplate = async () => {
    const template = createCustomTemplate(state.layout, scene);
    if (templates.some((saved) => areStatesEqual(saved.template, template))) {
      return showToast('You already have this template.', 'info');
    }
    if (templates.length >= MAX_SAVED_TEMPLATE_COUNT) {
      return showToast(
        `You can keep ${MAX_SAVED_TEMPLATE_COUNT} templates. Delete one first.`,
        'info',
      );
    }
    await saveMutation.mutateAsync(template).then(
      () => showToast('Template kept'),
      () =>
        showToast('This template could not be stored. Free up some space and try again.', 'error'),
    );
  };

  const deleteTemplate = async (id: string, name: string) => {
    const choice = await showDialog({
      title: `Delete ${name}?`,
      message: 'Cards made with this template stay as they are.',
      actions: [{ value: 'delete', label: 'Delete template', variant: 'destructive' }],
    });
    if (!choice) return;
    await deleteMutation
      .mutateAsync(id)
      .catch(() => showToast('This template could not be deleted. Try again.', 'error'));
  };

  return {
    templates,
    keepTemplate: () => runExclusively(keepTemplate),
    deleteTemplate: (id: string, name: string) => runExclusively(() => deleteTemplate(id, name)),
  };
}
