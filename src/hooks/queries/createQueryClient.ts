import { QueryCache, QueryClient } from '@tanstack/react-query';

import { getHealthErrorCode } from '@/src/features/health/healthError';

import { HEALTH_ACCESS_QUERY_KEY } from './healthAccess';

const STALE_TIME_MS = 60_000;

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError: (error, { queryKey }) => {
        if (getHealthErrorCode(error) === 'accessDenied' && queryKey !== HEALTH_ACCESS_QUERY_KEY) {
          void queryClient.invalidateQueries({ queryKey: HEALTH_ACCESS_QUERY_KEY });
        }
      },
    }),
    defaultOptions: {
      // Every read is local, and an automatic retry would use up the Health Connect quota.
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS },
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}
