import * as z from 'zod/mini';

import { NewerRecordError, readRecord, writeRecord } from '@/src/features/storage/recordStore';
import { createMemoryStorage } from '@/tests/support/createMemoryStorage';

const FORMAT = { version: 2, schema: z.object({ name: z.string() }) };
const NEWER_RECORD = JSON.stringify({ version: 3, data: { title: 'Run' } });

test('reads back what was written', async () => {
  const storage = createMemoryStorage();

  await writeRecord(storage, 'key', FORMAT, { name: 'Run' });

  expect(await readRecord(storage, 'key', FORMAT)).toEqual({
    status: 'valid',
    data: { name: 'Run' },
  });
});

test('an absent key is missing', async () => {
  expect(await readRecord(createMemoryStorage(), 'key', FORMAT)).toEqual({ status: 'missing' });
});

test.each(['', '{"version":2,"da', 'null', '[]', '{"data":{}}', '{"version":2,"data":{"name":1}}'])(
  'the text %j is a damaged record',
  async (text) => {
    const storage = createMemoryStorage({ key: text });

    expect(await readRecord(storage, 'key', FORMAT)).toEqual({ status: 'damaged' });
  },
);

test('a damaged record can be replaced', async () => {
  const storage = createMemoryStorage({ key: '{' });

  await writeRecord(storage, 'key', FORMAT, { name: 'Run' });

  expect(await readRecord(storage, 'key', FORMAT)).toMatchObject({ status: 'valid' });
});

test('a record with a higher version is newer', async () => {
  const storage = createMemoryStorage({ key: NEWER_RECORD });

  expect(await readRecord(storage, 'key', FORMAT)).toEqual({ status: 'newer' });
});

test('a newer record is never overwritten', async () => {
  const storage = createMemoryStorage({ key: NEWER_RECORD });

  await expect(writeRecord(storage, 'key', FORMAT, { name: 'Run' })).rejects.toThrow(
    NewerRecordError,
  );
  expect(storage.entries.get('key')).toBe(NEWER_RECORD);
});

test('a write to full storage rejects', async () => {
  const storage = createMemoryStorage();
  storage.setItem.mockRejectedValue(new Error('No space left on device'));

  await expect(writeRecord(storage, 'key', FORMAT, { name: 'Run' })).rejects.toThrow('No space');
});
