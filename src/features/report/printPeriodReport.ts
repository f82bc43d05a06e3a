import type { PeriodRange } from '@/src/features/periods/periodRange';
import type { ReportContext, ReportPdf } from '@/src/types/report';
import type { Workout } from '@/src/types/workout';

import { throwIfCancelled } from './cancellation';
import { createPdfAssembler } from './pdfAssembler';
import { createPeriodRenderer } from './periodRenderer';
import { printChunk } from './printChunk';
import { getPeriodReportNames, getRunReportNames } from './reportNames';

/** `workouts` is newest first and not empty. */
export async function printPeriodReport(
  workouts: Workout[],
  range: PeriodRange,
  context: ReportContext,
): Promise<ReportPdf> {
  const { title, ...names } = getPeriodReportNames(range, workouts.length);
  const assembler = await createPdfAssembler(title);
  const renderer = createPeriodRenderer(workouts, range, context);

  // The printer works outside the JavaScript thread. Meanwhile, this thread merges the previous
  // chunk and renders the next.
  let chunk = await renderer.renderNextChunk();
  let pendingMerge = Promise.resolve();
  while (chunk) {
    const pendingPrint = printChunk(chunk, context);
    const pendingChunk = renderer.renderNextChunk();
    // Waiting for all three means that no work continues behind a failure.
    await Promise.allSettled([pendingPrint, pendingChunk, pendingMerge]);
    await pendingMerge;
    const bytes = await pendingPrint;
    const nextChunk = await pendingChunk;
    throwIfCancelled(context.signal);
    renderer.recordPrintedSize(chunk, bytes.length);
    pendingMerge = assembler.appendChunk(bytes, chunk.pages.length);
    chunk = nextChunk;
  }
  await pendingMerge;

  const { entries, summaryPageCount } = renderer.getContents();
  const runBookmarks = entries.map(({ workout, pageOffset }) => ({
    title: getRunReportNames(workout, context.settings.unit).summary,
    pageIndex: summaryPageCount + pageOffset,
  }));
  assembler.moveLastPagesToFront(summaryPageCount);
  const pdf = await assembler.save([{ title: 'Summary', pageIndex: 0 }, ...runBookmarks]);
  return { ...names, ...pdf };
}
