import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView from 'react-native-maps';

import type { SnapshotJob } from './snapshotJobStore';
import { STATIC_MAP_PROPS } from './staticMapProps';

/** `MKMapSnapshotter` ignores what the view shows, so one small view serves every job. */
export function AppleSnapshotMap({ job }: { job: SnapshotJob | null }) {
  const mapRef = useRef<MapView>(null);
  const [isMapNeeded, setIsMapNeeded] = useState(false);
  // The library's methods address view tag -1 until the render that precedes `onMapReady`.
  const [isMapReady, setIsMapReady] = useState(false);
  if (job && !isMapNeeded) setIsMapNeeded(true);

  useEffect(() => {
    if (isMapReady && mapRef.current) job?.onMapPrepared(mapRef.current);
  }, [job, isMapReady]);

  if (!isMapNeeded) return null;
  return (
    <MapView
      {...STATIC_MAP_PROPS}
      ref={mapRef}
      style={styles.map}
      userInterfaceStyle="light"
      onMapReady={() => setIsMapReady(true)}
    />
  );
}

const styles = StyleSheet.create({ map: { width: 64, height: 64 } });
