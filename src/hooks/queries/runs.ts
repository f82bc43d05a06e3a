import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/src/contexts/servicesContext';
import { withReadTimeout } from '@/src/features/health/withReadTimeout';
import { isInRange, type PeriodRange } from '@/src/features/periods/periodRange';
import { DUPLICATE_SEARCH_MARGIN_MS, removeDuplicates } from '@/src/features/workouts/duplicates';

import { HEALTH_DATA_QUERY_KEY } from './healthAccess';

/** The runs that start in `range`, newest first, with duplicates removed. */
export function useRuns(range: PeriodRange) {
  const { health } = useServices();
  return useQuery({
    queryKey: [...HEALTH_DATA_QUERY_KEY, 'runs', range.from, range.to],
    queryFn: async () => {
      const from = new Date(range.from - DUPLICATE_SEARCH_MARGIN_MS);
      const to = new Date(range.to + DUPLICATE_SEARCH_MARGIN_MS);
      const workouts = await withReadTimeout(health.listRuns(from, to));
      return removeDuplicates(workouts).filter(({ start }) => isInRange(start, range));
    },
    // A runner returns from their running app to find the run that they have just saved.
    refetchOnWindowFocus: 'always',
    structuralSharing: false,
  });
}

export type RunsQuery = ReturnType<typeof useRuns>;
