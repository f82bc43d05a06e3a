import { screen, waitFor } from '@testing-library/react-native';

import { HEALTH_READ_TIMEOUT_MS } from '@/src/features/health/withReadTimeout';
import { createTestServices } from '@/tests/support/createTestServices';
import {
  advanceTime,
  buildFakeRun,
  getRowIds,
  pressButton,
  pullToRefresh,
} from '@/tests/support/homeScreens';
import { renderApp, returnToForeground } from '@/tests/support/renderApp';

const RUN = buildFakeRun('run', '2027-01-31T07:00');
const NEW_RUN = buildFakeRun('new', '2027-01-31T18:00');

async function launchWith(healthState = {}) {
  const { health } = await renderApp(createTestServices({ runs: [RUN], ...healthState }));
  await screen.findByRole('heading', { name: 'Workouts' });
  return health;
}

async function launchWithList() {
  const health = await launchWith();
  await screen.findByTestId('run-row-run');
  return health;
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-31T23:50') }));

describe('refreshing', () => {
  test.each([
    ['a pull', pullToRefresh],
    ['a return to the foreground', returnToForeground],
  ])('%s shows a new run', async (_trigger, refresh) => {
    const health = await launchWithList();
    health.state.runs = [RUN, NEW_RUN];

    await refresh();

    await waitFor(() => expect(getRowIds()).toEqual(['new', 'run']));
  });

  test('a failure keeps the list and says so', async () => {
    const health = await launchWithList();
    health.state.failure = 'unavailable';

    pullToRefresh();

    expect(await screen.findByText('Runs could not be refreshed')).toBeOnTheScreen();
    expect(getRowIds()).toEqual(['run']);
  });
});

describe('the health store', () => {
  test('shows a skeleton while it is slow', async () => {
    await launchWith({ latencyMs: 10_000 });
    expect(screen.getByLabelText('Loading runs')).toBeOnTheScreen();

    await advanceTime(10_000);

    expect(await screen.findByTestId('run-row-run')).toBeOnTheScreen();
  });

  test('times out when it never answers', async () => {
    await launchWith({ latencyMs: 10 * HEALTH_READ_TIMEOUT_MS });

    await advanceTime(HEALTH_READ_TIMEOUT_MS);

    expect(await screen.findByText(/took too long to answer/)).toBeOnTheScreen();
  });

  test('is read on Retry after it was locked', async () => {
    const health = await launchWith({ failure: 'locked' });
    await screen.findByText(/Unlock your phone/);
    health.state.failure = null;

    await pressButton('Retry');

    expect(await screen.findByTestId('run-row-run')).toBeOnTheScreen();
  });
});

describe('permission', () => {
  test.each([
    ['a pull', pullToRefresh],
    ['a return to the foreground', returnToForeground],
  ])('revoked while open leads to Onboarding after %s', async (_trigger, refresh) => {
    const health = await launchWithList();
    health.state.access = 'denied';

    await refresh();

    expect(await screen.findByText('Health access is off')).toBeOnTheScreen();
    expect(getRowIds()).toEqual([]);
  });

  test('revoked while a dialog is open closes the dialog', async () => {
    const { health, storage } = await renderApp(createTestServices({ runs: [RUN] }));
    await storage.setItem('draft:run', 'damaged');
    await pressButton(/Sunday 31 January/);
    await screen.findByText('Draft cannot be opened');
    health.state.access = 'denied';

    await returnToForeground();

    await screen.findByText('Health access is off');
    expect(screen.queryByText('Draft cannot be opened')).toBeNull();
  });

  test('restored after a revocation shows the current runs without an error', async () => {
    const health = await launchWithList();
    health.state.access = 'denied';
    await returnToForeground();
    await screen.findByText('Health access is off');

    Object.assign(health.state, { access: 'granted', runs: [NEW_RUN] });
    await returnToForeground();

    expect(await screen.findByTestId('run-row-new')).toBeOnTheScreen();
    expect(screen.queryByText('Runs could not be refreshed')).toBeNull();
  });

  test('unknown on iOS adds the Health steps and a Retry to the empty list', async () => {
    const health = await launchWith({ access: 'unknown', runs: [] });
    await screen.findByText(/Open the Health app/);
    health.state.runs = [RUN];

    await pressButton('Retry');

    expect(await screen.findByTestId('run-row-run')).toBeOnTheScreen();
  });

  test('still unknown after Retry is reported', async () => {
    await launchWith({ access: 'unknown', accessAfterRequest: 'unknown', runs: [] });

    await pressButton('Retry');

    expect(await screen.findByText('Runprint still finds no workouts.')).toBeOnTheScreen();
  });

  test('for past data is explained only in an older empty period on Android', async () => {
    await launchWith({ kind: 'healthConnect', runs: [] });
    await screen.findByText('No runs in this period');
    expect(screen.queryByText('Expecting older runs?')).toBeNull();

    await pressButton('Previous period');

    expect(await screen.findByText('Expecting older runs?')).toBeOnTheScreen();
  });
});

describe('the clock', () => {
  test('moves the current period on at midnight', async () => {
    await launchWithList();

    await advanceTime(11 * 60_000);

    expect(await screen.findByText('February 2027')).toBeOnTheScreen();
  });

  test('leaves a past period selected at midnight', async () => {
    await launchWithList();
    await pressButton('Previous period');

    await advanceTime(11 * 60_000);

    expect(screen.getByText('December 2026')).toBeOnTheScreen();
  });

  test('keeps the last hour of a month with a daylight saving change in that month', async () => {
    jest.setSystemTime(new Date('2027-10-31T12:00'));
    const runs = [
      buildFakeRun('late', '2027-10-31T23:30'),
      buildFakeRun('next', '2027-11-01T00:10'),
    ];

    await launchWith({ runs });

    await waitFor(() => expect(getRowIds()).toEqual(['late']));
  });
});
