import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useRef, useState } from 'react';

import { PAPER_SIZE_PT } from '@/constants/paper';

type PreviewPdfPageProps = { pdf: PDFDocumentProxy; pageNumber: number };

const RENDER_SCALE = 2;

const CANVAS_STYLE = {
  width: '100%',
  aspectRatio: PAPER_SIZE_PT.width / PAPER_SIZE_PT.height,
  background: 'white',
};

export function PreviewPdfPage({ pdf, pageNumber }: PreviewPdfPageProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [isRendered, setIsRendered] = useState(false);

  useEffect(() => {
    async function renderPage() {
      const page = await pdf.getPage(pageNumber);
      const canvasContext = canvasRef.current?.getContext('2d');
      if (!canvasContext) return;
      const viewport = page.getViewport({ scale: RENDER_SCALE });
      await page.render({ canvasContext, viewport }).promise;
      page.cleanup();
      setIsRendered(true);
    }
    // Closing the document rejects a render that is still running.
    renderPage().catch(() => undefined);
  }, [pdf, pageNumber]);

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label={`Page ${pageNumber}`}
      aria-busy={!isRendered}
      width={PAPER_SIZE_PT.width * RENDER_SCALE}
      height={PAPER_SIZE_PT.height * RENDER_SCALE}
      style={CANVAS_STYLE}
    />
  );
}
