import { createElement } from 'react';
import { View } from 'react-native';

import { createPrintQueue } from '@/src/services/printing/printQueue';

export function countHtmlPages(html) {
  return html.split('class="page"').length - 1;
}

/** A PDF of blank pages. Page `index` is `index + 1` points wider than A4, to identify it. */
export async function createBlankPdf(pageCount) {
  // Required on use, so that a test can check that the app's launch does not evaluate it.
  const { PDFDocument } = jest.requireActual('@cantoo/pdf-lib');
  const document = await PDFDocument.create();
  for (let index = 0; index < pageCount; index++) document.addPage([596 + index, 842]);
  return document.save({ useObjectStreams: false });
}

/** `printer` is the mock behind the real print queue. */
export function createTestReportServices() {
  const printer = jest.fn((html) => createBlankPdf(countHtmlPages(html)));
  return {
    printer,
    printHtml: createPrintQueue(printer),
    writePdf: jest.fn(async (name) => ({
      uri: `file:///cache/${name}`,
      name,
      mimeType: 'application/pdf',
    })),
    saveToFiles: jest.fn(async () => 'saved'),
    PdfViewer: (props) => createElement(View, { testID: 'pdf-viewer', ...props }),
  };
}
