/** Milliseconds since the Unix epoch. Samples use it instead of `Date` because they are numerous. */
export type Timestamp = number;

export type TimeRange = { start: Timestamp; end: Timestamp };

export type Workout = {
  id: string;
  start: Date;
  end: Date;
  /** Active time, pauses excluded. */
  durationSec: number;
  distanceM: number | null;
  energyKcal: number | null;
  avgHeartRate: number | null;
  sourceName: string;
  hasRoute: boolean;
  hasIntervals: boolean;
  isIndoor: boolean;
  elevationGainM: number | null;
};

export type RoutePoint = {
  lat: number;
  lon: number;
  altitudeM: number | null;
  timestamp: Timestamp;
  speedMps: number | null;
  /** Marks the first point of a further stored route. No line is drawn up to this point. */
  isSegmentStart?: boolean;
};

export type HeartRateSample = { timestamp: Timestamp; bpm: number };

/** Distance covered between the workout's start and `timestamp`. */
export type DistanceSample = { timestamp: Timestamp; cumulativeM: number };

export type SplitsInput = { pauses: TimeRange[]; distanceSamples: DistanceSample[] };

export type DynamicsSummary = {
  avgStrideLengthM: number | null;
  avgVerticalOscillationCm: number | null;
  avgGroundContactMs: number | null;
  avgPowerW: number | null;
  avgCadenceSpm: number | null;
};

export type StageKind = 'warmup' | 'work' | 'recovery' | 'cooldown';

/** A stage as the health store holds it, before classification. */
export type RecordedStage = TimeRange & { kind: StageKind | null };

/** Everything the health store holds for one run. Sample arrays are empty when not recorded. */
export type RunRecording = {
  workout: Workout;
  route: RoutePoint[];
  heartRate: HeartRateSample[];
  pauses: TimeRange[];
  distanceSamples: DistanceSample[];
  stages: RecordedStage[];
  dynamics: DynamicsSummary | null;
};
