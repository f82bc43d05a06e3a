import type { PageHeights } from '../pagination';

// Lengths are in CSS pixels. A4 is 1122.7 px tall; a box of 1 px more would add a blank page.
export const PAGE_SIZE = { width: 794, height: 1110 };
export const PAGE_MARGIN = 46;
export const FOOTER_HEIGHT = 40;
export const FOOTER_BASELINE = 1094;
export const FOOTER_FONT_SIZE = 9;
export const TITLE_HEADER_HEIGHT = 96;
export const RUNNING_HEADER_HEIGHT = 46;
export const SECTION_TITLE_HEIGHT = 26;
export const COLUMN_HEADER_HEIGHT = 18;
export const COLUMN_GAP = 28;

export const CONTENT_WIDTH = PAGE_SIZE.width - 2 * PAGE_MARGIN;
export const COLUMN_WIDTH = (CONTENT_WIDTH - COLUMN_GAP) / 2;

const CONTENT_HEIGHT = PAGE_SIZE.height - PAGE_MARGIN - FOOTER_HEIGHT;

export const PAGE_BODY_HEIGHTS: PageHeights = {
  first: CONTENT_HEIGHT - TITLE_HEADER_HEIGHT,
  following: CONTENT_HEIGHT - RUNNING_HEADER_HEIGHT,
};
