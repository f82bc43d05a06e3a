import { createHealthFake, type FakeRun } from '@/dev/healthFake';
import type { ReportContext } from '@/src/types/report';
import type { PrintHtml } from '@/src/types/reportServices';

/** The context of a report that is printed outside the app: offline, in kilometres. */
export function createReportContext(runs: FakeRun[], printHtml: PrintHtml): ReportContext {
  return {
    health: createHealthFake({ runs }),
    takeSnapshot: () => Promise.reject(new Error('Node has no map provider')),
    isOnline: async () => false,
    printHtml,
    settings: { unit: 'km', showMapBackgrounds: true, hideRouteEndsOnReports: false },
    locale: { weekStartsOn: 1, uses24HourClock: true, initialUnit: 'km' },
    signal: new AbortController().signal,
    onProgress: () => undefined,
  };
}
