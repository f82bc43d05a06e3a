import { PDFDocument, rgb, StandardFonts, type PDFPage } from '@cantoo/pdf-lib';
import { colord } from 'colord';
import { range } from 'd3-array';

import { PAPER_SIZE_PT, paperColors } from '@/constants/paper';

import { FOOTER_BASELINE, FOOTER_FONT_SIZE, PAGE_MARGIN, PAGE_SIZE } from './html/pageGeometry';
import { addOutline, type Bookmark } from './pdfOutline';

const POINTS_PER_PIXEL = PAPER_SIZE_PT.width / PAGE_SIZE.width;

function stampPageNumbers(document: PDFDocument): void {
  const font = document.embedStandardFont(StandardFonts.Helvetica);
  const size = FOOTER_FONT_SIZE * POINTS_PER_PIXEL;
  const { r, g, b } = colord(paperColors.textSecondary).toRgb();
  const color = rgb(r / 255, g / 255, b / 255);
  const right = (PAGE_SIZE.width - PAGE_MARGIN) * POINTS_PER_PIXEL;
  const pages = document.getPages();

  pages.forEach((page, index) => {
    const text = `${index + 1} / ${pages.length}`;
    const x = right - font.widthOfTextAtSize(text, size);
    const y = page.getHeight() - FOOTER_BASELINE * POINTS_PER_PIXEL;
    page.drawText(text, { x, y, font, size, color });
  });
}

/** Joins printed chunks into one document. */
export async function createPdfAssembler(title: string) {
  const document = await PDFDocument.create();
  document.setTitle(title, { showInWindowTitleBar: true });
  document.setCreator('Runprint');
  document.setLanguage('en-GB');
  const pages: PDFPage[] = [];

  return {
    async appendChunk(bytes: Uint8Array, expectedPageCount: number): Promise<void> {
      const chunk = await PDFDocument.load(bytes, { updateMetadata: false });
      // iOS can end a document with a blank page, which is not copied.
      const extraPageCount = chunk.getPageCount() - expectedPageCount;
      if (extraPageCount !== 0 && extraPageCount !== 1) {
        throw new Error(
          `Unexpected pagination: pageCount=${chunk.getPageCount()}, expectedPageCount=${expectedPageCount}`,
        );
      }
      pages.push(...(await document.copyPages(chunk, range(expectedPageCount))));
    },

    moveLastPagesToFront(pageCount: number): void {
      pages.unshift(...pages.splice(-pageCount));
    },

    async save(bookmarks: Bookmark[] = []): Promise<{ bytes: Uint8Array; pageCount: number }> {
      for (const page of pages) document.addPage(page);
      stampPageNumbers(document);
      if (bookmarks.length > 0) addOutline(document, bookmarks);
      const bytes = await document.save({ useObjectStreams: false });
      return { bytes, pageCount: pages.length };
    },
  };
}
