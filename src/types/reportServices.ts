import type { ComponentType } from 'react';

import type { ExportedFile } from './services';

export type PdfViewerProps = { uri: string; onError: () => void };

/** Prints static HTML on A4 pages and leaves no file behind. Rejects on a timeout. */
export type PrintHtml = (html: string) => Promise<Uint8Array>;

export type ReportServices = {
  printHtml: PrintHtml;
  /** The file is deleted at the next launch. A failed write leaves no partial file. */
  writePdf(fileName: string, bytes: Uint8Array): Promise<ExportedFile>;
  /** Copies `file` to a directory that the user picks, and never overwrites an existing file. */
  saveToFiles(file: ExportedFile): Promise<'saved' | 'cancelled'>;
  PdfViewer: ComponentType<PdfViewerProps>;
};
