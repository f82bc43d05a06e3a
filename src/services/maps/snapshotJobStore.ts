import type MapView from 'react-native-maps';

import type { MapSnapshotRequest } from '@/src/types/mapServices';

export type SnapshotJob = {
  id: number;
  request: MapSnapshotRequest;
  /** Called by the host once `map` can take the requested snapshot. */
  onMapPrepared: (map: MapView) => void;
};

export type SnapshotJobStore = ReturnType<typeof createSnapshotJobStore>;

/** Passes the current request from the snapshot queue to the host component. */
export function createSnapshotJobStore() {
  const listeners = new Set<() => void>();
  let job: SnapshotJob | null = null;
  let jobCount = 0;

  function setJob(nextJob: SnapshotJob | null): void {
    job = nextJob;
    listeners.forEach((listener) => listener());
  }

  return {
    getJob: () => job,
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Stays pending while no host is mounted. */
    prepareMap: (request: MapSnapshotRequest) =>
      new Promise<MapView>((onMapPrepared) => setJob({ id: ++jobCount, request, onMapPrepared })),
    clearJob: () => setJob(null),
  };
}
