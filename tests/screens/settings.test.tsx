import { fireEvent, screen } from '@testing-library/react-native';

import { colors } from '@/constants/theme';
import { SampleCard } from '@/src/components/card/SampleCard';
import { EMPTY_LAYOUT } from '@/src/features/card/cardLayout';
import { createDraft } from '@/src/features/drafts/draftRecord';
import { countDrafts, writeDraft } from '@/src/features/drafts/draftStore';
import {
  createDefaultSettings,
  DEFAULT_BLOCK_STYLE,
  loadSettings,
} from '@/src/features/settings/settingsRecord';
import { createTestServices } from '@/tests/support/createTestServices';
import { advanceTime, buildFakeRun, pressButton, selectSegment } from '@/tests/support/homeScreens';
import { renderApp, returnToForeground } from '@/tests/support/renderApp';

const createServices = () =>
  createTestServices({ runs: [buildFakeRun('run', '2027-01-13T07:00')] });

async function openSettings(services = createServices()) {
  await renderApp(services);
  await pressButton('Settings');
  return services;
}

async function restartApp(services) {
  await advanceTime(100);
  screen.unmount();
  await renderApp(services);
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-13T12:00') }));

describe.each([
  ['Miles', '8:03 /mi'],
  ['Week', '11 – 17 Jan 2027'],
])('choosing %s', (segmentLabel, expectedText) => {
  test('applies to the list at once', async () => {
    await openSettings();

    selectSegment(segmentLabel);
    await pressButton('Back');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('survives a restart', async () => {
    const services = await openSettings();

    selectSegment(segmentLabel);
    await restartApp(services);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

test.each([
  ['Hide start and end on cards', { hideRouteEndsOnCards: false }],
  ['Hide start and end on reports', { hideRouteEndsOnReports: true }],
  ['Map backgrounds', { showMapBackgrounds: false }],
])('the switch "%s" stores %j', async (name, changes) => {
  const { storage } = await openSettings();
  const defaults = createDefaultSettings('km');

  fireEvent.press(screen.getByRole('switch', { name }));
  await advanceTime(100);

  expect(await loadSettings(storage, defaults)).toEqual({ ...defaults, ...changes });
});

describe('a change that cannot be stored', () => {
  test('still applies, with a message, when storage is full', async () => {
    const { storage } = await openSettings();
    storage.setItem.mockRejectedValue(new Error('No space left on device'));

    selectSegment('Miles');

    expect(await screen.findByText(/could not be stored/)).toBeOnTheScreen();
    expect(await screen.findByText('Elevation is shown in feet.')).toBeOnTheScreen();
  });

  test('leaves a newer record intact, with a message', async () => {
    const services = createServices();
    const newerRecord = '{"version":99,"data":{}}';
    services.storage.entries.set('settings', newerRecord);
    await openSettings(services);

    selectSegment('Miles');

    expect(await screen.findByText(/come from a newer Runprint/)).toBeOnTheScreen();
    expect(services.storage.entries.get('settings')).toBe(newerRecord);
  });
});

describe('the default card style', () => {
  async function openStyleScreen() {
    await pressButton(/^Default card style/);
    const layout = { width: 358, height: 500 };
    fireEvent(screen.getByTestId('style-preview'), 'layout', { nativeEvent: { layout } });
  }

  async function chooseRedText() {
    const services = await openSettings();
    await openStyleScreen();
    fireEvent.press(screen.getByLabelText('Red'));
    return services;
  }

  const getPreviewStyle = () => screen.UNSAFE_getByType(SampleCard).props.blockStyle;

  test('is previewed at once', async () => {
    await chooseRedText();

    expect(getPreviewStyle()).toEqual({ ...DEFAULT_BLOCK_STYLE, textColor: colors.heartRate });
  });

  test('survives a restart', async () => {
    await restartApp(await chooseRedText());

    await pressButton('Settings');
    await openStyleScreen();

    expect(getPreviewStyle().textColor).toBe(colors.heartRate);
  });

  test('can be reset', async () => {
    await chooseRedText();

    await pressButton('Reset style');

    expect(getPreviewStyle()).toEqual(DEFAULT_BLOCK_STYLE);
  });
});

describe('permissions', () => {
  test('the photo status is read again on return from the system settings', async () => {
    const { card } = await openSettings();
    await screen.findByText(/Saving is allowed/);

    card.getSavePermission.mockResolvedValue('denied');
    await returnToForeground();

    expect(await screen.findByText(/Saving is not allowed/)).toBeOnTheScreen();
  });

  test('the photo row opens the system settings', async () => {
    const { system } = await openSettings();

    await pressButton(/^Photos/);

    expect(system.openAppSettings).toHaveBeenCalledTimes(1);
  });

  test('the health row shows the status and opens the health settings', async () => {
    const { health } = await openSettings();
    const openHealthSettings = jest.spyOn(health, 'openSettings');

    await pressButton('Apple Health, Connected, read only.');

    expect(openHealthSettings).toHaveBeenCalledTimes(1);
  });
});

describe('deleting drafts', () => {
  async function requestDeletion() {
    const services = createServices();
    const photo = { fileName: 'photo.jpg', width: 3024, height: 4032 };
    const ids = { id: services.card.createId(), workoutId: 'run' };
    await writeDraft(services.storage, createDraft(ids, { photo, layout: EMPTY_LAYOUT }));
    await openSettings(services);
    await screen.findByText('1 draft on this phone.');
    await pressButton(/^Delete drafts/);
    return services;
  }

  test('removes them after confirmation', async () => {
    const { storage } = await requestDeletion();

    await pressButton('Delete all');

    expect(await screen.findByText('No drafts')).toBeOnTheScreen();
    expect(await countDrafts(storage)).toBe(0);
  });

  test('keeps them on Cancel', async () => {
    const { storage } = await requestDeletion();

    await pressButton('Cancel');
    await advanceTime(100);

    expect(await countDrafts(storage)).toBe(1);
  });
});

test('shows the version', async () => {
  await openSettings();

  expect(screen.getByText('1.0.0')).toBeOnTheScreen();
});

test('opens the text of a licence', async () => {
  await openSettings();

  await pressButton('Licences');
  await pressButton('Inter, OFL-1.1');

  expect(await screen.findByText(/The Inter Project Authors/)).toBeOnTheScreen();
});
