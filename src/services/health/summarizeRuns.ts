import pLimit from 'p-limit';

import type { Workout } from '@/src/types/workout';

const CONCURRENT_RUN_COUNT = 6;

/** Resolves the summaries newest first. After a rejection, no further summary is started. */
export async function summarizeRuns<Run extends { start: number }>(
  runs: Run[],
  summarize: (run: Run) => Promise<Workout>,
): Promise<Workout[]> {
  const limit = pLimit(CONCURRENT_RUN_COUNT);
  const newestFirst = [...runs].sort((first, second) => second.start - first.start);
  try {
    return await limit.map(newestFirst, summarize);
  } finally {
    limit.clearQueue();
  }
}
