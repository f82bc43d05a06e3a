import * as z from 'zod/mini';

import { cardLayoutSchema } from '@/src/features/card/layoutSchema';
import type { RecordFormat } from '@/src/features/storage/recordStore';
import type { CardLayout } from '@/src/types/card';
import type { CardDraft, EditorState } from '@/src/types/editor';

const pixelCountSchema = z.int().check(z.positive());

export const DRAFT_FORMAT: RecordFormat<CardDraft> = {
  version: 1,
  schema: z.extend(cardLayoutSchema, {
    id: z.string(),
    workoutId: z.string(),
    photoUri: z.string(),
    photoSize: z.optional(z.object({ width: pixelCountSchema, height: pixelCountSchema })),
    updatedAt: z.iso.datetime(),
  }),
};

export function createDraft(
  { id, workoutId }: Pick<CardDraft, 'id' | 'workoutId'>,
  { photo, layout }: EditorState,
): CardDraft {
  return {
    id,
    workoutId,
    photoUri: photo.fileName,
    photoSize: { width: photo.width, height: photo.height },
    updatedAt: new Date().toISOString(),
    ...layout,
  };
}

export function getDraftLayout(draft: CardDraft): CardLayout {
  const { id, workoutId, photoUri, photoSize, updatedAt, ...layout } = draft;
  return layout;
}
