import type { ReportContext } from '@/src/types/report';
import type { Workout } from '@/src/types/workout';

import { yieldToEventLoop } from './cancellation';
import { createRunReader, type ReportRun } from './runReader';

export type NumberedRun = ReportRun & { runNumber: number };

/** Consecutive runs. Those after the first are printed on the first run's last page. */
export type RunGroup = NumberedRun[];

/** Reads `workouts` in order and reports the progress. A run joins a group if it adds no page. */
export function createRunGroupReader(
  workouts: Workout[],
  context: ReportContext,
  countGroupPages: (group: RunGroup) => number,
) {
  const { readListedRun } = createRunReader(context);
  const runCount = workouts.length;
  let readRunCount = 0;
  /** The run that did not fit into the previous group. */
  let nextRun: NumberedRun | null = null;

  async function readNextRun(): Promise<NumberedRun | null> {
    if (readRunCount === runCount) return null;
    const run = await readListedRun(workouts[readRunCount]);
    readRunCount += 1;
    context.onProgress({ completedRunCount: readRunCount, runCount });
    await yieldToEventLoop(context.signal);
    return { ...run, runNumber: readRunCount };
  }

  /** Returns null after the final group. */
  return async function readNextGroup(): Promise<RunGroup | null> {
    const firstRun = nextRun ?? (await readNextRun());
    if (!firstRun) return null;
    const group = [firstRun];
    const pageCount = countGroupPages(group);
    nextRun = await readNextRun();
    while (nextRun && countGroupPages([...group, nextRun]) === pageCount) {
      group.push(nextRun);
      nextRun = await readNextRun();
    }
    return group;
  };
}
