import pLimit from 'p-limit';

import { withReadTimeout } from '@/src/features/health/withReadTimeout';
import type { HealthSource } from '@/src/types/health';
import type { Workout } from '@/src/types/workout';

import { createReadCache, RUN_CACHE_TTL_MS } from '../readCache';
import { getAverageHeartRate } from '../runMeasurements';
import { summarizeRuns } from '../summarizeRuns';
import { createAggregateReader } from './aggregateReader';
import { createHealthConnectAccess } from './healthConnectAccess';
import { createRecordReader } from './recordReader';
import { createRouteConsent } from './routeConsent';
import type { Session } from './session';
import {
  readDistanceM,
  readDistanceSamples,
  readDynamics,
  readElevationGainM,
  readEnergyKcal,
  type Readers,
  readHeartRate,
} from './sessionMetrics';
import { readSession, readSessions, type SessionWithRoute } from './sessionReads';
import { getSourceName } from './sourceNames';

/** Each entry can hold a whole route. */
const MAX_CACHED_SESSION_COUNT = 12;

type Metrics = Pick<Workout, 'distanceM' | 'energyKcal' | 'avgHeartRate' | 'elevationGainM'>;

function toWorkout(session: Session, metrics: Metrics): Workout {
  return {
    id: session.id,
    start: new Date(session.start),
    end: new Date(session.end),
    durationSec: session.durationSec,
    sourceName: getSourceName(session.origin),
    hasRoute: session.hasRoute,
    hasIntervals: session.stages !== null,
    isIndoor: session.isIndoor,
    ...metrics,
  };
}

async function readSummary(readers: Readers, session: Session): Promise<Workout> {
  const [distanceM, avgHeartRate] = await Promise.all([
    readDistanceM(readers, session),
    readers.aggregates.readAnyOrigin('HeartRate', session),
  ]);
  return toWorkout(session, { distanceM, avgHeartRate, energyKcal: null, elevationGainM: null });
}

async function readWorkout(readers: Readers, session: Session): Promise<Workout> {
  const [distanceM, heartRate, energyKcal, elevationGainM] = await Promise.all([
    readDistanceM(readers, session),
    readHeartRate(readers, session),
    readEnergyKcal(readers, session),
    readElevationGainM(readers, session),
  ]);
  const avgHeartRate = getAverageHeartRate(heartRate, session);
  return toWorkout(session, { distanceM, avgHeartRate, energyKcal, elevationGainM });
}

export function createHealthConnectSource(): HealthSource {
  // The native dialogs return their results through shared channels, without a request id.
  const enqueueDialog = pLimit(1);
  const access = createHealthConnectAccess(enqueueDialog);
  const routeConsent = createRouteConsent();
  const readers = { records: createRecordReader(), aggregates: createAggregateReader() };
  const sessions = createReadCache<SessionWithRoute>({
    max: MAX_CACHED_SESSION_COUNT,
    ttl: RUN_CACHE_TTL_MS,
  });

  const getSessionWithRoute = (id: string) =>
    sessions.getOrRead(id, async () => readSession(id, await access.requireAccess()));
  const getSession = async (id: string) => (await getSessionWithRoute(id)).session;

  async function listRuns(from: Date, to: Date): Promise<Workout[]> {
    sessions.clear();
    readers.records.clear();
    const range = { start: from.getTime(), end: to.getTime() };
    const runs = await readSessions(range, await access.requireAccess());
    return summarizeRuns(runs, (session) => readSummary(readers, session));
  }

  async function requestRouteAccess(id: string): Promise<boolean> {
    const session = await withReadTimeout(getSession(id));
    if (!session.needsRouteConsent) return true;
    if (!routeConsent.hasAnswer(session)) {
      await routeConsent.requestRoute(session);
      // The user may have allowed all routes, which changes every session.
      sessions.clear();
    }
    return routeConsent.getRoute(session) !== null;
  }

  return {
    kind: 'healthConnect',
    getAccess: access.getAccess,
    requestAccess: access.requestAccess,
    openSettings: access.openSettings,
    listRuns,
    getWorkout: async (id) => readWorkout(readers, await getSession(id)),
    requestRouteAccess: (id) => enqueueDialog(requestRouteAccess, id),
    getRoute: async (id) => {
      const { session, route } = await getSessionWithRoute(id);
      return route ?? routeConsent.getRoute(session);
    },
    getHeartRate: async (id) => readHeartRate(readers, await getSession(id)),
    getSplitsInput: async (id) => {
      const session = await getSession(id);
      const distanceSamples = await readDistanceSamples(readers, session);
      return { pauses: session.pauses, distanceSamples };
    },
    getDynamics: async (id) => readDynamics(readers, await getSession(id)),
    getStages: async (id) => (await getSession(id)).stages,
  };
}
