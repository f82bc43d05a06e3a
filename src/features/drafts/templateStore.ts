import { sort } from 'd3-array';
import * as z from 'zod/mini';

import { customTemplateSchema } from '@/src/features/card/layoutSchema';
import { listKeys } from '@/src/features/storage/listKeys';
import { readRecord, writeRecord, type RecordFormat } from '@/src/features/storage/recordStore';
import type { SavedTemplate } from '@/src/types/editor';
import type { KeyValueStore } from '@/src/types/services';

export const MAX_SAVED_TEMPLATE_COUNT = 10;

const KEY_PREFIX = 'template:';

const TEMPLATE_FORMAT: RecordFormat<SavedTemplate> = {
  version: 1,
  schema: z.object({ id: z.string(), createdAt: z.iso.datetime(), template: customTemplateSchema }),
};

/** Returns the valid templates, oldest first. */
export async function listSavedTemplates(storage: KeyValueStore): Promise<SavedTemplate[]> {
  const keys = await listKeys(storage, KEY_PREFIX);
  const records = await Promise.all(keys.map((key) => readRecord(storage, key, TEMPLATE_FORMAT)));
  const templates = records.flatMap((record) => (record.status === 'valid' ? [record.data] : []));
  return sort(templates, ({ createdAt }) => createdAt);
}

export function writeSavedTemplate(storage: KeyValueStore, saved: SavedTemplate): Promise<void> {
  return writeRecord(storage, KEY_PREFIX + saved.id, TEMPLATE_FORMAT, saved);
}

export function deleteSavedTemplate(storage: KeyValueStore, id: string): Promise<void> {
  return storage.removeItem(KEY_PREFIX + id);
}
