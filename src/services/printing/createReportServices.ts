import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { PAPER_SIZE_PT } from '@/constants/paper';
import type { ReportServices } from '@/src/types/reportServices';
import type { ExportedFile } from '@/src/types/services';

import { createExportFile } from '../system/temporaryFiles';
import { NativePdfViewer } from './NativePdfViewer';
import { createPrintQueue } from './printQueue';
import { saveToFiles } from './saveToFiles';

async function printHtml(html: string): Promise<Uint8Array> {
  // Without `textZoom`, Android applies the system font size and text outgrows its boxes.
  const { uri } = await printToFileAsync({ html, ...PAPER_SIZE_PT, textZoom: 100 });
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}

async function writePdf(fileName: string, bytes: Uint8Array): Promise<ExportedFile> {
  const file = createExportFile(fileName);
  try {
    await file.write(bytes);
  } catch (error) {
    file.parentDirectory.delete();
    throw error;
  }
  return { uri: file.uri, name: fileName, mimeType: 'application/pdf' };
}

export function createReportServices(): ReportServices {
  return {
    printHtml: createPrintQueue(printHtml),
    writePdf,
    saveToFiles,
    PdfViewer: NativePdfViewer,
  };
}
