import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, PixelRatio, Platform } from 'react-native';

import { MapMemoryError } from '@/src/features/maps/mapMemoryError';
import { createMapSnapshot } from '@/src/services/maps/createMapSnapshot';
import { nativeMap } from '@/tests/support/mockReactNativeMaps';

jest.mock('react-native-maps', () => jest.requireActual('@/tests/support/mockReactNativeMaps'));

const BOUNDS = { north: 52.5, south: 52, east: 14, west: 13 };
const SIZE = { width: 1200, height: 600 };
const isIos = Platform.OS === 'ios';

let snapshot;

const buildCorners = ({ north, south, east, west }) => ({
  northEast: { latitude: north, longitude: east },
  southWest: { latitude: south, longitude: west },
});

/** Returns a mock that receives the image or the error. */
async function requestSnapshot(bounds = BOUNDS) {
  const onSettled = jest.fn();
  await act(
    async () => void snapshot.takeSnapshot({ bounds, size: SIZE }).then(onSettled, onSettled),
  );
  return onSettled;
}

const emitMapEvent = (name) =>
  act(async () => fireEvent(screen.getByTestId('map-view', { includeHiddenElements: true }), name));

async function loadMap() {
  await emitMapEvent('mapReady');
  if (!isIos) await emitMapEvent('mapLoaded');
}

const queryMap = () => screen.queryByTestId('map-view', { includeHiddenElements: true });

const advanceTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

const setAppState = (state) =>
  act(async () => {
    AppState.currentState = state;
    for (const [, listener] of [...AppState.addEventListener.mock.calls]) listener(state);
  });

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AppState.currentState = 'active';
  nativeMap.takeSnapshot.mockResolvedValue('jpeg');
  nativeMap.getMapBoundaries.mockResolvedValue(buildCorners(BOUNDS));
  snapshot = createMapSnapshot(true);
  render(<snapshot.Host />);
});

afterEach(() => jest.clearAllTimers());

it('mounts no map before the first request', () => {
  expect(queryMap()).toBeNull();
});

it('asks for a base64 JPEG of the region, sized in points', async () => {
  await requestSnapshot();
  await loadMap();

  expect(nativeMap.takeSnapshot).toHaveBeenCalledWith({
    width: 1200 / PixelRatio.get(),
    height: 600 / PixelRatio.get(),
    region: { latitude: 52.25, longitude: 13.5, latitudeDelta: 0.5, longitudeDelta: 1 },
    format: 'jpg',
    quality: 0.7,
    result: 'base64',
  });
});

it('returns the requested bounds on iOS and the visible bounds on Android', async () => {
  const visibleBounds = { ...BOUNDS, north: 52.6 };
  nativeMap.getMapBoundaries.mockResolvedValue(buildCorners(visibleBounds));

  const onSettled = await requestSnapshot();
  await loadMap();

  expect(onSettled).toHaveBeenCalledWith({
    base64: 'jpeg',
    bounds: isIos ? BOUNDS : visibleBounds,
  });
});

it('takes the snapshot on iOS when the map is ready, and waits for tiles on Android', async () => {
  await requestSnapshot();
  await emitMapEvent('mapReady');

  expect(nativeMap.takeSnapshot).toHaveBeenCalledTimes(isIos ? 1 : 0);
});

it('keeps the view for the next request on iOS and removes it on Android', async () => {
  await requestSnapshot();
  await loadMap();

  expect(queryMap() !== null).toBe(isIos);
});

it.each([
  [{ east: 180.75, west: 179.75 }, -179.75],
  [{ east: -179.75, west: -180.75 }, 179.75],
])('wraps the region and unwraps the bounds for %j', async (edges, expectedLongitude) => {
  const bounds = { ...BOUNDS, ...edges };
  const wrap = (longitude) => ((longitude + 540) % 360) - 180;
  nativeMap.getMapBoundaries.mockResolvedValue(
    buildCorners({ ...bounds, east: wrap(edges.east), west: wrap(edges.west) }),
  );

  const onSettled = await requestSnapshot(bounds);
  await loadMap();

  expect(nativeMap.takeSnapshot.mock.calls[0][0].region.longitude).toBe(expectedLongitude);
  expect(onSettled).toHaveBeenCalledWith({ base64: 'jpeg', bounds });
});

it('takes one snapshot at a time', async () => {
  nativeMap.takeSnapshot.mockReturnValue(new Promise(() => undefined));

  await requestSnapshot();
  await requestSnapshot();
  await loadMap();
  await loadMap();

  expect(nativeMap.takeSnapshot).toHaveBeenCalledTimes(1);
});

it('rejects after 10 s when the map does not load', async () => {
  const onSettled = await requestSnapshot();

  await advanceTime(9999);
  expect(onSettled).not.toHaveBeenCalled();
  await advanceTime(1);

  expect(onSettled).toHaveBeenCalledWith(expect.objectContaining({ name: 'TimeoutError' }));
});

it('serves the next request after a timeout', async () => {
  await requestSnapshot();
  const onSettled = await requestSnapshot();

  await advanceTime(10_000);
  await loadMap();

  expect(onSettled).toHaveBeenCalledWith({ base64: 'jpeg', bounds: BOUNDS });
});

it('starts no snapshot and no timeout in the background', async () => {
  await setAppState('background');
  const onSettled = await requestSnapshot();
  await advanceTime(60_000);
  expect(queryMap()).toBeNull();

  await setAppState('active');
  await loadMap();

  expect(onSettled).toHaveBeenCalledWith({ base64: 'jpeg', bounds: BOUNDS });
});

it('repeats a snapshot that timed out after the app left the foreground', async () => {
  const onSettled = await requestSnapshot();
  await setAppState('background');
  await advanceTime(60_000);

  await setAppState('active');
  await loadMap();

  expect(onSettled).toHaveBeenCalledWith({ base64: 'jpeg', bounds: BOUNDS });
});

it("reports the platform's allocation failure as a memory error", async () => {
  if (isIos) nativeMap.takeSnapshot.mockResolvedValue(null);
  else
    nativeMap.takeSnapshot.mockRejectedValue(
      new Error('Failed to generate bitmap, snapshot = null'),
    );

  const onSettled = await requestSnapshot();
  await loadMap();

  expect(onSettled).toHaveBeenCalledWith(expect.any(MapMemoryError));
});

it('passes on any other native failure', async () => {
  const error = Object.assign(new Error('failed'), { code: 'snapshotterError' });
  nativeMap.takeSnapshot.mockRejectedValue(error);

  const onSettled = await requestSnapshot();
  await loadMap();

  expect(onSettled).toHaveBeenCalledWith(error);
});

it('rejects without mounting a map when maps are unavailable', async () => {
  snapshot = createMapSnapshot(false);
  render(<snapshot.Host />);

  const onSettled = await requestSnapshot();

  expect(onSettled).toHaveBeenCalledWith(expect.any(Error));
  expect(queryMap()).toBeNull();
});
