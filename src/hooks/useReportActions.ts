import { useServices } from '@/src/contexts/servicesContext';
import type { ExportedFile } from '@/src/types/services';

import { useExclusiveTask } from './useExclusiveTask';
import { useToast } from './useToast';

type ReportAction = 'share' | 'save';

const FAILURE_MESSAGES: Record<ReportAction, string> = {
  share: 'The report could not be shared. Try again.',
  save: 'The report could not be saved. Free up some space, choose another folder or use Share.',
};

/** One action runs at a time: both open a system sheet, and Android refuses a second. */
export function useReportActions(file: ExportedFile) {
  const { report, system } = useServices();
  const showToast = useToast();
  const runExclusively = useExclusiveTask();

  const runAction = (action: ReportAction, perform: () => Promise<void>) =>
    runExclusively(() => perform().catch(() => showToast(FAILURE_MESSAGES[action], 'error')));

  return {
    shareReport: () => runAction('share', () => system.shareFile(file)),
    saveReport: () =>
      runAction('save', async () => {
        if ((await report.saveToFiles(file)) === 'saved') showToast('Saved to Files');
      }),
  };
}
