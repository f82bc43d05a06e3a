import type { PeriodRange } from '@/src/features/periods/periodRange';
import type { ReportContext } from '@/src/types/report';
import type { Workout } from '@/src/types/workout';
import { formatInteger } from '@/src/utils/formatMetrics';

import { yieldToEventLoop } from './cancellation';
import type { Markup } from './html/markup';
import { renderPeriodPages } from './html/periodPages';
import { renderRunPages } from './html/runPages';
import { createMapLoader, REPORT_BUDGET_BYTES, RETRY_RESOLUTION_SCALE } from './mapBackgrounds';
import { createPeriodEntry, type PeriodEntry } from './periodBests';
import type { Chunk } from './printChunk';
import { createRunReader, type ReportRun } from './runReader';

type NumberedRun = ReportRun & { runNumber: number };

type PeriodChunk = Chunk & { runCount: number };

/** A chunk ends with the run that brings it to this many pages. */
const CHUNK_PAGE_COUNT = 20;
/** The printer is idle until the first chunk is rendered, so that chunk is short. */
const FIRST_CHUNK_PAGE_COUNT = 5;

/**
 * Renders the pages of a period report, one chunk at a time. The summary needs the page numbers and
 * the bests of all runs, so its pages come last, at the end of the final chunk.
 */
export function createPeriodRenderer(
  workouts: Workout[],
  range: PeriodRange,
  context: ReportContext,
) {
  const runCount = workouts.length;
  const { readListedRun } = createRunReader(context);
  const loadMap = createMapLoader(context, runCount);
  const entries: PeriodEntry[] = [];
  let runPageCount = 0;
  let summaryPages: Markup[] = [];
  let nextResolutionScale = 1;

  async function renderRun(run: NumberedRun, resolutionScale: number): Promise<Markup[]> {
    await yieldToEventLoop(context.signal);
    return renderRunPages(run, {
      ...context,
      label: `Run ${formatInteger(run.runNumber)} of ${formatInteger(runCount)}`,
      loadBackground: (route, size) => loadMap(route, size, resolutionScale),
    });
  }

  /** Returns null after the final chunk. */
  async function renderNextChunk(): Promise<PeriodChunk | null> {
    const resolutionScale = nextResolutionScale;
    const chunkPageCount = entries.length === 0 ? FIRST_CHUNK_PAGE_COUNT : CHUNK_PAGE_COUNT;
    const runs: NumberedRun[] = [];
    const runPages: Markup[] = [];
    while (entries.length < runCount && runPages.length < chunkPageCount) {
      const workout = workouts[entries.length];
      const run = { ...(await readListedRun(workout)), runNumber: entries.length + 1 };
      const pages = await renderRun(run, resolutionScale);
      runs.push(run);
      runPages.push(...pages);
      entries.push(createPeriodEntry(workout, run.analysis, runPageCount));
      runPageCount += pages.length;
      context.onProgress({ completedRunCount: entries.length, runCount });
    }
    if (runs.length === 0) return null;

    const isFinal = entries.length === runCount;
    if (isFinal) summaryPages = await renderPeriodPages({ ...context, range, entries });
    return {
      pages: [...runPages, ...summaryPages],
      runCount: runs.length,
      resolutionScale,
      async renderAgain(retryScale) {
        const pages: Markup[] = [];
        for (const run of runs) pages.push(...(await renderRun(run, retryScale)));
        return isFinal ? [...pages, ...summaryPages] : pages;
      },
    };
  }

  /** Lowers the resolution of later maps when a chunk took more than its share of the budget. */
  function recordPrintedSize(chunk: PeriodChunk, byteCount: number): void {
    const shareBytes = (REPORT_BUDGET_BYTES * chunk.runCount) / runCount;
    const fittingScale = chunk.resolutionScale * Math.sqrt(shareBytes / byteCount);
    nextResolutionScale = Math.max(
      RETRY_RESOLUTION_SCALE,
      Math.min(nextResolutionScale, fittingScale),
    );
  }

  return {
    renderNextChunk,
    recordPrintedSize,
    getContents: () => ({ entries, summaryPageCount: summaryPages.length }),
  };
}
