import { createReport } from '@/src/features/report/createReport';
import { CONTENT_WIDTH } from '@/src/features/report/html/pageGeometry';
import { buildSampleRun } from '@/tests/support/buildSampleRun';
import { createTestReportContext, getPrintedText } from '@/tests/support/createTestReportContext';
import { createBlankPdf } from '@/tests/support/createTestReportServices';
import { buildFakeRun } from '@/tests/support/homeScreens';

const RUN = buildSampleRun();
const REQUEST = { kind: 'run', workoutId: RUN.workout.id };

const DURATION_ONLY_RUN = buildFakeRun(RUN.workout.id, '2027-01-10T07:00', {
  distanceM: null,
  energyKcal: null,
  avgHeartRate: null,
});

async function printText(run, settings) {
  const context = createTestReportContext([run], settings);
  await createReport(REQUEST, context);
  return getPrintedText(context.printer);
}

describe('content', () => {
  test.each([
    'Distance 5.00 km Time 25:00 Pace 5:00 /km Heart rate 150 bpm',
    'Splits fastest',
    'Pace avg 5:00',
    'Heart rate avg 150',
    'Elevation gain',
    'Fastest efforts 1 km',
    'Running dynamics Cadence',
    '07:00 – 07:25 · Recorded by Apple Watch',
  ])('a complete run shows "%s"', async (expectedText) => {
    expect(await printText(RUN)).toContain(expectedText);
  });

  test('a run without heart rate does not mention it', async () => {
    expect(await printText(buildSampleRun({ avgHeartRate: null }))).not.toMatch(/heart rate|bpm/i);
  });

  test('a run with only a duration shows its time and no section', async () => {
    expect(await printText(DURATION_ONLY_RUN)).toMatch(/Recorded by Watch Time 25:00 Runprint ·/);
  });

  test('a run that ends after midnight names that day', async () => {
    const run = buildSampleRun({ start: new Date(2026, 0, 11, 23, 50) });

    expect(await printText(run)).toContain('23:50 – 00:15 on Monday');
  });

  test.each([
    [{ isOnline: async () => false }, 'Map not available offline'],
    [{ takeSnapshot: () => Promise.reject(new Error('Timeout')) }, 'The map could not be loaded'],
    [{ takeSnapshot: null }, 'Map not available on this phone'],
  ])('a route without a map has a note, case %#', async (overrides, expectedNote) => {
    const context = { ...createTestReportContext([RUN]), ...overrides };

    await createReport(REQUEST, context);

    expect(getPrintedText(context.printer)).toContain(expectedNote);
  });

  test('the route is drawn inside the bounds that the snapshot reports', async () => {
    const getStartX = async (offsetFraction) => {
      const context = createTestReportContext([RUN]);
      context.takeSnapshot.mockImplementation(async ({ bounds }) => {
        const offset = offsetFraction * (bounds.east - bounds.west);
        return {
          base64: '',
          bounds: { ...bounds, west: bounds.west + offset, east: bounds.east + offset },
        };
      });
      await createReport(REQUEST, context);
      return Number(context.printer.mock.calls[0][0].match(/class="line"\s+d="M([^,]+)/)[1]);
    };

    expect((await getStartX(0)) - (await getStartX(0.1))).toBeCloseTo(0.1 * CONTENT_WIDTH, 1);
  });

  test('units follow the settings', async () => {
    const text = await printText(RUN, { unit: 'mi' });

    expect(text).toContain('Distance 3.11 mi Time 25:00 Pace 8:03 /mi');
    expect(text).not.toContain('/km');
  });

  test('markup in a source name is escaped', async () => {
    const text = await printText(buildSampleRun({ sourceName: '<img src="x">' }));

    expect(text).toContain('Recorded by &lt;img src=&quot;x&quot;&gt;');
  });

  test('the document refers to no other resource', async () => {
    const context = createTestReportContext([RUN]);

    await createReport(REQUEST, context);

    expect(context.printer.mock.calls[0][0]).not.toMatch(/(src="|href="|url\()(?!data:)|<script/);
  });

  test('hiding the route ends removes them from the line', async () => {
    const getRoutePath = async (hideRouteEndsOnReports) => {
      const context = createTestReportContext([RUN], { hideRouteEndsOnReports });
      await createReport(REQUEST, context);
      const [html] = context.printer.mock.calls[0];
      return html
        .match(/class="line"\s+d="([^"]+)"/)[1]
        .slice(1)
        .split('L');
    };

    const [fullPath, trimmedPath] = [await getRoutePath(false), await getRoutePath(true)];

    expect(trimmedPath).not.toContain(fullPath[0]);
    expect(trimmedPath).not.toContain(fullPath.at(-1));
    expect(trimmedPath.length).toBeLessThan(fullPath.length);
  });

  test('hidden route ends have no start or finish symbol', async () => {
    const context = createTestReportContext([RUN], { hideRouteEndsOnReports: true });

    await createReport(REQUEST, context);

    expect(context.printer.mock.calls[0][0]).not.toMatch(/<circle\s+cx|<rect/);
  });

  test('the bounds of the map ignore hidden route ends', async () => {
    const recording = RUN.getRecording();
    const route = recording.route.map((point, index) => ({
      ...point,
      lat: 50 + (0.045 * index) / recording.route.length,
      lon: 8,
    }));
    const run = { ...RUN, getRecording: () => ({ ...recording, route }) };
    const getLatitudeSpan = async (hideRouteEndsOnReports) => {
      const context = createTestReportContext([run], { hideRouteEndsOnReports });
      await createReport(REQUEST, context);
      const [[{ bounds }]] = context.takeSnapshot.mock.calls;
      return bounds.north - bounds.south;
    };

    expect((await getLatitudeSpan(true)) / (await getLatitudeSpan(false))).toBeCloseTo(4.6 / 5);
  });
});

describe('file name', () => {
  test.each([
    ['km', RUN, 'runprint-2026-01-11-5km.pdf'],
    ['mi', RUN, 'runprint-2026-01-11-3mi.pdf'],
    ['km', DURATION_ONLY_RUN, 'runprint-2027-01-10.pdf'],
  ])('in %s, case %#', async (unit, run, expectedName) => {
    const { fileName } = await createReport(REQUEST, createTestReportContext([run], { unit }));

    expect(fileName).toBe(expectedName);
  });
});

describe('printing', () => {
  test('a failed print is retried with a map of half the width', async () => {
    const context = createTestReportContext([RUN]);
    context.printer.mockRejectedValueOnce(new Error('Out of memory'));

    await createReport(REQUEST, context);

    const widths = context.takeSnapshot.mock.calls.map(([{ size }]) => size.width);
    expect(widths).toEqual([1404, 702]);
  });

  test('a second failure rejects', async () => {
    const context = createTestReportContext([RUN]);
    context.printer.mockRejectedValue(new Error('Out of memory'));

    await expect(createReport(REQUEST, context)).rejects.toThrow('Out of memory');
    expect(context.printer).toHaveBeenCalledTimes(2);
  });

  test('a print that fails after a cancellation is not retried', async () => {
    const context = createTestReportContext([RUN]);
    context.printer.mockImplementation(async () => {
      context.cancel();
      throw new Error('Out of memory');
    });

    await expect(createReport(REQUEST, context)).rejects.toThrow('cancelled');
    expect(context.printer).toHaveBeenCalledTimes(1);
  });

  test('a trailing blank page is dropped', async () => {
    const context = createTestReportContext([RUN]);
    context.printer.mockImplementation(() => createBlankPdf(2));

    expect((await createReport(REQUEST, context)).pageCount).toBe(1);
  });

  test('pages that overflow their paper are all kept', async () => {
    const context = createTestReportContext([RUN]);
    context.printer.mockImplementation(() => createBlankPdf(3));

    expect((await createReport(REQUEST, context)).pageCount).toBe(3);
  });

  test('a print that lacks a page rejects', async () => {
    const context = createTestReportContext([buildSampleRun({ repetitionCount: 6 })]);
    context.printer.mockImplementation(() => createBlankPdf(1));

    await expect(createReport(REQUEST, context)).rejects.toThrow('expectedPageCount=2');
  });
});
