import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { useServices } from '@/src/contexts/servicesContext';
import { useSettings } from '@/src/contexts/settingsContext';
import { analyzeRun } from '@/src/features/analysis/analyzeRun';
import { loadRunRecording } from '@/src/features/health/loadRunRecording';
import type { HealthSource } from '@/src/types/health';

import { HEALTH_DATA_QUERY_KEY } from './healthAccess';

export function useRunAnalysis(workoutId: string) {
  const { health } = useServices();
  const { unit } = useSettings().settings;
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [...HEALTH_DATA_QUERY_KEY, 'runAnalysis', workoutId, unit],
    queryFn: async () => {
      await requestRouteAccessOnce(queryClient, health, workoutId);
      return analyzeRun(await loadRunRecording(health, workoutId), unit);
    },
    refetchOnWindowFocus: 'always',
  });
}

function requestRouteAccessOnce(queryClient: QueryClient, health: HealthSource, id: string) {
  return queryClient.ensureQueryData({
    queryKey: ['routeAccess', id],
    queryFn: () => health.requestRouteAccess(id),
  });
}
