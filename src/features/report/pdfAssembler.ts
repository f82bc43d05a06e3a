import { PDFDocument, rgb, StandardFonts, type PDFPage } from '@cantoo/pdf-lib';
import { colord } from 'colord';
import { range } from 'd3-array';

import { PAPER_SIZE_PT, paperColors } from '@/constants/paper';

import { FOOTER_BASELINE, FOOTER_FONT_SIZE, PAGE_MARGIN, PAGE_SIZE } from './html/pageGeometry';
import { addOutline } from './pdfOutline';

type Bookmark = { title: string; pageIndex: number };

const POINTS_PER_PIXEL = PAPER_SIZE_PT.width / PAGE_SIZE.width;

/** The PDF pages of one page box: one, unless the printer made the box overflow its paper. */
type PrintedBox = PDFPage[];

/** Numbers the boxes, because the list of runs refers to those. */
function stampPageNumbers(document: PDFDocument, boxes: PrintedBox[]): void {
  const font = document.embedStandardFont(StandardFonts.Helvetica);
  const size = FOOTER_FONT_SIZE * POINTS_PER_PIXEL;
  const { r, g, b } = colord(paperColors.textSecondary).toRgb();
  const color = rgb(r / 255, g / 255, b / 255);
  const right = (PAGE_SIZE.width - PAGE_MARGIN) * POINTS_PER_PIXEL;

  boxes.forEach(([page], index) => {
    const text = `${index + 1} / ${boxes.length}`;
    const x = right - font.widthOfTextAtSize(text, size);
    const y = page.getHeight() - FOOTER_BASELINE * POINTS_PER_PIXEL;
    page.drawText(text, { x, y, font, size, color });
  });
}

/** All boxes have one size, so a printer that needs more pages spreads them evenly. */
function groupPages(pages: PDFPage[], boxCount: number): PrintedBox[] {
  const getStartIndex = (boxIndex: number) => Math.floor((boxIndex * pages.length) / boxCount);
  return range(boxCount).map((index) =>
    pages.slice(getStartIndex(index), getStartIndex(index + 1)),
  );
}

/** Joins printed chunks into one document. Page counts and indexes passed in count page boxes. */
export async function createPdfAssembler(title: string) {
  const document = await PDFDocument.create();
  document.setTitle(title, { showInWindowTitleBar: true });
  document.setCreator('Runprint');
  document.setLanguage('en-GB');
  const boxes: PrintedBox[] = [];

  return {
    async appendChunk(bytes: Uint8Array, expectedPageCount: number): Promise<void> {
      const chunk = await PDFDocument.load(bytes, { updateMetadata: false });
      const pageCount = chunk.getPageCount();
      if (pageCount < expectedPageCount) {
        throw new Error(
          `Pages are missing: pageCount=${pageCount}, expectedPageCount=${expectedPageCount}`,
        );
      }
      // iOS can end a document with a blank page, which is not copied.
      const copiedPageCount = pageCount === expectedPageCount + 1 ? expectedPageCount : pageCount;
      const pages = await document.copyPages(chunk, range(copiedPageCount));
      boxes.push(...groupPages(pages, expectedPageCount));
    },

    moveLastPagesToFront(pageCount: number): void {
      boxes.unshift(...boxes.splice(-pageCount));
    },

    async save(bookmarks: Bookmark[] = []): Promise<{ bytes: Uint8Array; pageCount: number }> {
      for (const page of boxes.flat()) document.addPage(page);
      stampPageNumbers(document, boxes);
      const items = bookmarks.map(({ title, pageIndex }) => ({ title, page: boxes[pageIndex][0] }));
      if (items.length > 0) addOutline(document, items);
      const bytes = await document.save({ useObjectStreams: false });
      return { bytes, pageCount: document.getPageCount() };
    },
  };
}
