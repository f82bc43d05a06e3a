import { createReportContext } from '@/dev/cli/createReportContext';
import { getCalendarRange } from '@/src/features/periods/periodRange';

import { RUN_START } from './buildSampleRun';
import { createTestMapServices } from './createTestMapServices';
import { createTestReportServices } from './createTestReportServices';

/** An online context whose `printer`, `takeSnapshot` and `onProgress` are mocks. */
export function createTestReportContext(runs, settings = {}) {
  const { printer, printHtml } = createTestReportServices();
  const controller = new AbortController();
  const context = createReportContext(runs, printHtml);
  return {
    ...context,
    settings: { ...context.settings, ...settings },
    isOnline: jest.fn(async () => true),
    takeSnapshot: createTestMapServices().snapshot.takeSnapshot,
    onProgress: jest.fn(),
    signal: controller.signal,
    cancel: () => controller.abort(),
    printer,
  };
}

/** Requests the year of `RUN_START`. */
export function buildPeriodRequest(runs) {
  const workoutIds = runs.map(({ workout }) => workout.id);
  return { kind: 'period', ...getCalendarRange('year', RUN_START, 1), workoutIds };
}

/** The text of every document that `printer` received, with single spaces between elements. */
export function getPrintedText(printer) {
  return printer.mock.calls
    .map(([html]) => html.split('<body>')[1].replace(/<[^>]+>/g, ' '))
    .join(' ')
    .replace(/\s+/g, ' ');
}
