import { useSyncExternalStore } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppleSnapshotMap } from './AppleSnapshotMap';
import { GoogleSnapshotMap } from './GoogleSnapshotMap';
import type { SnapshotJobStore } from './snapshotJobStore';

/** Mounts no map, and so loads no tile, before the first request. */
export function SnapshotHost({ store }: { store: SnapshotJobStore }) {
  const job = useSyncExternalStore(store.subscribe, store.getJob);

  return (
    <View aria-hidden style={styles.host}>
      {Platform.OS === 'ios' ? (
        <AppleSnapshotMap job={job} />
      ) : (
        job && <GoogleSnapshotMap key={job.id} job={job} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
