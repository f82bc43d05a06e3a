import { PDFDocument } from '@cantoo/pdf-lib';
import { addDays } from 'date-fns/addDays';

import { HealthError } from '@/src/features/health/healthError';
import { createReport } from '@/src/features/report/createReport';
import { buildSampleRun, buildSampleRuns, RUN_START } from '@/tests/support/buildSampleRun';
import {
  buildPeriodRequest,
  createTestReportContext,
  getPrintedText,
} from '@/tests/support/createTestReportContext';
import { countHtmlPages, createBlankPdf } from '@/tests/support/createTestReportServices';

function setUp(runs) {
  const context = createTestReportContext(runs);
  const printReport = () => createReport(buildPeriodRequest(runs), context);
  const printText = async () => {
    await printReport();
    return getPrintedText(context.printer);
  };
  return { context, printReport, printText };
}

function failHeartRateReads(context, error, failingIds) {
  const { getHeartRate } = context.health;
  context.health.getHeartRate = (id) =>
    failingIds.includes(id) ? Promise.reject(error) : getHeartRate(id);
}

/** Like Health Connect, returns a route only after the dialog for that run was accepted. */
function requireRouteConsent({ health }, isAccepted) {
  const { getRoute } = health;
  const consentedIds = new Set();
  health.getRoute = async (id) => (consentedIds.has(id) ? getRoute(id) : null);
  health.requestRouteAccess = jest.fn(async (id) => {
    if (isAccepted) consentedIds.add(id);
    return isAccepted;
  });
}

describe('summary', () => {
  const runs = [
    buildSampleRun({ id: 'fast', start: addDays(RUN_START, 2), durationSec: 1200 }),
    buildSampleRun({ id: 'intervals', start: addDays(RUN_START, 1), repetitionCount: 6 }),
    buildSampleRun({ id: 'long', distanceM: 10_000, durationSec: 3300 }),
  ];

  test('shows the totals', async () => {
    expect(await setUp(runs).printText()).toContain(
      'Runs 3 Distance 20.00 km Time 1:40:00 Average pace 5:00 /km',
    );
  });

  test('names the date and page of each best run', async () => {
    const text = await setUp(runs).printText();

    expect(text).toContain('Longest distance 10.00 km 11 Jan · p. 5');
    expect(text).toContain('Fastest pace 4:00 /km 13 Jan · p. 2');
  });

  test('takes the fastest effort of each distance from any run', async () => {
    const text = await setUp(runs).printText();

    expect(text).toContain('5 km 20:00 13 Jan · p. 2 10 km 55:00 11 Jan · p. 5');
  });

  test('lists the runs newest first, with their first pages', async () => {
    const text = await setUp(runs).printText();

    const rows = [...text.matchAll(/(\d+) Jan 2026 07:00 .*? \d+ m (\d+)/g)];
    expect(rows.map(([, day, pageNumber]) => [day, pageNumber])).toEqual([
      ['13', '2'],
      ['12', '3'],
      ['11', '5'],
    ]);
  });

  test('is printed last and moved to the front', async () => {
    const { bytes } = await setUp(buildSampleRuns(2)).printReport();

    const pages = (await PDFDocument.load(bytes)).getPages();
    expect(pages.map((page) => page.getWidth())).toEqual([598, 596, 597]);
  });

  test('is moved whole when every page overflows its paper', async () => {
    const { context, printReport } = setUp(buildSampleRuns(2));
    context.printer.mockImplementation((html) => createBlankPdf(2 * countHtmlPages(html)));

    const pages = (await PDFDocument.load((await printReport()).bytes)).getPages();

    expect(pages.map((page) => page.getWidth())).toEqual([600, 601, 596, 597, 598, 599]);
  });
});

describe('request', () => {
  test('the file name has the first and the last day', async () => {
    const { fileName } = await setUp(buildSampleRuns(1)).printReport();

    expect(fileName).toBe('runprint-2026-01-01-to-2026-12-31.pdf');
  });

  test('a run that was not requested, such as a duplicate, is left out', async () => {
    const runs = buildSampleRuns(3);

    const pdf = await createReport(
      buildPeriodRequest(runs.slice(1)),
      createTestReportContext(runs),
    );

    expect(pdf.summary).toBe('2026 · 2 runs');
  });

  test('a period whose runs were all deleted rejects', async () => {
    const pendingPdf = createReport(
      buildPeriodRequest(buildSampleRuns(2)),
      createTestReportContext([]),
    );

    await expect(pendingPdf).rejects.toMatchObject({ code: 'notFound' });
  });

  test('a period of 367 days is refused', async () => {
    const request = buildPeriodRequest([]);
    const to = addDays(request.from, 367).getTime();

    await expect(createReport({ ...request, to }, createTestReportContext([]))).rejects.toThrow(
      'dayCount=367',
    );
  });
});

describe('unreadable runs', () => {
  test('the run is marked and the others print', async () => {
    const { context, printText } = setUp(buildSampleRuns(3));
    failHeartRateReads(context, new HealthError('unavailable'), ['run-2']);

    const text = await printText();

    expect(text).toMatch(/Run 2 of 3 .{0,200}details of this run could not be read/);
    expect(text.match(/Splits/g)).toHaveLength(2);
  });

  test('the totals still include the run', async () => {
    const { context, printText } = setUp(buildSampleRuns(3));
    failHeartRateReads(context, new HealthError('unavailable'), ['run-2']);

    expect(await printText()).toMatch(/Runs 3 Distance 3\.60 km .* details of 1 run could not/);
  });

  test.each(['accessDenied', 'locked'])('code %s rejects the report', async (code) => {
    const { context, printReport } = setUp(buildSampleRuns(3));
    failHeartRateReads(context, new HealthError(code), ['run-2']);

    await expect(printReport()).rejects.toMatchObject({ code });
  });

  test('three consecutive timeouts reject the report', async () => {
    const { context, printReport } = setUp(buildSampleRuns(4));
    failHeartRateReads(context, new HealthError('timeout'), ['run-1', 'run-2', 'run-3']);

    await expect(printReport()).rejects.toMatchObject({ code: 'timeout' });
  });

  test('timeouts with a success between them do not reject', async () => {
    const { context, printReport } = setUp(buildSampleRuns(4));
    failHeartRateReads(context, new HealthError('timeout'), ['run-1', 'run-2', 'run-4']);

    await expect(printReport()).resolves.toMatchObject({ summary: '2026 · 4 runs' });
  });
});

describe('route consent', () => {
  test.each([true, false])('is requested once when the answer is %s', async (isAccepted) => {
    const { context, printReport } = setUp(buildSampleRuns(3));
    requireRouteConsent(context, isAccepted);

    await printReport();

    expect(context.health.requestRouteAccess.mock.calls).toEqual([['run-1']]);
  });

  test('runs without consent have a note in place of the map', async () => {
    const { context, printText } = setUp(buildSampleRuns(3));
    requireRouteConsent(context, true);

    const text = await printText();

    expect(text.match(/Markers in kilometres/g)).toHaveLength(1);
    expect(text.match(/The map is left out/g)).toHaveLength(2);
  });

  test('is not requested when every route is readable', async () => {
    const { context, printReport } = setUp(buildSampleRuns(2));
    const requestRouteAccess = jest.spyOn(context.health, 'requestRouteAccess');

    await printReport();

    expect(requestRouteAccess).not.toHaveBeenCalled();
  });
});

describe('chunks', () => {
  const runs = buildSampleRuns(41);

  test('each print has a bounded page count', async () => {
    const { context, printReport } = setUp(runs);

    await printReport();

    const pageCounts = context.printer.mock.calls.map(([html]) => countHtmlPages(html));
    expect(pageCounts).toEqual([5, 20, 18]);
  });

  test('a retried chunk has the same text as its first attempt', async () => {
    const { context, printReport } = setUp(runs);
    context.printer.mockRejectedValueOnce(new Error('Out of memory'));

    await printReport();

    const [[firstAttempt], [secondAttempt]] = context.printer.mock.calls;
    expect(secondAttempt).toBe(firstAttempt);
  });

  test('a chunk that exceeds its share of the size budget lowers later resolutions', async () => {
    const { context, printReport } = setUp(runs);
    context.printer.mockImplementationOnce(async (html) =>
      Buffer.concat([await createBlankPdf(countHtmlPages(html)), Buffer.alloc(6_000_000, ' ')]),
    );

    await printReport();

    const widths = context.takeSnapshot.mock.calls.map(([{ size }]) => size.width);
    expect(widths.at(-1)).toBeLessThan(0.95 * widths[0]);
  });

  test('progress counts runs', async () => {
    const { context, printReport } = setUp(buildSampleRuns(3));

    await printReport();

    expect(context.onProgress.mock.calls.flat()).toEqual(
      [1, 2, 3].map((completedRunCount) => ({ completedRunCount, runCount: 3 })),
    );
  });

  test('a timer can run between two runs', async () => {
    const { context, printReport } = setUp(buildSampleRuns(2));
    const events = [];
    context.onProgress.mockImplementation(() => {
      events.push('run');
      setTimeout(() => events.push('timer'), 0);
    });

    await printReport();

    expect(events.slice(0, 3)).toEqual(['run', 'timer', 'run']);
  });

  test('a cancellation stops before the next run and prints nothing', async () => {
    const { context, printReport } = setUp(runs);
    context.onProgress.mockImplementation(context.cancel);

    await expect(printReport()).rejects.toThrow('cancelled');
    expect(context.onProgress).toHaveBeenCalledTimes(1);
    expect(context.printer).not.toHaveBeenCalled();
  });
});
