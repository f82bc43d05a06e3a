import { PDFHexString, PDFName, type PDFDocument, type PDFPage } from '@cantoo/pdf-lib';

type OutlineItem = { title: string; page: PDFPage };

/** Adds a flat list of bookmarks (ISO 32000-1, 12.3.3), for which pdf-lib has no method. */
export function addOutline(document: PDFDocument, items: OutlineItem[]): void {
  const { context, catalog } = document;
  const outlineRef = context.nextRef();
  const itemRefs = items.map(() => context.nextRef());

  items.forEach(({ title, page }, index) => {
    const item = context.obj({
      Title: PDFHexString.fromText(title),
      Parent: outlineRef,
      Prev: itemRefs[index - 1],
      Next: itemRefs[index + 1],
      Dest: [page.ref, 'Fit'],
    });
    context.assign(itemRefs[index], item);
  });
  const outline = context.obj({
    Type: 'Outlines',
    First: itemRefs[0],
    Last: itemRefs[itemRefs.length - 1],
    Count: itemRefs.length,
  });
  context.assign(outlineRef, outline);
  catalog.set(PDFName.of('Outlines'), outlineRef);
}
