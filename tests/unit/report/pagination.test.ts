import { range, sum } from 'd3-array';
import fc from 'fast-check';

import {
  countPages,
  MIN_FRAGMENT_ROW_COUNT,
  paginate,
  SECTION_GAP,
} from '@/src/features/report/pagination';

const HEIGHTS = { first: 900, following: 970 };
const TOLERANCE = 1e-6;

const buildBlock = (minRowHeight, maxRowHeight = minRowHeight) => ({
  rowCount: 1,
  headerHeight: 0,
  minRowHeight,
  maxRowHeight,
});
const buildTable = (rowCount) => ({
  rowCount,
  headerHeight: 44,
  minRowHeight: 16,
  maxRowHeight: 30,
});

const blocks = fc
  .tuple(fc.integer({ min: 40, max: 500 }), fc.integer({ min: 0, max: 300 }))
  .map(([minHeight, growth]) => buildBlock(minHeight, minHeight + growth));
const tables = fc.integer({ min: 1, max: 400 }).map(buildTable);
const sectionLists = fc.array(fc.oneof(blocks, tables), { minLength: 1, maxLength: 12 });

function checkPages(check) {
  fc.assert(
    fc.property(sectionLists, (sections) => check(paginate(sections, HEIGHTS), sections)),
    { seed: 5 },
  );
}

const measurePage = (page) => sum(page, ({ height }) => height) + (page.length - 1) * SECTION_GAP;

test('every row is on exactly one page, in order', () => {
  const listRows = (sectionIndex, firstRowIndex, rowCount) =>
    range(firstRowIndex, firstRowIndex + rowCount).map((row) => `${sectionIndex}:${row}`);

  checkPages((pages, sections) => {
    const printedRows = pages
      .flat()
      .flatMap(({ section, firstRowIndex, rowCount }) =>
        listRows(sections.indexOf(section), firstRowIndex, rowCount),
      );
    const expectedRows = sections.flatMap(({ rowCount }, index) => listRows(index, 0, rowCount));
    expect(printedRows.join()).toBe(expectedRows.join());
  });
});

test('no row extends beyond the bottom of its page', () => {
  checkPages((pages) =>
    pages.forEach((page, index) => {
      const pageHeight = index === 0 ? HEIGHTS.first : HEIGHTS.following;
      expect(measurePage(page)).toBeLessThanOrEqual(pageHeight + TOLERANCE);
    }),
  );
});

test('no page is blank', () => {
  checkPages((pages) => expect(pages.filter((page) => page.length === 0)).toEqual([]));
});

test('row heights stay within their limits', () => {
  checkPages((pages) => {
    for (const { section, rowHeight } of pages.flat()) {
      expect(rowHeight).toBeGreaterThanOrEqual(section.minRowHeight - TOLERANCE);
      expect(rowHeight).toBeLessThanOrEqual(section.maxRowHeight + TOLERANCE);
    }
  });
});

test('a divided table leaves no short fragment', () => {
  checkPages((pages) => {
    for (const { section, rowCount } of pages.flat()) {
      expect(rowCount).toBeGreaterThanOrEqual(Math.min(section.rowCount, MIN_FRAGMENT_ROW_COUNT));
    }
  });
});

test('countPages predicts the page count', () => {
  checkPages((pages, sections) => expect(countPages(sections, HEIGHTS)).toBe(pages.length));
});

test('sections grow to fill their page', () => {
  const [page] = paginate([buildBlock(200, 600), buildBlock(200, 600)], HEIGHTS);

  expect(measurePage(page)).toBeCloseTo(HEIGHTS.first);
});

test('a small overflow is spread over both pages', () => {
  const sections = range(6).map(() => buildBlock(150, 310));

  expect(paginate(sections, HEIGHTS).map((page) => page.length)).toEqual([3, 3]);
});

test('a section taller than a page is refused', () => {
  expect(() => paginate([buildBlock(2000)], HEIGHTS)).toThrow('maxRowHeight=2000');
});
