import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { promisify } from 'node:util';

import { expect, test } from '@playwright/test';

import { createReportContext } from '@/dev/cli/createReportContext';
import { createFixedRuns, createSpreadRuns, ULTRA_PLAN } from '@/dev/samples/sampleSets';
import { launchChromiumPrinter } from '@/dev/server/chromiumPrinter';
import { getCalendarRange } from '@/src/features/periods/periodRange';
import { createReport } from '@/src/features/report/createReport';
import { buildSampleRun, RUN_START } from '@/tests/support/buildSampleRun';
import { readPdf } from '@/tests/support/readPdf';

const LONGEST_RUN = buildSampleRun({ ...ULTRA_PLAN, repetitionCount: 29 });
const DENSEST_RUN = buildSampleRun({
  id: 'densest',
  distanceM: 400_000,
  durationSec: 200_000,
  repetitionCount: 99,
});
const YEAR = getCalendarRange('year', RUN_START, 1);

let printer;

test.beforeAll(async () => {
  printer = await launchChromiumPrinter();
});

test.afterAll(() => printer.close());

/** Prints one run, or the year of several. Returns the PDF's content and the HTML of each chunk. */
async function printRuns(runs, contextOverrides = {}) {
  const documents = [];
  const context = createReportContext(runs, (html) => {
    documents.push(html);
    return printer.printHtml(html);
  });
  const workoutIds = runs.map(({ workout }) => workout.id);
  const request =
    runs.length === 1
      ? { kind: 'run', workoutId: workoutIds[0] }
      : { kind: 'period', ...YEAR, workoutIds };
  const { bytes } = await createReport(request, { ...context, ...contextOverrides });
  return { ...(await readPdf(bytes)), documents };
}

/** Runs in the browser. Returns the text of each box whose content extends beyond it. */
function findOverflowingBoxes() {
  const boxes = document.querySelectorAll('.page, header, section, .tile, .row > *, .notice');
  return [...boxes]
    .filter(
      (box) => box.scrollHeight > box.clientHeight + 2 || box.scrollWidth > box.clientWidth + 2,
    )
    .map(
      (box) =>
        `${box.tagName}.${box.className}: ${box.textContent.replace(/\s+/g, ' ').slice(0, 80)}`,
    );
}

const UNIT_SETTINGS = [
  { unit: 'km', uses24HourClock: true },
  { unit: 'mi', uses24HourClock: false },
];

for (const { unit, uses24HourClock } of UNIT_SETTINGS) {
  test(`no content overflows its box in ${unit}`, async ({ page }) => {
    const unreadableRun = {
      workout: buildSampleRun({ id: 'unreadable' }).workout,
      getRecording: () => {
        throw new Error('Malformed recording');
      },
    };
    const runs = [
      LONGEST_RUN,
      DENSEST_RUN,
      unreadableRun,
      buildSampleRun({ id: 'half-marathon', distanceM: 21_100, durationSec: 6300 }),
      buildSampleRun({ id: 'short', distanceM: 300, durationSec: 90, sourceName: 'W'.repeat(300) }),
      ...createFixedRuns(new Date(2026, 8, 30)),
    ];

    const { documents } = await printRuns(runs, {
      settings: { unit, showMapBackgrounds: true, hideRouteEndsOnReports: false },
      locale: { weekStartsOn: 1, uses24HourClock },
    });

    for (const html of documents) {
      await page.setContent(html);
      expect(await page.evaluate(findOverflowingBoxes)).toEqual([]);
    }
  });
}

test('160 km with 60 stages takes six pages at most', async () => {
  const { pages, text } = await printRuns([LONGEST_RUN]);

  expect(pages.length).toBeLessThanOrEqual(6);
  expect(text).toContain('60 cool-down');
  expect(text).toMatch(/ 160 \d+:\d\d /);
});

test('400 km with 200 stages takes six pages at most', async () => {
  const { pages, text } = await printRuns([DENSEST_RUN]);

  expect(pages.length).toBeLessThanOrEqual(6);
  expect(text).toContain('200 cool-down');
  expect(text).toMatch(/ 400 \d+:\d\d /);
});

test('every page that continues a table repeats its column headers', async () => {
  const { pages } = await printRuns([LONGEST_RUN]);

  const continuations = pages.filter(({ text }) => text.includes('(continued)'));
  expect(continuations.length).toBeGreaterThan(1);
  for (const { text } of continuations) {
    expect(text).toMatch(/\(continued\) .*?(# stage time distance pace bpm|km pace bpm elev m)/);
  }
});

test('pages are numbered through all chunks', async () => {
  const { pages, documents } = await printRuns(createSpreadRuns(25, RUN_START, 60));

  expect(documents.length).toBeGreaterThan(1);
  pages.forEach(({ text }, index) =>
    expect(text).toMatch(new RegExp(`runprint · .* ${index + 1} / ${pages.length}$`)),
  );
});

test('a period report has a bookmark for its summary and for each run', async () => {
  const { bookmarks, pages } = await printRuns(createSpreadRuns(3, RUN_START, 7));

  expect(bookmarks.map(({ pageIndex }) => pages[pageIndex].text.slice(0, 10))).toEqual([
    'period rep',
    'run 1 of 3',
    'run 2 of 3',
    'run 3 of 3',
  ]);
});

test('the document has a title', async () => {
  const { title } = await printRuns([buildSampleRun()]);

  expect(title).toBe('Workout report: Sunday 11 January 2026, 5.00 km');
});

test('a source name with markup and another script is printed as text', async () => {
  const { text } = await printRuns([buildSampleRun({ sourceName: '<b>Бег</b> & Côte' })]);

  expect(text.replaceAll(' ', '')).toContain('recordedby<b>бег</b>&côte');
});

test('the printer runs no script', async () => {
  const bytes = await printer.printHtml('static<script>document.write(" scripted")</script>');

  expect((await readPdf(bytes)).text).toBe('static');
});

test('the printer sends no request', async () => {
  const requestedUrls = [];
  const server = createServer((request, response) => {
    requestedUrls.push(request.url);
    response.end();
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));

  await printer.printHtml(`<img src="http://127.0.0.1:${server.address().port}/image.png">`);

  server.close();
  expect(requestedUrls).toEqual([]);
});

test('the report command prints a period report of runs that are decades apart', async () => {
  const createRunFile = async (year) => {
    const filePath = test.info().outputPath(`${year}.json`);
    const run = {
      start: `${year}-06-15T10:00:00Z`,
      end: `${year}-06-15T10:25:00Z`,
      durationSec: 1500,
      distanceM: 5000,
      energyKcal: null,
      avgHeartRate: null,
      isIndoor: true,
      pauses: [],
      route: [],
      heartRate: [],
      distance: [],
      stages: [],
      dynamics: {
        avgStrideLengthM: null,
        avgVerticalOscillationCm: null,
        avgGroundContactMs: null,
        avgPowerW: null,
        avgCadenceSpm: null,
      },
    };
    await writeFile(filePath, JSON.stringify(run));
    return filePath;
  };
  const filePaths = await Promise.all([1990, 2026].map(createRunFile));
  const outputPath = test.info().outputPath('report.pdf');

  await promisify(execFile)('npm', [
    'run',
    '-s',
    'report',
    '--',
    '--output',
    outputPath,
    ...filePaths,
  ]);

  const { pages } = await readPdf(await readFile(outputPath));
  expect(pages).toHaveLength(2);
  expect(pages[0].text).toMatch(/runs 2 distance 10\.00 km .* distance per year/);
});
