import { analyzeRun } from '@/src/features/analysis/analyzeRun';
import { trimRouteEnds } from '@/src/features/analysis/routeShape';
import { getHealthErrorCode } from '@/src/features/health/healthError';
import { loadRunRecording } from '@/src/features/health/loadRunRecording';
import { withReadTimeout } from '@/src/features/health/withReadTimeout';
import type { RunAnalysis } from '@/src/types/analysis';
import type { ReportContext } from '@/src/types/report';
import type { RoutePoint, Workout } from '@/src/types/workout';

import { throwIfCancelled } from './cancellation';

/** Holds no raw samples. `analysis` is null when the run's details could not be read. */
export type ReportRun = { workout: Workout; analysis: RunAnalysis | null; isRouteMissing: boolean };

const MAX_CONSECUTIVE_TIMEOUT_COUNT = 3;

/** Reads the runs of one report, and shows the route consent dialog at most once. */
export function createRunReader({ health, settings, signal }: ReportContext) {
  let hasRequestedRouteAccess = false;
  let consecutiveTimeoutCount = 0;

  async function readRouteWithConsent(id: string): Promise<RoutePoint[]> {
    if (hasRequestedRouteAccess) return [];
    hasRequestedRouteAccess = true;
    throwIfCancelled(signal);
    const isGranted = await health.requestRouteAccess(id);
    return isGranted ? ((await withReadTimeout(health.getRoute(id))) ?? []) : [];
  }

  async function readRun(id: string): Promise<ReportRun> {
    const recording = await loadRunRecording(health, id);
    const needsConsent = recording.workout.hasRoute && recording.route.length === 0;
    const points = needsConsent ? await readRouteWithConsent(id) : recording.route;
    const analysis = analyzeRun({ ...recording, route: points }, settings.unit);
    const route =
      analysis.route && settings.hideRouteEndsOnReports
        ? trimRouteEnds(analysis.route)
        : analysis.route;
    return {
      workout: analysis.workout,
      analysis: { ...analysis, route },
      isRouteMissing: needsConsent && points.length === 0,
    };
  }

  /** A failure marks this run alone, unless it shows that no further run can be read either. */
  async function readListedRun(workout: Workout): Promise<ReportRun> {
    try {
      const run = await readRun(workout.id);
      consecutiveTimeoutCount = 0;
      return run;
    } catch (error) {
      const code = getHealthErrorCode(error);
      consecutiveTimeoutCount = code === 'timeout' ? consecutiveTimeoutCount + 1 : 0;
      const isStoreUnresponsive = consecutiveTimeoutCount >= MAX_CONSECUTIVE_TIMEOUT_COUNT;
      if (code === 'accessDenied' || code === 'locked' || isStoreUnresponsive) throw error;
      return { workout, analysis: null, isRouteMissing: false };
    }
  }

  return { readRun, readListedRun };
}
