import { paperColors } from '@/constants/paper';
import type { ChartKind } from '@/src/features/charts/chartAxes';
import { createChartGeometry, type ChartTick } from '@/src/features/charts/chartGeometry';
import type { RunChart } from '@/src/features/charts/runCharts';
import type { Size } from '@/src/types/geometry';
import type { DistanceUnit } from '@/src/types/settings';

import { html, type Markup } from './markup';
import { SECTION_TITLE_HEIGHT } from './pageGeometry';
import { renderSectionTitle } from './section';

const CHART_COLORS: Record<ChartKind, string> = {
  pace: paperColors.accent,
  heartRate: paperColors.heartRate,
  elevation: paperColors.elevation,
};

const PLOT_INSETS = { top: 5, bottom: 16, left: 32 };
const LABEL_GAP = 6;
const LABEL_CAP_HEIGHT = 6;

/** The size of the plot inside a chart of `size`, which includes the title and the labels. */
export function getPlotSize({ width, height }: Size): Size {
  return {
    width: width - PLOT_INSETS.left,
    height: height - SECTION_TITLE_HEIGHT - PLOT_INSETS.top - PLOT_INSETS.bottom,
  };
}

type Plot = { size: Size; xTicks: ChartTick[]; yTicks: ChartTick[]; marks: Markup };

/** Draws the grid and the labels of both axes around `marks`. */
export function renderPlot({ size, xTicks, yTicks, marks }: Plot): Markup {
  const gridLines = yTicks.map(
    ({ position, label }) =>
      html`<path class="grid" d="M0,${position}H${size.width}" />
        <text x="${-LABEL_GAP}" y="${position + LABEL_CAP_HEIGHT / 2}" text-anchor="end"
          >${label}</text
        >`,
  );
  const labelY = size.height + LABEL_GAP + LABEL_CAP_HEIGHT;
  const xLabels = xTicks.map(({ position, label }) => {
    const anchor = position === 0 ? 'start' : 'middle';
    return html`<text x="${position}" y="${labelY}" text-anchor="${anchor}">${label}</text>`;
  });
  return html`<svg
    width="${PLOT_INSETS.left + size.width}"
    height="${PLOT_INSETS.top + size.height + PLOT_INSETS.bottom}"
  >
    <g class="tick" transform="translate(${PLOT_INSETS.left} ${PLOT_INSETS.top})">
      ${gridLines}${xLabels}${marks}
    </g>
  </svg>`;
}

export function renderSeriesChart(chart: RunChart, unit: DistanceUnit, chartSize: Size): Markup {
  const size = getPlotSize(chartSize);
  const { linePath, areaPath, xTicks, yTicks } = createChartGeometry({ ...chart, unit, size });
  const color = CHART_COLORS[chart.kind];
  const marks = html`<path d="${areaPath}" fill="${color}" fill-opacity="0.14" />
    <path d="${linePath}" class="line" stroke="${color}" stroke-width="1.3" />`;
  return html`${renderSectionTitle(chart.title, chart.summary)}
  ${renderPlot({ size, xTicks, yTicks, marks })}`;
}
