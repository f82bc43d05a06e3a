import type { Scenarios } from '@/dev/preview/scenarios';
import type { ReportServices } from '@/src/types/reportServices';

export function createPreviewReportServices(_scenarios: Scenarios): ReportServices {
  return {};
}
