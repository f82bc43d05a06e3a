import { screen, waitFor } from '@testing-library/react-native';

import { PhotoError } from '@/src/features/card/photoError';
import { createTestServices } from '@/tests/support/createTestServices';
import {
  flushQueryUpdates,
  getBlockPlacement,
  getStoredDraft,
  openEditedCard,
  openEditor,
  press,
  pressRun,
  queryBlock,
  reopenDraft,
  restartApp,
  waitForEditor,
  waitForList,
} from '@/tests/support/editorDriver';
import { renderApp, returnToForeground } from '@/tests/support/renderApp';

const createPendingPromise = () => new Promise(() => undefined);

describe('photo pick', () => {
  test('a saved card takes three actions: the run, the photo and Save', async () => {
    const { card } = await openEditor();

    await press('Save');

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
    expect(card.saveToLibrary).toHaveBeenCalledTimes(1);
  });

  test('cancelling the picker stays on Workouts', async () => {
    const { card } = await renderApp();
    card.pickPhoto.mockResolvedValue(null);

    await pressRun();

    expect(card.pickPhoto).toHaveBeenCalled();
    expect(screen.getByTestId('run-row-five-km')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  });

  test('repeated taps on rows open one picker', async () => {
    const { card } = await renderApp();
    card.pickPhoto.mockImplementation(createPendingPromise);

    await pressRun();
    await pressRun();
    await pressRun('intervals');

    expect(card.pickPhoto).toHaveBeenCalledTimes(1);
  });

  test('a picker that fails is reported', async () => {
    const { card } = await renderApp();
    card.pickPhoto.mockRejectedValue(new Error('Failed to read the picked image'));

    await pressRun();

    expect(await screen.findByText(/This photo could not be opened/)).toBeOnTheScreen();
  });

  test('an unreadable photo is reported and another can be picked', async () => {
    const { card } = await renderApp();
    card.importPhoto.mockRejectedValueOnce(new PhotoError('unreadable', null));
    await pressRun();
    expect(await screen.findByText(/This photo could not be opened/)).toBeOnTheScreen();

    await press('Pick a photo');

    expect(await screen.findByTestId('card-canvas')).toBeOnTheScreen();
  });

  test('a pick that outlived the app opens the editor of its run', async () => {
    const services = await renderApp();
    services.card.pickPhoto.mockImplementation(createPendingPromise);
    await pressRun('no-heart-rate');
    services.card.getPendingPhoto.mockResolvedValue({
      uri: 'file:///a.jpg',
      width: 900,
      height: 1200,
    });

    await restartApp(services);

    await waitForEditor();
    expect(queryBlock('Distance, 7.24')).toBeOnTheScreen();
  });

  test('a run that cannot be read offers Retry and keeps the picked photo', async () => {
    const { health, card } = await renderApp();
    await screen.findByTestId('run-row-five-km');
    health.state.failure = 'locked';
    await pressRun();
    await screen.findByText('Run could not be loaded');
    health.state.failure = null;

    await press('Retry');

    await waitForEditor();
    expect(card.importPhoto).toHaveBeenCalledTimes(1);
  });
});

describe("the run's values", () => {
  const CACHE_EXPIRY_MS = 120_000;

  afterEach(() => jest.restoreAllMocks());

  test('include a route that became readable after an earlier visit', async () => {
    const services = createTestServices();
    const getRoute = jest.spyOn(services.health, 'getRoute').mockResolvedValue(null);
    await openEditor(services);
    await press('Back');
    await waitForList();
    getRoute.mockRestore();
    services.health.state.latencyMs = 20;
    const readClock = Date.now;
    jest.spyOn(Date, 'now').mockImplementation(() => readClock() + CACHE_EXPIRY_MS);

    await pressRun();

    await waitForEditor();
    expect(queryBlock('Route')).toBeOnTheScreen();
  });

  test('stay on the card while the run is read again', async () => {
    const { health } = await openEditedCard();
    jest.spyOn(health, 'getWorkout').mockImplementation(createPendingPromise);

    await returnToForeground();

    await flushQueryUpdates();
    expect(getBlockPlacement('Distance').top).toBe(0);
  });
});

describe('Back', () => {
  test('an untouched card closes without a question and leaves nothing behind', async () => {
    const { card, storage } = await openEditor();

    await press('Back');

    await waitForList();
    await waitFor(() => expect(card.storedPhotos.size).toBe(0));
    expect(storage.entries.size).toBe(0);
  });

  test('asks nothing after every edit has been undone', async () => {
    const services = await openEditedCard();
    await press('Undo');

    await press('Back');

    await waitForList();
    expect(getStoredDraft(services)).toBeNull();
  });

  test('asks nothing after Save, and the saved card can be continued', async () => {
    const services = await openEditedCard();
    await press('Save');
    await screen.findByText('Saved');

    await press('Back');

    await waitForList();
    expect(getStoredDraft(services)).not.toBeNull();
  });

  test('a card that was saved without an edit leaves no draft', async () => {
    const services = await openEditor();
    await press('Save');
    await screen.findByText('Saved');

    await press('Back');

    await waitForList();
    expect(getStoredDraft(services)).toBeNull();
  });

  test.each(['Save', 'Share'])('does not interrupt %s', async (action) => {
    const { card, system } = await openEditor();
    card.saveToLibrary.mockImplementation(createPendingPromise);
    system.shareFile.mockImplementation(createPendingPromise);
    await press(action);

    await press('Back');

    expect(screen.getByText('Your image is not ready yet.')).toBeOnTheScreen();
    expect(screen.getByTestId('card-canvas')).toBeOnTheScreen();
  });

  test('Cancel returns to the card', async () => {
    await openEditedCard();
    await press('Back');

    await press('Cancel');

    expect(getBlockPlacement('Distance').top).toBe(0);
  });

  test('Keep draft keeps the draft and its photo', async () => {
    const services = await openEditedCard();
    await press('Back');

    await press('Keep draft');

    await waitForList();
    expect([...services.card.storedPhotos]).toEqual([getStoredDraft(services).photoUri]);
  });

  test('Discard deletes a new draft and its photo', async () => {
    const services = await openEditedCard();
    await press('Back');

    await press('Discard changes');

    await waitForList();
    expect(getStoredDraft(services)).toBeNull();
    await waitFor(() => expect(services.card.storedPhotos.size).toBe(0));
  });

  test('Discard restores the draft and the photo that the editor opened with', async () => {
    const services = await openEditedCard();
    const original = getStoredDraft(services);
    await reopenDraft(services, 'Start over');
    await waitForEditor();
    await press('Back');

    await press('Discard changes');

    await waitForList();
    expect(getStoredDraft(services)).toEqual(original);
    await waitFor(() => expect([...services.card.storedPhotos]).toEqual([original.photoUri]));
  });
});
