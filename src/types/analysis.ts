import type { DistanceUnit } from './settings';
import type { DynamicsSummary, StageKind, Workout } from './workout';

export type Split = {
  /** Starts at 1. */
  index: number;
  distanceM: number;
  durationSec: number;
  paceSecPerKm: number;
  avgHeartRate: number | null;
  elevDeltaM: number | null;
};

export type IntervalStage = {
  /** Starts at 1. */
  index: number;
  kind: StageKind;
  start: Date;
  durationSec: number;
  distanceM: number | null;
  paceSecPerKm: number | null;
  avgHeartRate: number | null;
};

/** `lon` is unwrapped: it continues past ±180 where the route crosses that meridian. */
export type RouteVertex = { lat: number; lon: number; distanceM: number };

/** A cleaned route with a bounded vertex count. */
export type RouteShape = {
  /** Polylines, split at pauses. There is at least one, and each has two or more vertices. */
  segments: RouteVertex[][];
  /** Positions at whole kilometres or miles, thinned on long runs. `label` is that number. */
  markers: (RouteVertex & { label: number })[];
};

export type SeriesPoint = { x: number; y: number };

/** Chart data with a bounded point count, sorted by `x`. */
export type Series = {
  /** `x` is metres for 'distance' and active seconds for 'time'. */
  axis: 'distance' | 'time';
  points: SeriesPoint[];
};

export type FastestEffort = {
  name: '1 km' | '1 mile' | '5 km' | '10 km' | 'Half marathon' | 'Marathon';
  distanceM: number;
  durationSec: number;
  paceSecPerKm: number;
};

/** The one result that feeds the detail screen, the card and the report. It holds no raw samples. */
export type RunAnalysis = {
  /** The stored workout, with missing totals derived from its samples. */
  workout: Workout;
  unit: DistanceUnit;
  route: RouteShape | null;
  splits: Split[];
  elevationLossM: number | null;
  maxHeartRate: number | null;
  /** `y` is seconds per kilometre. */
  paceSeries: Series | null;
  /** `y` is beats per minute. */
  heartRateSeries: Series | null;
  /** `y` is metres. */
  elevationSeries: Series | null;
  stages: IntervalStage[];
  dynamics: DynamicsSummary | null;
  fastestEfforts: FastestEffort[];
};
