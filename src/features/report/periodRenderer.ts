import { formatPeriodLabel } from '@/src/features/periods/periodLabel';
import type { PeriodRange } from '@/src/features/periods/periodRange';
import type { ReportContext } from '@/src/types/report';
import type { Workout } from '@/src/types/workout';
import { formatInteger } from '@/src/utils/formatMetrics';

import { throwIfCancelled } from './cancellation';
import type { Markup } from './html/markup';
import { PAGE_BODY_HEIGHTS } from './html/pageGeometry';
import { joinContents, renderPages, type PageContent } from './html/pages';
import { renderPeriodPages } from './html/periodPages';
import { createRunContent } from './html/runPages';
import { createMapLoader, REPORT_BUDGET_BYTES, RETRY_RESOLUTION_SCALE } from './mapBackgrounds';
import { countPages } from './pagination';
import { createPeriodEntry, type PeriodEntry } from './periodBests';
import type { Chunk } from './printChunk';
import { createRunGroupReader, type RunGroup } from './runGroupReader';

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
  const loadMap = createMapLoader(context, runCount);
  const readNextGroup = createRunGroupReader(workouts, context, (group) =>
    countPages(createContent(group, 1).sections, PAGE_BODY_HEIGHTS),
  );
  const entries: PeriodEntry[] = [];
  let runPageCount = 0;
  let summaryPages: Markup[] = [];
  let nextResolutionScale = 1;

  function createContent(group: RunGroup, resolutionScale: number): PageContent {
    const contents = group.map((run) =>
      createRunContent(run, {
        ...context,
        label: `Run ${formatInteger(run.runNumber)} of ${formatInteger(runCount)}`,
        loadBackground: (route, size) => loadMap(route, size, resolutionScale),
      }),
    );
    return joinContents(contents);
  }

  function renderGroup(group: RunGroup, resolutionScale: number): Promise<Markup[]> {
    throwIfCancelled(context.signal);
    return renderPages(createContent(group, resolutionScale), formatPeriodLabel(range));
  }

  function recordEntries(group: RunGroup, pageCount: number): void {
    group.forEach(({ runNumber, analysis }, index) => {
      const pageOffset = runPageCount + (index === 0 ? 0 : pageCount - 1);
      entries.push(createPeriodEntry(workouts[runNumber - 1], analysis, pageOffset));
    });
    runPageCount += pageCount;
  }

  /** Returns null after the final chunk. */
  async function renderNextChunk(): Promise<PeriodChunk | null> {
    const resolutionScale = nextResolutionScale;
    const chunkPageCount = entries.length === 0 ? FIRST_CHUNK_PAGE_COUNT : CHUNK_PAGE_COUNT;
    const groups: RunGroup[] = [];
    const runPages: Markup[] = [];
    while (runPages.length < chunkPageCount) {
      const group = await readNextGroup();
      if (!group) break;
      const pages = await renderGroup(group, resolutionScale);
      groups.push(group);
      runPages.push(...pages);
      recordEntries(group, pages.length);
    }
    if (groups.length === 0) return null;

    const isFinal = entries.length === runCount;
    if (isFinal) summaryPages = await renderPeriodPages({ ...context, range, entries });
    return {
      pages: [...runPages, ...summaryPages],
      runCount: groups.flat().length,
      resolutionScale,
      async renderAgain(retryScale) {
        const pages: Markup[] = [];
        for (const group of groups) pages.push(...(await renderGroup(group, retryScale)));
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
