import { createInitialLayout, restoreLayout } from '@/src/features/card/cardLayout';
import { resizeLayout } from '@/src/features/card/resizeLayout';
import { getDraftLayout } from '@/src/features/drafts/draftRecord';
import type { CardContent, ResolvedPhoto } from '@/src/types/card';
import type { CardServices } from '@/src/types/cardServices';
import type { CardEditorParams, EditorState } from '@/src/types/editor';
import type { BlockStyle } from '@/src/types/settings';

/** Imports the picked photo, or else finds the draft's. Resolves with null when that is gone. */
export async function loadCardPhoto(
  card: CardServices,
  { draft, pickedPhoto }: CardEditorParams,
): Promise<ResolvedPhoto | null> {
  if (pickedPhoto) return card.importPhoto(pickedPhoto);

  const uri = draft && (await card.getPhotoUri(draft.photoUri));
  if (!uri) return null;
  // An import measures the photo of a draft that has no `photoSize`.
  return draft.photoSize
    ? { ...draft.photoSize, fileName: draft.photoUri, uri }
    : card.importPhoto({ uri, width: 0, height: 0 });
}

type OpeningOptions = {
  params: CardEditorParams;
  photo: ResolvedPhoto;
  content: CardContent;
  defaultStyle: BlockStyle;
  createId: () => string;
};

export function createOpeningState({
  params: { draft, keepsDraft, pickedPhoto },
  photo,
  content,
  defaultStyle,
  createId,
}: OpeningOptions): EditorState {
  if (!draft || !keepsDraft) {
    return { photo, layout: createInitialLayout(content, photo, defaultStyle, createId) };
  }

  const draftPhotoSize = draft.photoSize ?? photo;
  const layout = restoreLayout(
    getDraftLayout(draft),
    content,
    draftPhotoSize,
    defaultStyle,
    createId,
  );
  if (!pickedPhoto) return { photo, layout };

  const change = { from: draftPhotoSize, to: photo, format: layout.format };
  return { photo, layout: resizeLayout(layout, content, change) };
}
