import type { MapViewProps } from 'react-native-maps';

/** A flat, north-up map that leaves every gesture to the views around it. */
export const STATIC_MAP_PROPS = {
  scrollEnabled: false,
  zoomEnabled: false,
  rotateEnabled: false,
  pitchEnabled: false,
  toolbarEnabled: false,
  moveOnMarkerPress: false,
  showsCompass: false,
  showsPointsOfInterests: false,
} satisfies MapViewProps;
