import { range } from 'd3-array';

import { html, type Content, type Markup } from './markup';
import { COLUMN_HEADER_HEIGHT, SECTION_TITLE_HEIGHT } from './pageGeometry';
import { renderSectionTitle, type Section } from './section';

type TableColumn<Row> = {
  header: string;
  /** A column without a width takes the remaining space. */
  width?: number;
  isLeftAligned?: boolean;
  /** Null is a missing value. A column that has none but those is left out. */
  getCell: (row: Row) => Content;
};

export type Table<Row> = {
  title: string;
  note: string;
  columns: TableColumn<Row>[];
  rows: Row[];
  isHighlighted?: (row: Row) => boolean;
};

export const TABLE_HEADER_HEIGHT = SECTION_TITLE_HEIGHT + COLUMN_HEADER_HEIGHT;
export const ROW_HEIGHTS = { min: 16, max: 30 };

const MISSING_VALUE = '–';

function renderCell<Row>({ width, isLeftAligned }: TableColumn<Row>, content: Content): Markup {
  return width === undefined
    ? html`<div class="flexible">${content}</div>`
    : html`<div class="${!isLeftAligned && 'right'}" style="width: ${width}px">${content}</div>`;
}

/** Renders `rows`, which are some of the table's, under the column headers. */
export function renderRows<Row>(table: Table<Row>, rows: Row[], rowHeight: number): Markup {
  const columns = table.columns.filter(({ getCell }) =>
    table.rows.some((row) => getCell(row) !== null),
  );
  const renderRow = (row: Row) =>
    html`<div
      class="row ${Boolean(table.isHighlighted?.(row)) && 'highlighted'}"
      style="height: ${rowHeight}px"
    >
      ${columns.map((column) => renderCell(column, column.getCell(row) ?? MISSING_VALUE))}
    </div>`;

  return html`<div>
    <div class="row column-headers">
      ${columns.map((column) =>
        renderCell(column, html`<div class="label">${column.header}</div>`),
      )}
    </div>
    ${rows.map(renderRow)}
  </div>`;
}

/** Returns null, the missing value of a table cell, for a null `value`. */
export function formatOptional(value: number | null, format: (value: number) => string) {
  return value === null ? null : format(value);
}

/** `fraction` is the bar's length from 0 to 1. */
export function renderBar(fraction: number): Markup {
  return html`<div class="bar-track">
    <div class="bar" style="width: ${100 * fraction}%"></div>
  </div>`;
}

/** A table that continues over pages. Its rows run down `trackCount` tracks, side by side. */
export function createTableSection<Row>(table: Table<Row>, trackCount = 1): Section {
  return {
    rowCount: Math.ceil(table.rows.length / trackCount),
    headerHeight: TABLE_HEADER_HEIGHT,
    minRowHeight: ROW_HEIGHTS.min,
    maxRowHeight: ROW_HEIGHTS.max,
    render: ({ firstRowIndex, rowCount, rowHeight }) => {
      const tracks = range(trackCount).map((trackIndex) => {
        const startIndex = firstRowIndex * trackCount + trackIndex * rowCount;
        return renderRows(table, table.rows.slice(startIndex, startIndex + rowCount), rowHeight);
      });
      const title = firstRowIndex === 0 ? table.title : `${table.title} (continued)`;
      return html`${renderSectionTitle(title, table.note)}
        <div class="columns">${tracks}</div>`;
    },
  };
}
