import { Keyboard } from 'react-native';

import { useCardExport, type ExportAction, type ExportKind } from '@/src/hooks/useCardExport';
import type { Card } from '@/src/types/card';

/** `onSaved` is called when the card, not a sticker, has been saved. */
export function useEditorExport(card: Card, onSaved: () => void) {
  const { exportCard, isExporting, exportView } = useCardExport();

  const exportImage = async (kind: ExportKind, action: ExportAction) => {
    Keyboard.dismiss();
    const isExported = await exportCard(card, kind, action);
    // The share sheet does not report whether it was cancelled, so only Save counts as saved.
    if (isExported && kind === 'photo' && action === 'save') onSaved();
  };

  return { exportImage, isExporting, exportView };
}
