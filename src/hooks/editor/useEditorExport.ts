import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useCardExport, type ExportAction, type ExportKind } from '@/src/hooks/useCardExport';
import { useExclusiveTask } from '@/src/hooks/useExclusiveTask';
import type { Card } from '@/src/types/card';

/** `onSaved` is called when the card, not a sticker, has been saved. */
export function useEditorExport(card: Card, onSaved: () => void) {
  const { exportCard, isExporting, exportView } = useCardExport();
  const runExclusively = useExclusiveTask();
  const [lastAction, setLastAction] = useState<ExportAction | null>(null);

  const exportImage = (kind: ExportKind, action: ExportAction) =>
    runExclusively(async () => {
      Keyboard.dismiss();
      setLastAction(action);
      const isExported = await exportCard(card, kind, action);
      // The share sheet does not report whether it was cancelled, so only Save counts as saved.
      if (isExported && kind === 'photo' && action === 'save') onSaved();
    });

  return { exportImage, isExporting, isSaving: isExporting && lastAction === 'save', exportView };
}
