import { useQuery, useQueryClient } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useCallback } from 'react';

import { useServices } from '@/src/contexts/servicesContext';
import { withReadTimeout } from '@/src/features/health/withReadTimeout';
import { createThumbnailRoute } from '@/src/features/workouts/thumbnailRoute';
import type { Workout } from '@/src/types/workout';

import { HEALTH_DATA_QUERY_KEY } from './healthAccess';

export const THUMBNAIL_QUERY_KEY = [...HEALTH_DATA_QUERY_KEY, 'routeThumbnail'];

const MAX_CONCURRENT_READ_COUNT = 2;

const enqueueRead = pLimit(MAX_CONCURRENT_READ_COUNT);

/** Null while route consent is missing. A queued read is dropped when its row is recycled. */
export function useRouteThumbnail(workout: Workout, isVisible: boolean) {
  const { health } = useServices();
  return useQuery({
    queryKey: [...THUMBNAIL_QUERY_KEY, workout.id],
    queryFn: async ({ signal }) => {
      const points = await enqueueRead(() =>
        signal.aborted ? null : withReadTimeout(health.getRoute(workout.id)),
      );
      return points && createThumbnailRoute(workout, points);
    },
    enabled: workout.hasRoute && isVisible,
    staleTime: Infinity,
    gcTime: Infinity,
    refetchOnWindowFocus: false,
  });
}

/** Returns a function that marks null and failed thumbnails to be read again. */
export function useRetryMissingThumbnails(): () => void {
  const queryClient = useQueryClient();
  // `useFocusEffect` runs its callback again whenever the identity changes.
  return useCallback(() => {
    void queryClient.invalidateQueries({
      queryKey: THUMBNAIL_QUERY_KEY,
      predicate: ({ state }) => state.data === null || state.status === 'error',
    });
  }, [queryClient]);
}
