import { queryOptions, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { useServices } from '@/src/contexts/servicesContext';
import { useSettings } from '@/src/contexts/settingsContext';
import { analyzeRun } from '@/src/features/analysis/analyzeRun';
import { loadRunRecording } from '@/src/features/health/loadRunRecording';
import type { HealthSource } from '@/src/types/health';

import { HEALTH_DATA_QUERY_KEY } from './healthAccess';
import { THUMBNAIL_QUERY_KEY } from './routeThumbnail';

/** Can show the consent dialog. The key is outside the health data, so no refresh repeats it. */
function createRouteAccessQuery(queryClient: QueryClient, health: HealthSource, workoutId: string) {
  return queryOptions({
    queryKey: ['routeAccess', workoutId],
    queryFn: async () => {
      const isGranted = await health.requestRouteAccess(workoutId);
      if (isGranted) {
        void queryClient.invalidateQueries({
          queryKey: [...THUMBNAIL_QUERY_KEY, workoutId],
          predicate: ({ state }) => !state.data,
        });
      }
      return isGranted;
    },
    gcTime: 0,
  });
}

/** Loads and analyses a run that the user has opened. Only the bounded result is cached. */
export function useRunAnalysis(workoutId: string) {
  const { health } = useServices();
  const { unit } = useSettings().settings;
  const queryClient = useQueryClient();
  const routeAccessQuery = createRouteAccessQuery(queryClient, health, workoutId);
  // Keeps the answer in the cache for as long as the run is open.
  useQuery({ ...routeAccessQuery, enabled: false });

  return useQuery({
    queryKey: [...HEALTH_DATA_QUERY_KEY, 'runAnalysis', workoutId, unit],
    queryFn: async () => {
      await queryClient.ensureQueryData(routeAccessQuery);
      return analyzeRun(await loadRunRecording(health, workoutId), unit);
    },
    // The run may have been deleted in another app.
    refetchOnWindowFocus: 'always',
  });
}
