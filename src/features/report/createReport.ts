import { HealthError } from '@/src/features/health/healthError';
import { withReadTimeout } from '@/src/features/health/withReadTimeout';
import { countDays, MAX_PERIOD_DAY_COUNT } from '@/src/features/periods/periodRange';
import type { ReportRequest } from '@/src/types/navigation';
import type { ReportContext, ReportPdf } from '@/src/types/report';

import { throwIfCancelled } from './cancellation';
import { printPeriodReport } from './printPeriodReport';
import { printRunReport } from './printRunReport';

async function printReport(request: ReportRequest, context: ReportContext): Promise<ReportPdf> {
  if (request.kind === 'run') return printRunReport(request.workoutId, context);

  const dayCount = countDays(request);
  if (dayCount > MAX_PERIOD_DAY_COUNT) {
    throw new RangeError(`Period too long: dayCount=${dayCount}, max=${MAX_PERIOD_DAY_COUNT}`);
  }
  const listedWorkouts = await withReadTimeout(
    context.health.listRuns(new Date(request.from), new Date(request.to)),
  );
  // A run that was deleted after the request is left out, as it is from the list.
  const requestedIds = new Set(request.workoutIds);
  const workouts = listedWorkouts.filter(({ id }) => requestedIds.has(id));
  if (workouts.length === 0) throw new HealthError('notFound');
  return printPeriodReport(workouts, request, context);
}

/** The entry point of the report code. It rejects once `context.signal` is aborted. */
export async function createReport(
  request: ReportRequest,
  context: ReportContext,
): Promise<ReportPdf> {
  const pdf = await printReport(request, context);
  throwIfCancelled(context.signal);
  return pdf;
}
