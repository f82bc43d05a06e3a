import type { ComponentType } from 'react';

import type { RouteShape } from './analysis';
import type { Size } from './geometry';

/** Edges in degrees. Longitudes are unwrapped, so `west < east` also across the 180th meridian. */
export type MapBounds = { north: number; south: number; east: number; west: number };

/** `size` is in pixels and has the aspect ratio of `bounds`: see `getMapBounds`. */
export type MapSnapshotRequest = { bounds: MapBounds; size: Size };

/** A JPEG without a route. `bounds` is the area that it shows, which may differ from the request. */
export type MapImage = { base64: string; bounds: MapBounds };

export interface MapSnapshot {
  /** Must be mounted inside the window, under an opaque view, while snapshots are taken. */
  readonly Host: ComponentType;
  /**
   * Requests run one at a time and wait while the app is in the background. Rejects with
   * `MapMemoryError` when memory runs out, and with another error on a failure or after 10 s.
   */
  takeSnapshot(request: MapSnapshotRequest): Promise<MapImage>;
}

export type RouteMapProps = { route: RouteShape; size: Size };

export interface MapServices {
  /** False on Android without a Maps key. `RouteMap` and `snapshot` must not be used then. */
  readonly isAvailable: boolean;
  /** The platform's map with the route, its start and finish, and its distance markers. */
  readonly RouteMap: ComponentType<RouteMapProps>;
  readonly snapshot: MapSnapshot;
}
