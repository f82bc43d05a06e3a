import * as z from 'zod/mini';

import type { KeyValueStore } from '@/src/types/services';

export type RecordFormat<Data> = { version: number; schema: z.ZodMiniType<Data> };

export type StoredRecord<Data> =
  { status: 'valid'; data: Data } | { status: 'missing' | 'damaged' | 'newer' };

export class NewerRecordError extends Error {
  constructor(key: string, supportedVersion: number) {
    super(`Record "${key}" has a format version above ${supportedVersion} and was not replaced`);
    this.name = 'NewerRecordError';
  }
}

const envelopeSchema = z.looseObject({ version: z.int() });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export async function readRecord<Data>(
  storage: KeyValueStore,
  key: string,
  format: RecordFormat<Data>,
): Promise<StoredRecord<Data>> {
  const text = await storage.getItem(key);
  if (text === null) return { status: 'missing' };

  const envelope = envelopeSchema.safeParse(parseJson(text));
  if (!envelope.success) return { status: 'damaged' };
  if (envelope.data.version > format.version) return { status: 'newer' };

  const result = format.schema.safeParse(envelope.data.data);
  return result.success ? { status: 'valid', data: result.data } : { status: 'damaged' };
}

/** Rejects with `NewerRecordError` instead of overwriting a record from a later release. */
export async function writeRecord<Data>(
  storage: KeyValueStore,
  key: string,
  format: RecordFormat<Data>,
  data: Data,
): Promise<void> {
  const { status } = await readRecord(storage, key, format);
  if (status === 'newer') throw new NewerRecordError(key, format.version);
  await storage.setItem(key, JSON.stringify({ version: format.version, data }));
}
