import { useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import MapView from 'react-native-maps';

import { toMapRegion } from '@/src/features/maps/mapRegion';

import type { SnapshotJob } from './snapshotJobStore';
import { STATIC_MAP_PROPS } from './staticMapProps';

/**
 * Google Maps copies the live view, so the view shows the requested area at the requested aspect
 * ratio. `onMapLoaded` fires once per view: mount a new one for each job.
 */
export function GoogleSnapshotMap({ job }: { job: SnapshotJob }) {
  const mapRef = useRef<MapView>(null);
  const { width: windowWidth } = useWindowDimensions();
  const { bounds, size } = job.request;
  const region = toMapRegion(bounds);
  const scale = windowWidth / Math.max(size.width, size.height);

  return (
    <MapView
      {...STATIC_MAP_PROPS}
      ref={mapRef}
      style={{ width: size.width * scale, height: size.height * scale }}
      userInterfaceStyle="light"
      initialRegion={region}
      // The map shows zoom level 10 instead of `initialRegion` if it is ready before layout.
      onMapReady={() => mapRef.current?.setRegion(region)}
      onMapLoaded={() => mapRef.current && job.onMapPrepared(mapRef.current)}
    />
  );
}
