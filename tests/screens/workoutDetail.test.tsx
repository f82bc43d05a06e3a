import { act, fireEvent, screen } from '@testing-library/react-native';

import { toFakeRun } from '@/dev/healthFake';
import { createSampleRun } from '@/dev/samples/sampleRun';
import { FIXED_PLANS, ULTRA_PLAN } from '@/dev/samples/sampleSets';
import { createDefaultSettings, saveSettings } from '@/src/features/settings/settingsRecord';
import { buildWorkout } from '@/tests/support/buildWorkout';
import { createTestServices } from '@/tests/support/createTestServices';
import { renderApp, returnToForeground } from '@/tests/support/renderApp';

const createServices = (...plans) =>
  createTestServices({
    runs: plans.map((plan) => createSampleRun({ ...plan, start: new Date() })),
  });

const storeSettings = ({ storage }, changes) =>
  saveSettings(storage, { ...createDefaultSettings('km'), ...changes });

/** react-query delivers the results of immediate reads in a timer. */
const flushQueries = () => act(() => new Promise((resolve) => setTimeout(resolve, 50)));

async function waitForDetail() {
  await screen.findByText('Details');
  await flushQueries();
}

async function findRow(services) {
  await renderApp(services);
  return screen.findByTestId(/^run-row-/);
}

async function openDetail(services = createServices(FIXED_PLANS.fiveKm)) {
  fireEvent(await findRow(services), 'longPress');
  await waitForDetail();
  return services;
}

const getSectionTitles = () =>
  screen
    .getAllByRole('heading')
    .slice(1)
    .map(({ props }) => props.children);

describe('content', () => {
  it('shows every section for a fully recorded interval run', async () => {
    await openDetail(createServices(FIXED_PLANS.intervals));

    expect(getSectionTitles()).toEqual([
      'Intervals',
      'Splits',
      'Pace',
      'Heart rate',
      'Elevation',
      'Fastest efforts',
      'Running dynamics',
      'Details',
    ]);
  });

  it('shows the headline metrics in the chosen unit', async () => {
    const services = createServices(FIXED_PLANS.fiveKm);
    await storeSettings(services, { unit: 'mi' });

    await openDetail(services);

    expect(screen.getByLabelText('Distance, 3.11 mi')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pace, 8:03 /mi')).toBeOnTheScreen();
  });

  it('omits heart rate everywhere for a run without it', async () => {
    await openDetail(createServices(FIXED_PLANS.noHeartRate));

    expect(screen.queryAllByLabelText(/heart rate/i)).toEqual([]);
  });

  it('shows the time and the details of a run with only a duration', async () => {
    const workout = buildWorkout({
      start: new Date(),
      distanceM: null,
      energyKcal: null,
      avgHeartRate: null,
    });
    const samples = { route: [], heartRate: [], pauses: [], distanceSamples: [], stages: [] };

    await openDetail(
      createTestServices({ runs: [toFakeRun({ workout, ...samples, dynamics: null })] }),
    );

    expect(screen.getByLabelText('Time, 25:00')).toBeOnTheScreen();
    expect(getSectionTitles()).toEqual(['Details']);
  });

  it('names the other source of a duplicate', async () => {
    const copy = { ...FIXED_PLANS.fiveKm, id: 'copy', avgHeartRate: null, sourceName: 'Other app' };

    await openDetail(createServices(FIXED_PLANS.fiveKm, copy));

    expect(await screen.findByLabelText('Also recorded by, Other app')).toBeOnTheScreen();
  });

  it('mounts all splits of an ultra only on request', async () => {
    await openDetail(createServices(ULTRA_PLAN));
    expect(screen.getAllByLabelText(/^Kilometre/)).toHaveLength(12);

    fireEvent.press(screen.getByLabelText('Show all 161 splits'));

    expect(await screen.findByLabelText(/^Last 0.93 km/)).toBeOnTheScreen();
  });
});

describe('route', () => {
  it("is drawn on the platform's map when online", async () => {
    await openDetail();

    expect(await screen.findByTestId('platform-map')).toBeOnTheScreen();
  });

  it.each([
    ['offline', ({ system }) => system.isOnline.mockResolvedValue(false)],
    [
      'when the network state is unreadable',
      ({ system }) => system.isOnline.mockRejectedValue(new Error('unreadable')),
    ],
    ['without a Maps key', ({ maps }) => (maps.isAvailable = false)],
    [
      'with map backgrounds off',
      (services) => storeSettings(services, { showMapBackgrounds: false }),
    ],
  ])('is drawn plain and mounts no map %s', async (_condition, configureServices) => {
    const services = createServices(FIXED_PLANS.fiveKm);
    await configureServices(services);

    await openDetail(services);

    expect(await screen.findByTestId('route-overlay')).toBeOnTheScreen();
    expect(services.maps.RouteMap).not.toHaveBeenCalled();
  });
});

describe('states', () => {
  it('shows a skeleton while the run is read', async () => {
    const services = createServices(FIXED_PLANS.fiveKm);
    const row = await findRow(services);
    services.health.state.latencyMs = 200;

    fireEvent(row, 'longPress');

    expect(screen.getByLabelText('Loading run')).toBeOnTheScreen();
    await waitForDetail();
  });

  it('loads the run on Retry once a locked store is unlocked', async () => {
    const services = createServices(FIXED_PLANS.fiveKm);
    const row = await findRow(services);
    services.health.state.failure = 'locked';
    fireEvent(row, 'longPress');
    await screen.findByText(/Your health data is locked/);

    services.health.state.failure = null;
    fireEvent.press(screen.getByLabelText('Retry'));
    await waitForDetail();

    expect(screen.getByText('Splits')).toBeOnTheScreen();
  });

  it('reports a run that is deleted while it is open', async () => {
    const { health } = await openDetail();

    health.state.runs = [];
    await returnToForeground();

    expect(await screen.findByText('Run not found')).toBeOnTheScreen();
  });

  it('keeps the run on screen when a refresh fails', async () => {
    const { health } = await openDetail();

    health.state.failure = 'locked';
    await returnToForeground();
    await flushQueries();

    expect(screen.getByText('Splits')).toBeOnTheScreen();
  });
});

describe('making a card', () => {
  it('opens the photo picker', async () => {
    const { card } = await openDetail();

    fireEvent.press(screen.getByLabelText('Make a card'));

    expect(await screen.findByLabelText('Save')).toBeOnTheScreen();
    await flushQueries();
    expect(card.pickPhoto).toHaveBeenCalledTimes(1);
  });

  it('returns to the editor that opened the screen', async () => {
    const services = createServices(FIXED_PLANS.fiveKm);
    fireEvent.press(await findRow(services));
    fireEvent.press(await screen.findByLabelText('Workout details'));
    await waitForDetail();

    fireEvent.press(await screen.findByLabelText('Make a card'));

    expect(await screen.findByLabelText('Save')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Export PDF', { includeHiddenElements: true })).toBeNull();
    expect(services.card.pickPhoto).toHaveBeenCalledTimes(1);
  });
});

it('opens the report of the run on Export PDF', async () => {
  await openDetail();

  fireEvent.press(screen.getByLabelText('Export PDF'));

  expect(await screen.findByText(/5\.00 km · \d pages?/)).toBeOnTheScreen();
});
