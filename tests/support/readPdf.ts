import { range } from 'd3-array';

/** Returns the title, the bookmarks, and what each page draws. Text is in lower case. */
export async function readPdf(bytes) {
  const { getDocument, OPS } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes), useSystemFonts: true }).promise;

  const pages = await Promise.all(
    range(1, pdf.numPages + 1).map(async (pageNumber) => {
      const page = await pdf.getPage(pageNumber);
      const { items } = await page.getTextContent();
      const { fnArray, argsArray } = await page.getOperatorList();
      const getOperands = (operator) => argsArray.filter((_, index) => fnArray[index] === operator);
      const text = items.map(({ str }) => str).join(' ');
      return {
        text: text.replace(/\s+/g, ' ').toLowerCase(),
        imageCount: getOperands(OPS.paintImageXObject).length,
        lineWidths: getOperands(OPS.setGState).map(([entries]) => Object.fromEntries(entries).LW),
      };
    }),
  );
  const { info } = await pdf.getMetadata();
  const bookmarks = await Promise.all(
    ((await pdf.getOutline()) ?? []).map(async ({ title, dest }) => ({
      title,
      pageIndex: await pdf.getPageIndex(dest[0]),
    })),
  );
  await pdf.destroy();
  return { title: info.Title, bookmarks, pages, text: pages.map((page) => page.text).join('\n') };
}
