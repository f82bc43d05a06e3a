import type { ReportContext, ReportPdf } from '@/src/types/report';

import { throwIfCancelled } from './cancellation';
import { renderPages } from './html/pages';
import { createRunContent } from './html/runPages';
import { createMapLoader } from './mapBackgrounds';
import { createPdfAssembler } from './pdfAssembler';
import { printChunk } from './printChunk';
import { getRunReportNames } from './reportNames';
import { createRunReader } from './runReader';

export async function printRunReport(
  workoutId: string,
  context: ReportContext,
): Promise<ReportPdf> {
  const run = await createRunReader(context).readRun(workoutId);
  throwIfCancelled(context.signal);

  const loadMap = createMapLoader(context, 1);
  const renderAtScale = (resolutionScale: number) =>
    renderPages(
      createRunContent(run, {
        ...context,
        label: 'Workout report',
        loadBackground: (route, size) => loadMap(route, size, resolutionScale),
      }),
    );
  const pages = await renderAtScale(1);
  context.onProgress({ completedRunCount: 1, runCount: 1 });

  const bytes = await printChunk(
    { pages, resolutionScale: 1, renderAgain: renderAtScale },
    context,
  );
  const { title, ...names } = getRunReportNames(run.workout, context.settings.unit);
  const assembler = await createPdfAssembler(title);
  await assembler.appendChunk(bytes, pages.length);
  return { ...names, ...(await assembler.save()) };
}
