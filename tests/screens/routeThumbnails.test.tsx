import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'd3-array';

import { createFixedRuns, createSpreadRuns } from '@/dev/samples/sampleSets';
import { createTestServices } from '@/tests/support/createTestServices';
import { advanceTime, getRowIds, pressButton } from '@/tests/support/homeScreens';
import { renderApp, returnToForeground } from '@/tests/support/renderApp';

const NOW = new Date('2027-01-31T20:00');
/** Rows of 100 pt in a list of 844 pt, as tests/support/setup.js measures them. */
const VISIBLE_ROW_COUNT = 9;
const MANY_RUNS = createSpreadRuns(300, new Date('2027-01-01T00:00'), 31);

/** The first step reports the visible rows, and the second completes their reads. */
async function settleThumbnails() {
  await advanceTime(500);
  await advanceTime(500);
}

async function launchWith(runs, readRoute) {
  const services = createTestServices({ runs });
  const getRoute = jest.spyOn(services.health, 'getRoute');
  if (readRoute) getRoute.mockImplementation(readRoute);
  const requestRouteAccess = jest.spyOn(services.health, 'requestRouteAccess');
  await renderApp(services);
  await screen.findByTestId('period-summary');
  await settleThumbnails();
  return { health: services.health, getRoute, requestRouteAccess };
}

const readNoRoute = async () => null;

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test('each run with a route gets a thumbnail, without a prompt', async () => {
  const { requestRouteAccess } = await launchWith(createFixedRuns(NOW));

  expect(screen.getAllByTestId('route-thumbnail')).toHaveLength(3);
  expect(requestRouteAccess).not.toHaveBeenCalled();
});

test('only the visible rows of a long list read their route', async () => {
  const { getRoute } = await launchWith(MANY_RUNS, readNoRoute);

  expect(getRoute.mock.calls.flat()).toEqual(getRowIds().slice(0, VISIBLE_ROW_COUNT));
});

test('rows that scroll past quickly read nothing', async () => {
  const { getRoute } = await launchWith(MANY_RUNS, readNoRoute);
  getRoute.mockClear();

  for (const y of range(1000, 11_000, 1000)) {
    fireEvent.scroll(screen.getByTestId('run-list'), {
      nativeEvent: {
        contentOffset: { x: 0, y },
        contentSize: { width: 390, height: 30_000 },
        layoutMeasurement: { width: 390, height: 844 },
      },
    });
    await advanceTime(50);
  }
  await settleThumbnails();

  expect(getRoute).toHaveBeenCalledTimes(VISIBLE_ROW_COUNT);
});

test('another period gets thumbnails after a slow read has emptied the list', async () => {
  const lastMonthRuns = createSpreadRuns(2, new Date('2026-12-01T00:00'), 10);
  const { health } = await launchWith([...createFixedRuns(NOW), ...lastMonthRuns]);
  health.state.latencyMs = 2000;

  await pressButton('Previous period');
  await screen.findByTestId('run-row-run-0');

  await waitFor(() => expect(screen.getAllByTestId('route-thumbnail')).toHaveLength(2));
});

test('a return to the foreground reads no route again', async () => {
  const { getRoute } = await launchWith(createFixedRuns(NOW));
  getRoute.mockClear();

  await advanceTime(120_000);
  await returnToForeground();
  await advanceTime(1000);

  expect(getRoute).not.toHaveBeenCalled();
});

test.each([
  ['lacked consent', readNoRoute],
  ['failed', () => Promise.reject(new Error('Read failed'))],
])('a thumbnail that %s is read again on return from another screen', async (_cause, readRoute) => {
  const { getRoute } = await launchWith(createFixedRuns(NOW), readRoute);
  getRoute.mockRestore();

  await pressButton('Settings');
  await pressButton('Back');

  expect(await screen.findAllByTestId('route-thumbnail')).not.toHaveLength(0);
});
