import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/src/contexts/servicesContext';
import { withReadTimeout } from '@/src/features/health/withReadTimeout';
import {
  DUPLICATE_SEARCH_MARGIN_MS,
  getDuplicateSourceNames,
} from '@/src/features/workouts/duplicates';
import type { Workout } from '@/src/types/workout';

import { HEALTH_DATA_QUERY_KEY } from './healthAccess';

/** The other sources that recorded `workout`. Empty while loading and after a failed read. */
export function useDuplicateSourceNames(workout: Workout): string[] {
  const { health } = useServices();
  const { data } = useQuery({
    queryKey: [...HEALTH_DATA_QUERY_KEY, 'duplicateSources', workout.id],
    queryFn: async () => {
      const from = new Date(workout.start.getTime() - DUPLICATE_SEARCH_MARGIN_MS);
      const candidates = await withReadTimeout(health.listRuns(from, workout.end));
      return getDuplicateSourceNames(workout, candidates);
    },
  });
  return data ?? [];
}
