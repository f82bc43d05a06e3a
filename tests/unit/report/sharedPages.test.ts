import { range } from 'd3-array';

import { createReport } from '@/src/features/report/createReport';
import { buildSampleRun } from '@/tests/support/buildSampleRun';
import {
  buildPeriodRequest,
  createTestReportContext,
  getPrintedText,
} from '@/tests/support/createTestReportContext';
import { buildFakeRun } from '@/tests/support/homeScreens';

/** Runs without samples, one per day, newest first. The oldest is on 1 January 2026. */
function buildTotalsOnlyRuns(runCount) {
  return range(runCount, 0, -1).map((day) =>
    buildFakeRun(`totals-${day}`, `2026-01-${String(day).padStart(2, '0')}T07:00`),
  );
}

async function printRuns(runs) {
  const context = createTestReportContext(runs);
  const { pageCount } = await createReport(buildPeriodRequest(runs), context);
  const text = getPrintedText(context.printer);
  const listedPageNumbers = [...text.matchAll(/ (\d+) (?=\w{3} \d+ Jan 2026 07:00|Runprint ·)/g)];
  return { pageCount, text, listedPageNumbers: listedPageNumbers.map(([, page]) => Number(page)) };
}

test('runs with only totals share pages, five to a page', async () => {
  const { listedPageNumbers } = await printRuns(buildTotalsOnlyRuns(12));

  expect(listedPageNumbers).toEqual([2, 2, 2, 2, 2, 3, 3, 3, 3, 3, 4, 4]);
});

test('each run on a shared page has its own heading', async () => {
  const { text } = await printRuns(buildTotalsOnlyRuns(3));

  expect(text.match(/Run \d of 3/g)).toEqual(['Run 1 of 3', 'Run 2 of 3', 'Run 3 of 3']);
});

test('a short run is listed with the last page of the run that it follows', async () => {
  const runs = [buildSampleRun({ repetitionCount: 6 }), ...buildTotalsOnlyRuns(1)];

  const { pageCount, listedPageNumbers } = await printRuns(runs);

  expect(listedPageNumbers).toEqual([2, 3]);
  expect(pageCount).toBe(3);
});

test('a run that does not fit below the previous one starts a page', async () => {
  const runs = [buildFakeRun('totals', '2026-01-20T07:00'), buildSampleRun()];

  expect((await printRuns(runs)).listedPageNumbers).toEqual([2, 3]);
});

test('the footer of a shared page names the period instead of one run', async () => {
  const { text } = await printRuns(buildTotalsOnlyRuns(2));

  expect(text.match(/Runprint · \S+/g)).toEqual(['Runprint · 2026', 'Runprint · 2026']);
});
