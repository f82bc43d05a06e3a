import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from '@/src/contexts/servicesContext';
import { createDraft } from '@/src/features/drafts/draftRecord';
import { deleteDraft, writeDraft } from '@/src/features/drafts/draftStore';
import { areStatesEqual } from '@/src/features/editor/history';
import { NewerRecordError } from '@/src/features/storage/recordStore';
import { useToast } from '@/src/hooks/useToast';
import type { CardDraft, CardEditorParams, EditorState } from '@/src/types/editor';

/** The card at opening or at the last Save, and the draft that was stored at that time. */
type Checkpoint = { state: EditorState | null; draft: CardDraft | null };

export type DraftSync = ReturnType<typeof useDraftSync>;

function describeDraftError(error: unknown): string {
  return error instanceof NewerRecordError
    ? 'This run has a draft from a newer Runprint, so these changes cannot be kept as a draft.'
    : 'Your draft could not be stored. Free up some space to keep it.';
}

/** Stores `state` as the run's draft whenever it changes, except while `isPaused`. */
export function useDraftSync(params: CardEditorParams, state: EditorState, isPaused: boolean) {
  const { storage, card } = useServices();
  const showToast = useToast();
  const [identity] = useState(() => ({
    id: params.draft?.id ?? card.createId(),
    workoutId: params.workoutId,
  }));
  const [checkpoint, setCheckpoint] = useState<Checkpoint>({
    // A new photo is already a change to the draft.
    state: params.draft && params.pickedPhoto ? null : state,
    draft: params.draft,
  });
  const syncedState = useRef(checkpoint.state);
  const isFailureReported = useRef(false);

  const hasUnsavedChanges = !areStatesEqual(state, checkpoint.state);
  const getCurrentDraft = () =>
    hasUnsavedChanges ? createDraft(identity, state) : checkpoint.draft;

  /** Resolves with false when the write fails. Only the first of consecutive failures is shown. */
  const storeDraft = (draft: CardDraft | null): Promise<boolean> =>
    (draft ? writeDraft(storage, draft) : deleteDraft(storage, identity.workoutId)).then(
      () => {
        isFailureReported.current = false;
        return true;
      },
      (error: unknown) => {
        if (!isFailureReported.current) showToast(describeDraftError(error), 'error');
        isFailureReported.current = true;
        return false;
      },
    );

  const storeCurrentDraft = useEffectEvent(() => storeDraft(getCurrentDraft()));

  useEffect(() => {
    if (isPaused || state === syncedState.current) return;
    syncedState.current = state;
    void storeCurrentDraft();
  }, [state, isPaused]);

  return {
    hasUnsavedChanges,
    markSaved: () => setCheckpoint({ state, draft: getCurrentDraft() }),
    /** Resolves with false, after showing the cause, when the draft cannot be stored. */
    keepChanges: () => {
      isFailureReported.current = false;
      return storeDraft(getCurrentDraft());
    },
    discardChanges: () => storeDraft(checkpoint.draft),
  };
}
