import { analyzeRun } from '@/src/features/analysis/analyzeRun';
import { MapMemoryError } from '@/src/features/maps/mapMemoryError';
import { createMapLoader } from '@/src/features/report/mapBackgrounds';
import { buildSampleRun } from '@/tests/support/buildSampleRun';
import { createTestReportContext } from '@/tests/support/createTestReportContext';

const { route: ROUTE } = analyzeRun(buildSampleRun().getRecording(), 'km');
const SIZE = { width: 700, height: 400 };

function setUp({ runCount = 1, settings, ...overrides } = {}) {
  const context = { ...createTestReportContext([], settings), ...overrides };
  const loadMap = createMapLoader(context, runCount);
  return {
    takeSnapshot: context.takeSnapshot,
    loadBackground: () => loadMap(ROUTE, SIZE, 1),
    getRequestedWidths: () => context.takeSnapshot.mock.calls.map(([{ size }]) => size.width),
  };
}

test.each([
  ['offline', { isOnline: async () => false }],
  ['disabled', { settings: { showMapBackgrounds: false } }],
])('no snapshot is requested when maps are %s', async (fallbackReason, overrides) => {
  const { loadBackground, takeSnapshot } = setUp(overrides);

  expect(await loadBackground()).toEqual({ fallbackReason });
  expect(takeSnapshot).not.toHaveBeenCalled();
});

test('a phone without a map provider gets the plain route', async () => {
  const { loadBackground } = setUp({ takeSnapshot: null });

  expect(await loadBackground()).toEqual({ fallbackReason: 'unavailable' });
});

test('a failed snapshot gives the plain route without a retry', async () => {
  const { loadBackground, takeSnapshot } = setUp();
  takeSnapshot.mockRejectedValue(new Error('Timeout'));

  expect(await loadBackground()).toEqual({ fallbackReason: 'failed' });
  expect(takeSnapshot).toHaveBeenCalledTimes(1);
});

test('a memory failure is retried at half the resolution', async () => {
  const { loadBackground, takeSnapshot, getRequestedWidths } = setUp();
  takeSnapshot.mockRejectedValueOnce(new MapMemoryError());

  expect(await loadBackground()).toHaveProperty('image');
  expect(getRequestedWidths()).toEqual([1400, 700]);
});

test('a second memory failure gives the plain route', async () => {
  const { loadBackground, takeSnapshot } = setUp();
  takeSnapshot.mockRejectedValue(new MapMemoryError());

  expect(await loadBackground()).toEqual({ fallbackReason: 'failed' });
  expect(takeSnapshot).toHaveBeenCalledTimes(2);
});

test('no snapshot is requested after three consecutive failures', async () => {
  const { loadBackground, takeSnapshot } = setUp();
  takeSnapshot.mockRejectedValue(new Error('Timeout'));

  for (let index = 0; index < 5; index++) await loadBackground();

  expect(takeSnapshot).toHaveBeenCalledTimes(3);
});

test('a success resets the failure count', async () => {
  const { loadBackground, takeSnapshot } = setUp();

  for (const isFailure of [true, true, false, true, true]) {
    if (isFailure) takeSnapshot.mockRejectedValueOnce(new Error('Timeout'));
    await loadBackground();
  }

  expect(await loadBackground()).toHaveProperty('image');
});

test.each([
  [12, 1400],
  [400, 648],
  [4000, 350],
])('a report of %i runs requests maps %i pixels wide', async (runCount, expectedWidth) => {
  const { loadBackground, getRequestedWidths } = setUp({ runCount });

  await loadBackground();

  expect(getRequestedWidths()).toEqual([expectedWidth]);
});
