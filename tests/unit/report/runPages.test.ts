import { range } from 'd3-array';
import fc from 'fast-check';

import { analyzeRun } from '@/src/features/analysis/analyzeRun';
import { renderPages } from '@/src/features/report/html/pages';
import { createRunContent } from '@/src/features/report/html/runPages';
import { buildSampleRun } from '@/tests/support/buildSampleRun';

const ANALYSIS = analyzeRun(buildSampleRun({ repetitionCount: 2 }).getRecording(), 'km');

const OPTIONS = {
  label: 'Workout report',
  settings: { unit: 'km', hideRouteEndsOnReports: false },
  locale: { uses24HourClock: true },
  loadBackground: async () => ({ fallbackReason: 'offline' }),
};

const OPTIONAL_FIELDS = ['route', 'paceSeries', 'heartRateSeries', 'elevationSeries', 'dynamics'];

async function renderSources(overrides) {
  const analysis = { ...ANALYSIS, ...overrides };
  const pages = await renderPages(
    createRunContent({ workout: analysis.workout, analysis }, OPTIONS),
  );
  return pages.map(({ source }) => source);
}

const buildSplits = (count) =>
  range(count).map((index) => ({ ...ANALYSIS.splits[0], index: index + 1 }));
const buildStages = (count) =>
  range(count).map((index) => ({ ...ANALYSIS.stages[index % 6], index: index + 1 }));

function checkRuns(maxCounts, check) {
  const runs = fc.record({
    splits: fc.integer({ min: 0, max: maxCounts.splits }).map(buildSplits),
    stages: fc.integer({ min: 0, max: maxCounts.stages }).map(buildStages),
    missingFields: fc.subarray(OPTIONAL_FIELDS),
  });
  const property = fc.asyncProperty(runs, async ({ missingFields, ...tables }) => {
    const missing = Object.fromEntries(missingFields.map((field) => [field, null]));
    check(await renderSources({ ...tables, ...missing }), tables);
  });
  return fc.assert(property, { seed: 5, numRuns: 60 });
}

test('any number of splits and stages takes six pages at most', () =>
  checkRuns({ splits: 600, stages: 300 }, (pages) => expect(pages.length).toBeLessThanOrEqual(6)));

test.each([
  [170, 60],
  [170, 201],
  [451, 60],
  [451, 201],
])('%i splits and %i stages take six pages at most', async (splitCount, stageCount) => {
  const tables = { splits: buildSplits(splitCount), stages: buildStages(stageCount) };

  expect((await renderSources(tables)).length).toBeLessThanOrEqual(6);
});

test.each([
  [{ splits: buildSplits(1000) }, 'the first 450 of 1,000 splits'],
  [{ stages: buildStages(201) }, 'the first 200 of 201 interval stages'],
])('a table that is cut says so, case %#', async (tables, expectedNotice) => {
  expect((await renderSources(tables)).join('')).toContain(expectedNotice);
});

test('up to a half marathon with 14 stages takes two pages at most', () =>
  checkRuns({ splits: 22, stages: 14 }, (pages) => expect(pages.length).toBeLessThanOrEqual(2)));

test('each split and each stage has one row', () =>
  checkRuns({ splits: 450, stages: 200 }, (pages, { splits, stages }) => {
    const rows = pages.join('').match(/class="row (highlighted)?"/g) ?? [];
    expect(rows).toHaveLength(splits.length + stages.length);
  }));

test('no missing value is printed as a placeholder of the language', () =>
  checkRuns({ splits: 30, stages: 10 }, (pages) =>
    expect(pages.join('')).not.toMatch(/NaN|Infinity|undefined|null/),
  ));

test('a half marathon with everything recorded takes one page', async () => {
  expect(await renderSources({ splits: buildSplits(22), stages: [] })).toHaveLength(1);
});

test('a column without any value is left out', async () => {
  const splits = ANALYSIS.splits.map((split) => ({ ...split, elevDeltaM: null }));

  expect((await renderSources({})).join('')).toContain('Elev m');
  expect((await renderSources({ splits })).join('')).not.toContain('Elev m');
});
