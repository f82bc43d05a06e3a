import pLimit from 'p-limit';
import pTimeout from 'p-timeout';

import type { MapImage, MapSnapshot, MapSnapshotRequest } from '@/src/types/mapServices';

import { captureMapImage } from './captureMapImage';
import { runInForeground } from './runInForeground';
import { SnapshotHost } from './SnapshotHost';
import { createSnapshotJobStore } from './snapshotJobStore';

const SNAPSHOT_TIMEOUT_MS = 10_000;

export function createMapSnapshot(isMapAvailable: boolean): MapSnapshot {
  const store = createSnapshotJobStore();
  const enqueue = pLimit(1);

  function runJob(request: MapSnapshotRequest): Promise<MapImage> {
    const image = store.prepareMap(request).then((map) => captureMapImage(map, request));
    return pTimeout(image, { milliseconds: SNAPSHOT_TIMEOUT_MS }).finally(store.clearJob);
  }

  return {
    Host: () => <SnapshotHost store={store} />,
    takeSnapshot: async (request) => {
      if (!isMapAvailable)
        throw new Error('Map snapshots need a Maps key: hasAndroidMapsKey=false');
      return enqueue(() => runInForeground(() => runJob(request)));
    },
  };
}
