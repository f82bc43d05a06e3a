import type {
  DynamicsSummary,
  HeartRateSample,
  RecordedStage,
  RoutePoint,
  SplitsInput,
  Workout,
} from './workout';

/** 'unknown' occurs on iOS only, where a read denial looks the same as an empty store. */
export type HealthAccess =
  'notRequested' | 'granted' | 'unknown' | 'denied' | 'unavailable' | 'updateRequired';

export type HealthStoreKind = 'healthKit' | 'healthConnect';

/**
 * Read-only access to the health store. Missing or malformed optional data resolves to null.
 * A failure of the store itself rejects with a `HealthError`.
 */
export interface HealthSource {
  readonly kind: HealthStoreKind;
  /** Never shows a prompt. */
  getAccess(): Promise<HealthAccess>;
  requestAccess(): Promise<HealthAccess>;
  /** Opens the system page for health access, or the store page when an update is required. */
  openSettings(): Promise<void>;
  /**
   * Runs with `from <= start < to`, newest first, without routes or samples.
   * `energyKcal` and `elevationGainM` can be null here although `getWorkout` has them.
   */
  listRuns(from: Date, to: Date): Promise<Workout[]>;
  getWorkout(id: string): Promise<Workout>;
  /**
   * Shows the system's route consent dialog if this run needs it, so call it only after a user
   * action. Resolves false on refusal.
   */
  requestRouteAccess(id: string): Promise<boolean>;
  /** Never shows a prompt: resolves null while consent is missing. */
  getRoute(id: string): Promise<RoutePoint[] | null>;
  getHeartRate(id: string): Promise<HeartRateSample[] | null>;
  getSplitsInput(id: string): Promise<SplitsInput | null>;
  getDynamics(id: string): Promise<DynamicsSummary | null>;
  getStages(id: string): Promise<RecordedStage[] | null>;
}
