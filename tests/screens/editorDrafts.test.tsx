import { screen, waitFor } from '@testing-library/react-native';

import baseFieldsRecord from '@/tests/fixtures/draftWithBaseFields.json';
import { createTestServices } from '@/tests/support/createTestServices';
import {
  DRAFT_KEY,
  flushQueryUpdates,
  getBlockPlacement,
  getStoredDraft,
  moveDistanceToTop,
  openEditedCard,
  openEditor,
  press,
  pressRun,
  reopenDraft,
  waitForEditor,
  waitForList,
} from '@/tests/support/editorDriver';
import { renderApp, returnToForeground } from '@/tests/support/renderApp';

const NEWER_RECORD = JSON.stringify({ version: 2, data: { picture: 'newer.jpg' } });

function createServicesWithRecord(text) {
  const services = createTestServices();
  services.storage.entries.set(DRAFT_KEY, text);
  return services;
}

describe('stored drafts', () => {
  test('an edit survives the app being killed', async () => {
    const services = await openEditedCard();

    await reopenDraft(services, 'Continue draft');

    await waitForEditor();
    expect(getBlockPlacement('Distance').top).toBe(0);
  });

  test('a new photo keeps the layout', async () => {
    const services = await openEditedCard();
    const { photoUri } = getStoredDraft(services);

    await reopenDraft(services, 'Pick a new photo');

    await waitForEditor();
    expect(getBlockPlacement('Distance').top).toBe(0);
    expect(getStoredDraft(services).photoUri).not.toBe(photoUri);
  });

  test('starting over uses the default layout', async () => {
    const services = await openEditedCard();

    await reopenDraft(services, 'Start over');

    await waitForEditor();
    expect(getBlockPlacement('Distance').top).toBeGreaterThan(60);
  });

  test('a draft whose photo is gone asks for one and keeps its layout', async () => {
    const services = await openEditedCard();
    services.card.storedPhotos.clear();
    await reopenDraft(services, 'Continue draft');
    expect(await screen.findByText('This draft needs a photo')).toBeOnTheScreen();

    await press('Pick a photo');

    await waitForEditor();
    expect(getBlockPlacement('Distance').top).toBe(0);
  });

  test('a replaced photo stays for undo and is deleted when the editor closes', async () => {
    const services = await openEditor();
    await press('Photo');
    await press('Change photo');
    await returnToForeground();
    await waitFor(() => expect(getStoredDraft(services)).not.toBeNull());
    expect(services.card.storedPhotos.size).toBe(2);

    await press('Back');
    await press('Keep draft');

    await waitFor(() =>
      expect([...services.card.storedPhotos]).toEqual([getStoredDraft(services).photoUri]),
    );
  });

  test('a draft holds layout fields and no value of the run', async () => {
    const { blocks, ...fields } = getStoredDraft(await openEditedCard());

    expect(Object.keys(fields).sort().join(' ')).toBe(
      'caption crop dimming dimmingArea format id photoSize photoUri updatedAt workoutId',
    );
    expect(Object.keys(blocks[0]).sort().join(' ')).toBe(
      'align bgColor bgOpacity id metric scale textColor visible x y',
    );
  });

  test('a draft with only the base fields opens unchanged', async () => {
    const { photoUri, blocks } = baseFieldsRecord.data;
    const services = createServicesWithRecord(JSON.stringify(baseFieldsRecord));
    services.card.storedPhotos.add(photoUri);
    services.card.importPhoto.mockResolvedValue({
      fileName: 'copy.jpg',
      uri: 'file:///copy.jpg',
      width: 3024,
      height: 4032,
    });
    await renderApp(services);
    await pressRun();
    await press('Continue draft');
    await waitForEditor();

    // This edit touches no existing block, and makes the editor store what it has opened.
    await press('Blocks');
    await press('Date');

    expect(getStoredDraft(services)).toMatchObject({ format: 'original', dimming: 0 });
    expect(getStoredDraft(services).blocks.slice(0, blocks.length)).toEqual(blocks);
  });
});

describe('faults', () => {
  test('a damaged draft is reported and replaced by a new card', async () => {
    const services = createServicesWithRecord('{"version":1,"data":');
    await renderApp(services);
    await pressRun();
    await press('Make a new card');
    await waitForEditor();

    await moveDistanceToTop();

    expect(getStoredDraft(services).workoutId).toBe('five-km');
  });

  test('a draft from a newer version survives editing and discarding', async () => {
    const services = createServicesWithRecord(NEWER_RECORD);
    await renderApp(services);
    await pressRun();
    await press('Make a new card');
    await waitForEditor();
    await moveDistanceToTop();
    await press('Back');

    await press('Discard changes');

    await waitForList();
    expect(services.storage.entries.get(DRAFT_KEY)).toBe(NEWER_RECORD);
  });

  test('full storage is reported and the edit stays on screen', async () => {
    const { storage } = await openEditor();
    storage.setItem.mockRejectedValue(new Error('database or disk is full'));

    await moveDistanceToTop();

    expect(await screen.findByText(/Your draft could not be stored/)).toBeOnTheScreen();
    expect(getBlockPlacement('Distance').top).toBe(0);
  });

  test('Keep draft stays in the editor while the draft cannot be stored', async () => {
    const services = createTestServices();
    services.storage.setItem.mockRejectedValue(new Error('database or disk is full'));
    await openEditor(services);
    await moveDistanceToTop();
    await press('Back');

    await press('Keep draft');

    expect(getBlockPlacement('Distance').top).toBe(0);
  });

  test('revoking health access while editing loses no draft', async () => {
    const services = await openEditedCard();
    services.health.state.access = 'denied';
    await returnToForeground();
    await waitFor(() => expect(screen.queryByTestId('card-canvas')).toBeNull());
    services.health.state.access = 'granted';
    await returnToForeground();

    await pressRun();
    await press('Continue draft');

    await waitForEditor();
    expect(getBlockPlacement('Distance').top).toBe(0);
  });

  test('a card whose run is deleted while editing can still be saved', async () => {
    const services = await openEditedCard();
    services.health.state.runs = [];
    await returnToForeground();
    await flushQueryUpdates();

    await press('Save');

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
    expect(getStoredDraft(services)).not.toBeNull();
  });
});
