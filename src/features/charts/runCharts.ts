import { min } from 'd3-array';

import type { RunAnalysis, Series } from '@/src/types/analysis';
import { joinQuantity } from '@/src/utils/formatMetrics';
import { getPaceSecPerKm } from '@/src/utils/units';

import { formatChartValue, type ChartKind } from './chartAxes';

export type RunChart = {
  kind: ChartKind;
  title: string;
  /** Such as "avg 148 · max 167 bpm". Empty when the run has no such totals. */
  summary: string;
  series: Series;
};

type Statistic = [label: string, value: number | null | undefined];

const CHART_TITLES: Record<ChartKind, string> = {
  pace: 'Pace',
  heartRate: 'Heart rate',
  elevation: 'Elevation',
};

/** The charts that the run has data for, in display order. */
export function getRunCharts(analysis: RunAnalysis): RunChart[] {
  const { workout, unit, paceSeries, heartRateSeries, elevationSeries } = analysis;

  function createChart(kind: ChartKind, series: Series | null, statistics: Statistic[]) {
    if (!series || series.points.length < 2) return [];
    const parts = statistics.flatMap(([label, value]) =>
      typeof value === 'number' ? [{ label, ...formatChartValue(kind, value, unit) }] : [],
    );
    const values = parts.map(({ label, value }) => `${label} ${value}`).join(' · ');
    const summary = parts.length > 0 ? joinQuantity({ value: values, unit: parts[0].unit }) : '';
    return [{ kind, title: CHART_TITLES[kind], summary, series }];
  }

  return [
    ...createChart('pace', paceSeries, [
      ['avg', getPaceSecPerKm(workout.durationSec, workout.distanceM)],
      ['best', min(paceSeries?.points ?? [], ({ y }) => y)],
    ]),
    ...createChart('heartRate', heartRateSeries, [
      ['avg', workout.avgHeartRate],
      ['max', analysis.maxHeartRate],
    ]),
    ...createChart('elevation', elevationSeries, [
      ['gain', workout.elevationGainM],
      ['loss', analysis.elevationLossM],
    ]),
  ];
}
