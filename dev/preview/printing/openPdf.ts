import type * as Pdfjs from 'pdfjs-dist';

declare global {
  /** Set by PDF.js when its module is evaluated. */
  var pdfjsLib: typeof Pdfjs | undefined;
}

function loadModuleScript(src: string): Promise<unknown> {
  return new Promise((onload, onerror) => {
    const script = document.createElement('script');
    document.head.append(Object.assign(script, { type: 'module', src, onload, onerror }));
  });
}

export async function openPdf(uri: string): Promise<Pdfjs.PDFDocumentProxy> {
  await loadModuleScript('/api/pdf.mjs');
  if (!pdfjsLib) throw new Error('/api/pdf.mjs did not define pdfjsLib');
  pdfjsLib.GlobalWorkerOptions.workerSrc = '/api/pdf.worker.mjs';
  return pdfjsLib.getDocument(uri).promise;
}
