import { HealthError, type HealthErrorCode } from '@/src/features/health/healthError';
import { emptyToNull } from '@/src/services/health/runMeasurements';
import type { HealthAccess, HealthSource, HealthStoreKind } from '@/src/types/health';
import type { RunRecording, Workout } from '@/src/types/workout';

/** Samples are produced on demand, so that a store of thousands of runs stays small. */
export type FakeRun = { workout: Workout; getRecording: () => RunRecording };

/** Tests change these fields while the app is running. */
export type HealthFakeState = {
  kind: HealthStoreKind;
  runs: FakeRun[];
  access: HealthAccess;
  accessAfterRequest: HealthAccess;
  latencyMs: number;
  /** Every read rejects with this code while it is set. */
  failure: HealthErrorCode | null;
};

export type HealthFake = HealthSource & { state: HealthFakeState };

export function toFakeRun(recording: RunRecording): FakeRun {
  return { workout: recording.workout, getRecording: () => recording };
}

export function createRunWithoutSamples(workout: Workout): FakeRun {
  return toFakeRun({
    workout,
    route: [],
    heartRate: [],
    pauses: [],
    distanceSamples: [],
    stages: [],
    dynamics: null,
  });
}

export function createHealthFake(initialState: Partial<HealthFakeState> = {}): HealthFake {
  const state: HealthFakeState = {
    kind: 'healthKit',
    runs: [],
    access: 'granted',
    accessAfterRequest: 'granted',
    latencyMs: 0,
    failure: null,
    ...initialState,
  };
  let lastRecording: RunRecording | undefined;

  async function readRuns(): Promise<FakeRun[]> {
    if (state.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, state.latencyMs));
    if (state.access === 'denied') throw new HealthError('accessDenied');
    if (state.failure) throw new HealthError(state.failure);
    return state.runs;
  }

  async function readRun(id: string): Promise<FakeRun> {
    const run = (await readRuns()).find(({ workout }) => workout.id === id);
    if (!run) throw new HealthError('notFound');
    return run;
  }

  async function readRecording(id: string): Promise<RunRecording> {
    const run = await readRun(id);
    if (lastRecording?.workout !== run.workout) lastRecording = run.getRecording();
    return lastRecording;
  }

  return {
    state,
    kind: state.kind,
    getAccess: async () => state.access,
    requestAccess: async () => (state.access = state.accessAfterRequest),
    openSettings: async () => undefined,
    listRuns: async (from, to) =>
      (await readRuns())
        .map(({ workout }) => workout)
        .filter(({ start }) => from <= start && start < to)
        .sort((first, second) => second.start.getTime() - first.start.getTime()),
    getWorkout: async (id) => (await readRun(id)).workout,
    requestRouteAccess: async () => true,
    getRoute: async (id) => emptyToNull((await readRecording(id)).route),
    getHeartRate: async (id) => emptyToNull((await readRecording(id)).heartRate),
    getSplitsInput: async (id) => {
      const { pauses, distanceSamples } = await readRecording(id);
      return { pauses, distanceSamples };
    },
    getDynamics: async (id) => (await readRecording(id)).dynamics,
    getStages: async (id) => emptyToNull((await readRecording(id)).stages),
  };
}
