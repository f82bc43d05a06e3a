import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { MapServices } from '@/src/types/mapServices';

import { createMapSnapshot } from './createMapSnapshot';
import { PlatformRouteMap } from './PlatformRouteMap';

export function createMapServices(): MapServices {
  // Google Maps crashes the app when its view mounts without an API key.
  const isAvailable =
    Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
  return { isAvailable, RouteMap: PlatformRouteMap, snapshot: createMapSnapshot(isAvailable) };
}
