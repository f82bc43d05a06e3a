import { useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';

import { useServices } from '@/src/contexts/servicesContext';
import { useSettings } from '@/src/contexts/settingsContext';
import type { ReportRequest } from '@/src/types/navigation';
import type { ReportContext, ReportProgress } from '@/src/types/report';
import type { ReportServices } from '@/src/types/reportServices';

import { HEALTH_DATA_QUERY_KEY } from './healthAccess';

export type ReportFile = Awaited<ReturnType<typeof createReportFile>>;

async function createReportFile(
  request: ReportRequest,
  context: ReportContext,
  writePdf: ReportServices['writePdf'],
) {
  // The import is dynamic so that the PDF code is not evaluated at launch.
  const { createReport } = await import('@/src/features/report/createReport');
  const { bytes, fileName, pageCount, summary } = await createReport(request, context);
  return { file: await writePdf(fileName, bytes), pageCount, summary };
}

/** Creates the PDF once per mount. Unmounting cancels the work. */
export function useReport(request: ReportRequest) {
  const { health, maps, report, system } = useServices();
  const { settings, locale } = useSettings();
  const mountId = useId();
  const runCount = request.kind === 'period' ? request.workoutIds.length : 1;
  const initialProgress: ReportProgress = { completedRunCount: 0, runCount };
  const [progress, setProgress] = useState(initialProgress);

  const query = useQuery({
    queryKey: [...HEALTH_DATA_QUERY_KEY, 'report', mountId, request],
    queryFn: ({ signal }) => {
      setProgress(initialProgress);
      const context: ReportContext = {
        health,
        takeSnapshot: maps.isAvailable ? maps.snapshot.takeSnapshot : null,
        isOnline: system.isOnline,
        printHtml: report.printHtml,
        settings,
        locale,
        signal,
        onProgress: setProgress,
      };
      return createReportFile(request, context, report.writePdf);
    },
    // Only Retry creates the report again: neither a refresh nor a return to the foreground does.
    staleTime: 'static',
    refetchOnWindowFocus: false,
    gcTime: 0,
  });
  return { query, progress };
}
