import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createMapServices } from '@/src/services/maps/createMapServices';
import { buildRouteShape } from '@/tests/support/buildRouteShape';
import { nativeMap } from '@/tests/support/mockReactNativeMaps';

jest.mock('react-native-maps', () => jest.requireActual('@/tests/support/mockReactNativeMaps'));
jest.mock('expo-constants', () => ({ expoConfig: null }));

const PAUSED_ROUTE = buildRouteShape(
  [0, 0.5].map((lon) => [
    [52, lon],
    [52, lon + 0.25],
  ]),
  [[52, 0.125, 1]],
);

function renderRouteMap(route) {
  const { RouteMap } = createMapServices();
  render(<RouteMap route={route} size={{ width: 360, height: 240 }} />);
}

const getPolylineLongitudes = () =>
  screen
    .getAllByTestId('map-polyline')
    .map(({ props }) => props.coordinates.map(({ longitude }) => longitude));

it('is available with an Android Maps key', () => {
  Constants.expoConfig = { extra: { hasAndroidMapsKey: true } };

  expect(createMapServices().isAvailable).toBe(true);
});

it.each([null, { extra: { hasAndroidMapsKey: false } }])(
  'is available only on iOS with the config %j',
  (config) => {
    Constants.expoConfig = config;

    expect(createMapServices().isAvailable).toBe(Platform.OS === 'ios');
  },
);

it('draws one line per segment', () => {
  renderRouteMap(PAUSED_ROUTE);

  expect(getPolylineLongitudes()).toEqual([
    [0, 0.25],
    [0.5, 0.75],
  ]);
});

it('marks the distance, the finish and the start', () => {
  renderRouteMap(PAUSED_ROUTE);

  const markers = screen.getAllByTestId('map-marker');

  expect(markers.map(({ props }) => props.coordinate.longitude)).toEqual([0.125, 0.75, 0]);
});

it('applies the region again when the map is ready', () => {
  renderRouteMap(PAUSED_ROUTE);

  fireEvent(screen.getByTestId('map-view'), 'mapReady');

  expect(nativeMap.setRegion).toHaveBeenCalledWith(
    expect.objectContaining({ longitude: expect.closeTo(0.375) }),
  );
});

it('passes valid longitudes and a narrow region for a route across the 180th meridian', () => {
  renderRouteMap(
    buildRouteShape([
      [
        [-16.8, 179.75],
        [-16.8, 180.5],
      ],
    ]),
  );

  expect(getPolylineLongitudes()).toEqual([[179.75, -179.5]]);
  expect(screen.getByTestId('map-view').props.initialRegion).toMatchObject({
    longitude: expect.closeTo(-179.875),
    longitudeDelta: expect.closeTo(0.975),
  });
});
