import { range } from 'd3-array';
import fc from 'fast-check';

import { analyzeRun } from '@/src/features/analysis/analyzeRun';
import { renderRunPages } from '@/src/features/report/html/runPages';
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
  const pages = await renderRunPages({ workout: analysis.workout, analysis }, OPTIONS);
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

test('up to 161 splits and 60 stages take six pages at most', () =>
  checkRuns({ splits: 161, stages: 60 }, (pages) => expect(pages.length).toBeLessThanOrEqual(6)));

test('up to a half marathon with 14 stages takes two pages at most', () =>
  checkRuns({ splits: 22, stages: 14 }, (pages) => expect(pages.length).toBeLessThanOrEqual(2)));

test('each split and each stage has one row', () =>
  checkRuns({ splits: 161, stages: 60 }, (pages, { splits, stages }) => {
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
