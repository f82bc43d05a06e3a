import { queryWorkoutSamples, WorkoutActivityType } from '@kingstinct/react-native-healthkit';

import { HealthError } from '@/src/features/health/healthError';
import type { HealthSource } from '@/src/types/health';
import type { Workout } from '@/src/types/workout';

import { createReadCache, RUN_CACHE_TTL_MS } from '../readCache';
import { getAverageHeartRate, toPositiveOrNull } from '../runMeasurements';
import { summarizeRuns } from '../summarizeRuns';
import { getAccess, openSettings, requestAccess } from './healthKitAccess';
import { queryRequired } from './healthKitErrors';
import { checkHasRoute, readRoute } from './healthKitRoute';
import { findStages, type HealthKitRun, toHealthKitRun } from './healthKitRun';
import { readDistanceSamples, readDynamics, readHeartRate } from './healthKitSamples';
import { QUANTITIES, readStatistic, readStoredStatistic } from './quantities';

const MAX_CACHED_RUN_COUNT = 16;

async function queryRuns(from: Date, to: Date): Promise<HealthKitRun[]> {
  const filter = {
    workoutActivityType: WorkoutActivityType.running,
    date: { startDate: from, endDate: to, strictStartDate: true },
  };
  const proxies = await queryRequired(() => queryWorkoutSamples({ limit: 0, filter }));
  return proxies
    .map(toHealthKitRun)
    .filter(({ start }) => from.getTime() <= start && start < to.getTime());
}

async function queryRun(id: string): Promise<HealthKitRun> {
  // With `filter.uuid`, a malformed id would match the newest workout.
  const [proxy] = await queryRequired(() =>
    queryWorkoutSamples({ limit: 1, filter: { uuids: [id] } }),
  );
  if (!proxy) throw new HealthError('notFound');
  return toHealthKitRun(proxy);
}

/** Reads totals and statistics only. */
async function readSummary(run: HealthKitRun): Promise<Workout> {
  const { uuid, startDate, endDate, totalDistance, totalEnergyBurned, metadata } = run.sample;
  const [distanceM, avgHeartRate, hasRoute] = await Promise.all([
    totalDistance?.quantity ?? readStatistic(run, QUANTITIES.distance),
    readStatistic(run, QUANTITIES.heartRate),
    checkHasRoute(run),
  ]);
  return {
    id: uuid,
    start: startDate,
    end: endDate,
    durationSec: run.durationSec,
    distanceM: toPositiveOrNull(distanceM),
    energyKcal: toPositiveOrNull(totalEnergyBurned?.quantity),
    avgHeartRate,
    sourceName: run.sample.sourceRevision.source.name.trim() || 'Apple Health',
    hasRoute,
    hasIntervals: findStages(run) !== null,
    // Metadata is untyped: an app can store a string under either key.
    isIndoor: metadata.HKIndoorWorkout === true,
    elevationGainM: toPositiveOrNull(metadata.HKElevationAscended?.quantity),
  };
}

async function readWorkout(run: HealthKitRun): Promise<Workout> {
  const summary = await readSummary(run);
  return {
    ...summary,
    energyKcal: summary.energyKcal ?? (await readStatistic(run, QUANTITIES.energy)),
    avgHeartRate:
      (await readStoredStatistic(run, QUANTITIES.heartRate)) ??
      getAverageHeartRate(await readHeartRate(run), run) ??
      summary.avgHeartRate,
  };
}

export function createHealthKitSource(): HealthSource {
  const runs = createReadCache<HealthKitRun>({ max: MAX_CACHED_RUN_COUNT, ttl: RUN_CACHE_TTL_MS });
  const getRun = (id: string) => runs.getOrRead(id, () => queryRun(id));

  return {
    kind: 'healthKit',
    getAccess,
    requestAccess,
    openSettings,
    listRuns: async (from, to) => {
      runs.clear();
      return summarizeRuns(await queryRuns(from, to), readSummary);
    },
    getWorkout: async (id) => readWorkout(await getRun(id)),
    // Routes are part of the one authorisation request.
    requestRouteAccess: async () => true,
    getRoute: async (id) => readRoute(await getRun(id)),
    getHeartRate: async (id) => readHeartRate(await getRun(id)),
    getSplitsInput: async (id) => {
      const run = await getRun(id);
      return { pauses: run.pauses, distanceSamples: await readDistanceSamples(run) };
    },
    getDynamics: async (id) => readDynamics(await getRun(id)),
    getStages: async (id) => findStages(await getRun(id)),
  };
}
