import { useState } from 'react';

import { useRunAnalysis } from '@/src/hooks/queries/runAnalysis';
import type { RunAnalysis } from '@/src/types/analysis';

/**
 * Returns the first up-to-date analysis and keeps it. A stale one from the cache is not used, and a
 * later read, which fails if the run has been deleted, changes nothing on the open card.
 */
export function useOpeningAnalysis(workoutId: string) {
  const { data, error, isSuccess, isFetching, refetch } = useRunAnalysis(workoutId);
  const [analysis, setAnalysis] = useState<RunAnalysis | null>(null);
  if (!analysis && isSuccess && !isFetching) setAnalysis(data);

  return { analysis, error: analysis || isFetching ? null : error, refetch };
}
