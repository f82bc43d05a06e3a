import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/src/contexts/servicesContext';
import { withReadTimeout } from '@/src/features/health/withReadTimeout';
import type { HealthAccess } from '@/src/types/health';

export const HEALTH_ACCESS_QUERY_KEY = ['healthAccess'];

/** Prefix of every query that holds health data. */
export const HEALTH_DATA_QUERY_KEY = ['healthData'];

export function canReadRuns(access: HealthAccess | undefined): boolean {
  return access === 'granted' || access === 'unknown';
}

/** Checked again on each return to the foreground, such as from the system settings. */
export function useHealthAccess() {
  const { health } = useServices();
  return useQuery({
    queryKey: HEALTH_ACCESS_QUERY_KEY,
    queryFn: () => withReadTimeout(health.getAccess()),
    refetchOnWindowFocus: 'always',
    retryOnMount: false,
  });
}

export function useRequestHealthAccess() {
  const { health } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => health.requestAccess(),
    onSuccess: async (access) => {
      // Closing the system prompt starts a foreground check, whose result may be older.
      await queryClient.cancelQueries({ queryKey: HEALTH_ACCESS_QUERY_KEY });
      queryClient.setQueryData(HEALTH_ACCESS_QUERY_KEY, access);
      await queryClient.invalidateQueries({ queryKey: HEALTH_DATA_QUERY_KEY });
    },
  });
}
