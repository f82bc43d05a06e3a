import { useState } from 'react';

import { useServices } from '@/src/contexts/servicesContext';
import { useSettings } from '@/src/contexts/settingsContext';
import { createCardContent } from '@/src/features/card/cardContent';
import { getVisibleBlocks } from '@/src/features/card/cardMetrics';
import { createCardScene } from '@/src/features/card/cardScene';
import { applyEdit } from '@/src/features/editor/applyEdit';
import { findBlocks } from '@/src/features/editor/blockEdits';
import {
  commitState,
  createHistory,
  previewState,
  redoStep,
  undoStep,
} from '@/src/features/editor/history';
import { createOpeningState } from '@/src/features/editor/openCard';
import type { RunAnalysis } from '@/src/types/analysis';
import type { ResolvedPhoto } from '@/src/types/card';
import type { CardEdit, CardEditorParams } from '@/src/types/editor';

export type CardEditorSource = {
  params: CardEditorParams;
  photo: ResolvedPhoto;
  analysis: RunAnalysis;
};

export type CardEditorModel = ReturnType<typeof useCardEditor>;

/** The card, its undo history and the selection. `source` is read once, when the editor opens. */
export function useCardEditor({ params, photo, analysis }: CardEditorSource) {
  const { createId } = useServices().card;
  const { defaultStyle, hideRouteEndsOnCards } = useSettings().settings;
  const [content] = useState(() =>
    createCardContent(analysis, { hideRouteEnds: hideRouteEndsOnCards }),
  );
  const [history, setHistory] = useState(() =>
    createHistory(createOpeningState({ params, photo, content, defaultStyle, createId })),
  );
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  const state = history.present;
  const scene = createCardScene(state.layout, content, state.photo);
  const visibleBlocks = getVisibleBlocks(state.layout.blocks, scene);
  const selectedBlocks = findBlocks(visibleBlocks, selectedIds);

  return {
    state,
    card: { ...state, content },
    scene,
    visibleBlocks,
    /** In the order of selection. A hidden block is never selected. */
    selectedBlocks,
    selectedIds: selectedBlocks.map(({ id }) => id),
    selectBlocks: setSelectedIds,
    toggleSelection: (blockId: string) =>
      setSelectedIds((ids) =>
        ids.includes(blockId) ? ids.filter((id) => id !== blockId) : [...ids, blockId],
      ),
    /** Applies `edit` and ends the undo step. */
    commitEdit: (edit: CardEdit) =>
      setHistory((current) => commitState(current, applyEdit(current.present, edit, content))),
    /** Applies `edit` within the undo step that the next `commitEdit` ends. */
    previewEdit: (edit: CardEdit) =>
      setHistory((current) => previewState(current, applyEdit(current.present, edit, content))),
    endPreview: () => setHistory((current) => commitState(current, current.present)),
    isPreviewing: history.isStepOpen,
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    undo: () => setHistory(undoStep),
    redo: () => setHistory(redoStep),
  };
}
