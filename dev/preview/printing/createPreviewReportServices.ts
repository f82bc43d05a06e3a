import { downloadFile } from '@/dev/preview/downloadFile';
import type { Scenarios } from '@/dev/preview/scenarios';
import { createPrintQueue } from '@/src/services/printing/printQueue';
import type { ReportServices } from '@/src/types/reportServices';

import { PreviewPdfViewer } from './PreviewPdfViewer';

export function createPreviewReportServices(scenarios: Scenarios): ReportServices {
  return {
    printHtml: createPrintQueue(async (html) => {
      if (scenarios.has('printHangs')) return new Promise(() => undefined);
      if (scenarios.has('printFails')) throw new Error('Print failed: scenario=printFails');
      const response = await fetch('/api/print', { method: 'POST', body: html });
      if (!response.ok) throw new Error(await response.text());
      return new Uint8Array(await response.arrayBuffer());
    }),
    async writePdf(name, bytes) {
      if (scenarios.has('storageFull')) throw new Error('No space left on device');
      const mimeType = 'application/pdf';
      const uri = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
      return { uri, name, mimeType };
    },
    async saveToFiles(file) {
      await downloadFile(file);
      return 'saved';
    },
    PdfViewer: PreviewPdfViewer,
  };
}
