import { least, range, sum } from 'd3-array';

/** Heights are in CSS pixels. A section that cannot be divided has one row. */
export type SectionSize = {
  rowCount: number;
  /** Height of the title and column headers, which every fragment repeats. */
  headerHeight: number;
  minRowHeight: number;
  maxRowHeight: number;
};

type RowRange = { firstRowIndex: number; rowCount: number };

/** The rows of a section that are on one page. `height` includes the header. */
export type FragmentLayout = RowRange & { rowHeight: number; height: number };

export type Fragment<Section> = FragmentLayout & { section: Section };

export type PageHeights = { first: number; following: number };

type PageRows<Section> = (RowRange & { section: Section })[];

export const SECTION_GAP = 18;

/** A table is never divided into a part with fewer rows. */
export const MIN_FRAGMENT_ROW_COUNT = 6;

/** From 1, where rows have their maximum height, down to 0, where they have their minimum. */
const STRETCH_FACTORS = range(10, -1, -1).map((step) => step / 10);

function getPageHeight(heights: PageHeights, pageIndex: number): number {
  return pageIndex === 0 ? heights.first : heights.following;
}

function getRowHeight({ minRowHeight, maxRowHeight }: SectionSize, stretch: number): number {
  return minRowHeight + stretch * (maxRowHeight - minRowHeight);
}

function measurePage(page: PageRows<SectionSize>, stretch: number): number {
  const contentHeight = sum(
    page,
    ({ section, rowCount }) => section.headerHeight + rowCount * getRowHeight(section, stretch),
  );
  return contentHeight + (page.length - 1) * SECTION_GAP;
}

/** Returns 0 when the rows that fit would leave too few on this page or on the next. */
function selectRowCount(fittingRowCount: number, remainingRowCount: number): number {
  if (fittingRowCount >= remainingRowCount) return remainingRowCount;
  const rowCount = Math.min(fittingRowCount, remainingRowCount - MIN_FRAGMENT_ROW_COUNT);
  return rowCount >= MIN_FRAGMENT_ROW_COUNT ? rowCount : 0;
}

function breakPages<Section extends SectionSize>(
  sections: Section[],
  heights: PageHeights,
  stretch: number,
): PageRows<Section>[] {
  const pages: PageRows<Section>[] = [[]];
  for (const section of sections) {
    let firstRowIndex = 0;
    while (firstRowIndex < section.rowCount) {
      const page = pages[pages.length - 1];
      const usedHeight = measurePage([...page, { section, firstRowIndex, rowCount: 0 }], stretch);
      const freeHeight = getPageHeight(heights, pages.length - 1) - usedHeight;
      const rowCount = selectRowCount(
        Math.floor(freeHeight / getRowHeight(section, stretch)),
        section.rowCount - firstRowIndex,
      );
      if (rowCount > 0) {
        page.push({ section, firstRowIndex, rowCount });
        firstRowIndex += rowCount;
      } else if (page.length > 0) {
        pages.push([]);
      } else {
        throw new RangeError(`Section exceeds an empty page: maxRowHeight=${section.maxRowHeight}`);
      }
    }
  }
  return pages;
}

/** Grows the rows of a page, up to their maximum, until they fill `pageHeight`. */
function fillPage<Section extends SectionSize>(
  page: PageRows<Section>,
  pageHeight: number,
): Fragment<Section>[] {
  const minHeight = measurePage(page, 0);
  const maxHeight = measurePage(page, 1);
  const stretch = maxHeight <= pageHeight ? 1 : (pageHeight - minHeight) / (maxHeight - minHeight);
  return page.map((rows) => {
    const rowHeight = getRowHeight(rows.section, stretch);
    return { ...rows, rowHeight, height: rows.section.headerHeight + rows.rowCount * rowHeight };
  });
}

/** The smallest number of pages that holds `sections`. */
export function countPages(sections: SectionSize[], heights: PageHeights): number {
  return breakPages(sections, heights, 0).length;
}

/** The unfilled height of the emptiest page, with every row at its maximum height. */
function measureLargestGap(pages: PageRows<SectionSize>[], heights: PageHeights): number {
  const gaps = pages.map((page, index) => getPageHeight(heights, index) - measurePage(page, 1));
  return Math.max(0, ...gaps);
}

/** Distributes `sections` over the fewest pages, with the breaks that fill those pages best. */
export function paginate<Section extends SectionSize>(
  sections: Section[],
  heights: PageHeights,
): Fragment<Section>[][] {
  const tightestPages = breakPages(sections, heights, 0);
  const candidates = STRETCH_FACTORS.map((stretch) =>
    breakPages(sections, heights, stretch),
  ).filter((pages) => pages.length === tightestPages.length);
  const pages = least(candidates, (candidate) => measureLargestGap(candidate, heights));
  return (pages ?? tightestPages).map((page, pageIndex) =>
    fillPage(page, getPageHeight(heights, pageIndex)),
  );
}
