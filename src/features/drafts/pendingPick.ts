import * as z from 'zod/mini';

import { readRecord, writeRecord, type RecordFormat } from '@/src/features/storage/recordStore';
import type { CardServices, PickedPhoto } from '@/src/types/cardServices';
import type { KeyValueStore } from '@/src/types/services';

/** What the open photo picker is for. Android can destroy the app behind the picker. */
export type PickRequest = { workoutId: string; keepsDraft: boolean };

type PickServices = { storage: KeyValueStore; card: CardServices };

const PENDING_PICK_KEY = 'pendingPick';

const PENDING_PICK_FORMAT: RecordFormat<PickRequest> = {
  version: 1,
  schema: z.object({ workoutId: z.string(), keepsDraft: z.boolean() }),
};

/** Opens the system picker. A storage failure costs only the recovery, so it is ignored. */
export async function pickPhotoFor(
  { storage, card }: PickServices,
  request: PickRequest,
): Promise<PickedPhoto | null> {
  const isRecorded = await writeRecord(
    storage,
    PENDING_PICK_KEY,
    PENDING_PICK_FORMAT,
    request,
  ).then(
    () => true,
    () => false,
  );
  try {
    return await card.pickPhoto();
  } finally {
    if (isRecorded) storage.removeItem(PENDING_PICK_KEY).catch(() => undefined);
  }
}

/** Returns, once, the pick that the destruction of the app interrupted. */
export async function takePendingPick({
  storage,
  card,
}: PickServices): Promise<{ request: PickRequest; pickedPhoto: PickedPhoto } | null> {
  const record = await readRecord(storage, PENDING_PICK_KEY, PENDING_PICK_FORMAT);
  if (record.status !== 'valid') return null;

  await storage.removeItem(PENDING_PICK_KEY);
  const pickedPhoto = await card.getPendingPhoto();
  return pickedPhoto && { request: record.data, pickedPhoto };
}
