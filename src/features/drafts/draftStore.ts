import { sort } from 'd3-array';
import pLimit from 'p-limit';

import { readRecord, writeRecord, type StoredRecord } from '@/src/features/storage/recordStore';
import { listKeys } from '@/src/features/storage/listKeys';
import type { CardServices } from '@/src/types/cardServices';
import type { CardDraft } from '@/src/types/editor';
import type { KeyValueStore } from '@/src/types/services';

import { DRAFT_FORMAT } from './draftRecord';

type PhotoStore = Pick<CardServices, 'listPhotoFileNames' | 'deletePhoto'>;

export const MAX_DRAFT_COUNT = 30;

const KEY_PREFIX = 'draft:';

/** Operations run in the order of their calls, so an older edit never replaces a newer one. */
const enqueue = pLimit(1);

/** Returns the keys of the valid and damaged drafts, most recently edited first. */
async function listOwnDraftKeys(storage: KeyValueStore): Promise<string[]> {
  const entries = await Promise.all(
    (await listKeys(storage, KEY_PREFIX)).map(async (key) => ({
      key,
      record: await readRecord(storage, key, DRAFT_FORMAT),
    })),
  );
  const getUpdateTime = (record: StoredRecord<CardDraft>) =>
    record.status === 'valid' ? Date.parse(record.data.updatedAt) : 0;
  return sort(
    entries.filter(({ record }) => record.status !== 'newer'),
    ({ record }) => -getUpdateTime(record),
  ).map(({ key }) => key);
}

/** A photo is in use if any record contains its name, so a newer format need not be understood. */
async function deleteUnusedPhotos(storage: KeyValueStore, photos: PhotoStore, fileNames: string[]) {
  const keys = await listKeys(storage, KEY_PREFIX);
  const recordTexts = await Promise.all(keys.map((key) => storage.getItem(key)));
  const unusedNames = fileNames.filter((name) => !recordTexts.some((text) => text?.includes(name)));
  await Promise.all(unusedNames.map((name) => photos.deletePhoto(name)));
}

export function readDraft(storage: KeyValueStore, workoutId: string) {
  return enqueue(() => readRecord(storage, KEY_PREFIX + workoutId, DRAFT_FORMAT));
}

export function writeDraft(storage: KeyValueStore, draft: CardDraft): Promise<void> {
  return enqueue(() => writeRecord(storage, KEY_PREFIX + draft.workoutId, DRAFT_FORMAT, draft));
}

/** Leaves a record from a newer version in place. */
export function deleteDraft(storage: KeyValueStore, workoutId: string): Promise<void> {
  const key = KEY_PREFIX + workoutId;
  return enqueue(async () => {
    const { status } = await readRecord(storage, key, DRAFT_FORMAT);
    if (status !== 'newer') await storage.removeItem(key);
  });
}

export function countDrafts(storage: KeyValueStore): Promise<number> {
  return enqueue(async () => (await listOwnDraftKeys(storage)).length);
}

/**
 * Keeps the `maxCount` most recent drafts and deletes the photos that no record uses.
 * No editor may be open, because its undo history refers to photos that are in no record.
 */
export function pruneDrafts(storage: KeyValueStore, photos: PhotoStore, maxCount: number) {
  return enqueue(async () => {
    // Listed first, so that a photo imported while this runs is not a candidate.
    const fileNames = await photos.listPhotoFileNames();
    const excessKeys = (await listOwnDraftKeys(storage)).slice(maxCount);
    await Promise.all(excessKeys.map((key) => storage.removeItem(key)));
    await deleteUnusedPhotos(storage, photos, fileNames);
  });
}
