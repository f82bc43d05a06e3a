import type { HealthSource } from './health';
import type { MapServices } from './mapServices';
import type { PrintHtml } from './reportServices';
import type { LocalePreferences, Settings } from './settings';

export type ReportProgress = { completedRunCount: number; runCount: number };

/** Everything that the creation of one report depends on. */
export type ReportContext = {
  health: HealthSource;
  /** Null on a phone without a map provider. */
  takeSnapshot: MapServices['snapshot']['takeSnapshot'] | null;
  isOnline: () => Promise<boolean>;
  printHtml: PrintHtml;
  settings: Pick<Settings, 'unit' | 'showMapBackgrounds' | 'hideRouteEndsOnReports'>;
  locale: LocalePreferences;
  signal: AbortSignal;
  onProgress: (progress: ReportProgress) => void;
};

export type ReportPdf = {
  bytes: Uint8Array;
  pageCount: number;
  fileName: string;
  /** Such as "Sun 10 Jan · 17.31 km" or "January 2027 · 12 runs". */
  summary: string;
};
