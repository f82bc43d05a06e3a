import { least, range } from 'd3-array';

import type { RunChart } from '@/src/features/charts/runCharts';
import type { SplitBar } from '@/src/features/charts/splitBars';
import type { DistanceUnit } from '@/src/types/settings';

import { SECTION_GAP } from '../pagination';
import { html } from './markup';
import { COLUMN_WIDTH } from './pageGeometry';
import { createBlockSection, renderSectionTitle, type Section } from './section';
import { renderSeriesChart } from './seriesChart';
import { renderRows, ROW_HEIGHTS, TABLE_HEADER_HEIGHT, type Table } from './table';

const MIN_CHART_HEIGHT = 112;
const MAX_STRETCH = 1.3;
const MAX_ROW_HEIGHT = 40;

/** The row height of a table that has charts below it. */
const SHARED_COLUMN_ROW_HEIGHT = 20;

/** The splits on the left and `charts` on the right. A short table has some charts below it. */
export function createSplitsBesideChartsSection(
  table: Table<SplitBar>,
  charts: RunChart[],
  unit: DistanceUnit,
): Section {
  const getTableHeight = (rowHeight: number) => TABLE_HEADER_HEIGHT + table.rows.length * rowHeight;
  const getMinHeight = (leftChartCount: number) =>
    Math.max(
      getTableHeight(leftChartCount > 0 ? SHARED_COLUMN_ROW_HEIGHT : ROW_HEIGHTS.min) +
        leftChartCount * (SECTION_GAP + MIN_CHART_HEIGHT),
      (charts.length - leftChartCount) * (SECTION_GAP + MIN_CHART_HEIGHT) - SECTION_GAP,
    );
  const leftChartCount = least(range(charts.length), getMinHeight) ?? 0;
  const minHeight = getMinHeight(leftChartCount);

  function renderCharts(columnCharts: RunChart[], totalHeight: number) {
    const height = (totalHeight + SECTION_GAP) / columnCharts.length - SECTION_GAP;
    return columnCharts.map(
      (chart) =>
        html`<section style="height: ${height}px">
          ${renderSeriesChart(chart, unit, { width: COLUMN_WIDTH, height })}
        </section>`,
    );
  }

  return createBlockSection({ min: minHeight, max: minHeight * MAX_STRETCH }, (height) => {
    const fillingRowHeight = (height - TABLE_HEADER_HEIGHT) / table.rows.length;
    const rowHeight =
      leftChartCount > 0 ? SHARED_COLUMN_ROW_HEIGHT : Math.min(fillingRowHeight, MAX_ROW_HEIGHT);
    const heightBelowTable = height - getTableHeight(rowHeight) - SECTION_GAP;
    const rightChartCount = charts.length - leftChartCount;
    return html`<div class="columns">
      <div>
        <section>
          ${renderSectionTitle(table.title, table.note)} ${renderRows(table, table.rows, rowHeight)}
        </section>
        ${renderCharts(charts.slice(rightChartCount), heightBelowTable)}
      </div>
      <div>${renderCharts(charts.slice(0, rightChartCount), height)}</div>
    </div>`;
  });
}
