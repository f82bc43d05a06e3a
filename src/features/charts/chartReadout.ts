import { bisector, extent } from 'd3-array';

import type { Series } from '@/src/types/analysis';
import type { Point } from '@/src/types/geometry';
import type { DistanceUnit } from '@/src/types/settings';
import {
  formatDistance,
  formatDuration,
  joinQuantity,
  type Quantity,
} from '@/src/utils/formatMetrics';

import { formatChartValue } from './chartAxes';
import type { RunChart } from './runCharts';

/** `progress` is the distance or active time of the value, such as "4.20 km". */
export type Readout = { quantity: Quantity; progress: string };

const xBisector = bisector(({ x }: Point) => x);

function formatProgress({ axis }: Series, x: number, unit: DistanceUnit): string {
  return axis === 'time' ? formatDuration(x) : joinQuantity(formatDistance(x, unit));
}

/** `points` is sorted by `x`. */
export function findNearestIndex(points: Point[], x: number): number {
  return xBisector.center(points, x);
}

export function getReadout({ kind, series }: RunChart, index: number, unit: DistanceUnit): Readout {
  const { x, y } = series.points[index];
  return { quantity: formatChartValue(kind, y, unit), progress: formatProgress(series, x, unit) };
}

/** The text that a screen reader speaks in place of the chart. */
export function describeChart({ kind, title, series }: RunChart, unit: DistanceUnit): string {
  const first = series.points[0];
  const last = series.points[series.points.length - 1];
  const [minValue = 0, maxValue = 0] = extent(series.points, ({ y }) => y);
  const formatValue = (value: number) => joinQuantity(formatChartValue(kind, value, unit));
  return [
    `${title} chart over ${formatProgress(series, last.x, unit)}.`,
    `Starts at ${formatValue(first.y)} and ends at ${formatValue(last.y)}.`,
    `Ranges from ${formatValue(minValue)} to ${formatValue(maxValue)}.`,
  ].join(' ');
}
