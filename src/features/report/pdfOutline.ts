import { PDFHexString, PDFName, type PDFDocument } from '@cantoo/pdf-lib';

export type Bookmark = { title: string; pageIndex: number };

/** Adds a flat list of bookmarks (ISO 32000-1, 12.3.3), for which pdf-lib has no method. */
export function addOutline(document: PDFDocument, bookmarks: Bookmark[]): void {
  const { context, catalog } = document;
  const outlineRef = context.nextRef();
  const itemRefs = bookmarks.map(() => context.nextRef());

  bookmarks.forEach(({ title, pageIndex }, index) => {
    const item = context.obj({
      Title: PDFHexString.fromText(title),
      Parent: outlineRef,
      Prev: itemRefs[index - 1],
      Next: itemRefs[index + 1],
      Dest: [document.getPage(pageIndex).ref, 'Fit'],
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
