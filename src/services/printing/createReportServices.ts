import type { ReportServices } from '@/src/types/reportServices';

export function createReportServices(): ReportServices {
  return {};
}
