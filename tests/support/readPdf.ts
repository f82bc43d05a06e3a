import { range } from 'd3-array';

/** Returns the title, the bookmarks, and each page's text (in lower case) and image count. */
export async function readPdf(bytes) {
  const { getDocument, OPS } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes), useSystemFonts: true }).promise;

  const pages = await Promise.all(
    range(1, pdf.numPages + 1).map(async (pageNumber) => {
      const page = await pdf.getPage(pageNumber);
      const { items } = await page.getTextContent();
      const { fnArray } = await page.getOperatorList();
      const text = items.map(({ str }) => str).join(' ');
      return {
        text: text.replace(/\s+/g, ' ').toLowerCase(),
        imageCount: fnArray.filter((operator) => operator === OPS.paintImageXObject).length,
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
