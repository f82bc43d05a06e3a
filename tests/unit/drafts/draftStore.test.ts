import {
  countDrafts,
  deleteDraft,
  pruneDrafts,
  readDraft,
  writeDraft,
} from '@/src/features/drafts/draftStore';
import { listSavedTemplates } from '@/src/features/drafts/templateStore';
import baseFieldsRecord from '@/tests/fixtures/draftWithBaseFields.json';
import { createMemoryStorage } from '@/tests/support/createMemoryStorage';
import { createTestCardServices } from '@/tests/support/createTestCardServices';

const NEWER_RECORD = JSON.stringify({ version: 2, data: { layers: [{ image: 'newer.jpg' }] } });

const buildDraft = (workoutId, day = 10) => ({
  ...baseFieldsRecord.data,
  workoutId,
  photoUri: `${workoutId}.jpg`,
  updatedAt: `2027-01-${day}T08:00:00.000Z`,
});

async function createStores({ drafts = [], entries = {}, photoNames = [] }) {
  const storage = createMemoryStorage(entries);
  const photos = createTestCardServices();
  for (const draft of drafts) await writeDraft(storage, draft);
  for (const name of [...drafts.map(({ photoUri }) => photoUri), ...photoNames]) {
    photos.storedPhotos.add(name);
  }
  return { storage, photos };
}

test('a slow write does not replace a later one', async () => {
  const { storage } = await createStores({});
  storage.getItem.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 0, null)),
  );

  await Promise.all([
    writeDraft(storage, buildDraft('a', 10)),
    writeDraft(storage, buildDraft('a', 11)),
  ]);

  expect((await readDraft(storage, 'a')).data.updatedAt).toContain('2027-01-11');
});

test('a damaged draft does not affect another', async () => {
  const { storage } = await createStores({
    drafts: [buildDraft('a')],
    entries: { 'draft:b': '{' },
  });

  expect((await readDraft(storage, 'a')).status).toBe('valid');
});

test('a damaged or newer template is skipped', async () => {
  const storage = createMemoryStorage({ 'template:a': '{', 'template:b': NEWER_RECORD });

  expect(await listSavedTemplates(storage)).toEqual([]);
});

test('deleting a draft leaves a newer record in place', async () => {
  const { storage } = await createStores({ entries: { 'draft:a': NEWER_RECORD } });

  await deleteDraft(storage, 'a');

  expect(storage.entries.get('draft:a')).toBe(NEWER_RECORD);
});

test('the count covers the drafts that can be deleted', async () => {
  const entries = { 'draft:b': '{', 'draft:c': NEWER_RECORD, settings: '{}' };
  const { storage } = await createStores({ drafts: [buildDraft('a')], entries });

  expect(await countDrafts(storage)).toBe(2);
});

describe('pruneDrafts', () => {
  test('keeps the most recently edited drafts and their photos', async () => {
    const drafts = [buildDraft('a', 12), buildDraft('b', 10), buildDraft('c', 11)];
    const { storage, photos } = await createStores({ drafts });

    await pruneDrafts(storage, photos, 2);

    expect([...storage.entries.keys()]).toEqual(['draft:a', 'draft:c']);
    expect([...photos.storedPhotos]).toEqual(['a.jpg', 'c.jpg']);
  });

  test('deletes a photo that no draft uses', async () => {
    const { storage, photos } = await createStores({
      drafts: [buildDraft('a')],
      photoNames: ['orphan.jpg'],
    });

    await pruneDrafts(storage, photos, 30);

    expect([...photos.storedPhotos]).toEqual(['a.jpg']);
  });

  test('keeps a newer record and its photo even when deleting all drafts', async () => {
    const { storage, photos } = await createStores({
      entries: { 'draft:a': NEWER_RECORD },
      photoNames: ['newer.jpg'],
    });

    await pruneDrafts(storage, photos, 0);

    expect(storage.entries.get('draft:a')).toBe(NEWER_RECORD);
    expect([...photos.storedPhotos]).toEqual(['newer.jpg']);
  });

  test('deletes no photo when a record cannot be read', async () => {
    const { storage, photos } = await createStores({ drafts: [buildDraft('a')] });
    storage.getItem.mockRejectedValue(new Error('database is locked'));

    await expect(pruneDrafts(storage, photos, 30)).rejects.toThrow('database is locked');

    expect([...photos.storedPhotos]).toEqual(['a.jpg']);
  });
});
