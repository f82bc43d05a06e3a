import { LRUCache } from 'lru-cache';

import type { RoutePoint } from '@/src/types/workout';

import { requestRouteLocations } from './nativeReads';
import { getVersionKey, type Session, toRoute } from './session';

/** The points of about a hundred one-hour runs. */
const MAX_CACHED_POINT_COUNT = 400_000;

/** Consent covers one read, so each answer is kept in memory to avoid asking twice. */
export function createRouteConsent() {
  const answers = new LRUCache<string, { route: RoutePoint[] | null }>({
    maxSize: MAX_CACHED_POINT_COUNT,
    sizeCalculation: ({ route }) => Math.min(route?.length ?? 1, MAX_CACHED_POINT_COUNT),
  });

  return {
    hasAnswer: (session: Session) => answers.has(getVersionKey(session)),
    getRoute: (session: Session) => answers.get(getVersionKey(session))?.route ?? null,
    /** Opens the system dialog. The native call rejects when the user refuses. */
    requestRoute: async (session: Session) => {
      const locations = await requestRouteLocations(session.id).catch(() => []);
      answers.set(getVersionKey(session), { route: toRoute(locations) });
    },
  };
}
