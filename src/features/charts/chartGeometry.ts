import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';

import type { Series } from '@/src/types/analysis';
import type { Point, Size } from '@/src/types/geometry';
import type { DistanceUnit } from '@/src/types/settings';

import { createProgressAxis, createValueAxis, type ChartKind } from './chartAxes';

/** `position` is the x or y coordinate inside the plot. */
export type ChartTick = { position: number; label: string };

/** Coordinates are relative to the plot's top left corner. Labels go outside the plot. */
export type ChartGeometry = {
  linePath: string;
  areaPath: string;
  /** The position of each point of the series. */
  points: Point[];
  /** Set the first label from its position and centre the others on theirs. */
  xTicks: ChartTick[];
  yTicks: ChartTick[];
};

type ChartInput = { series: Series; kind: ChartKind; unit: DistanceUnit; size: Size };

const X_TICK_SPACING = 70;
/** Half the width of a centred label, which must end inside the plot. */
const X_LABEL_CLEARANCE = 10;

/** `size` is that of the plot alone. `series` has one point or more. */
export function createChartGeometry({ series, kind, unit, size }: ChartInput): ChartGeometry {
  const xAxis = createProgressAxis(series, unit, Math.max(2, size.width / X_TICK_SPACING));
  const yAxis = createValueAxis(series, kind, unit);
  const scaleX = scaleLinear(xAxis.domain, [0, size.width]);
  const scaleY = scaleLinear(yAxis.domain, [size.height, 0]).clamp(true);
  const points = series.points.map(({ x, y }) => ({ x: scaleX(x), y: scaleY(y) }));
  const getX = ({ x }: Point) => x;
  const getY = ({ y }: Point) => y;

  return {
    linePath: line(getX, getY).digits(2)(points) ?? '',
    areaPath: area(getX, size.height, getY).digits(2)(points) ?? '',
    points,
    xTicks: xAxis.ticks
      .map(({ value, label }) => ({ position: scaleX(value), label }))
      .filter(({ position }) => position <= size.width - X_LABEL_CLEARANCE),
    yTicks: yAxis.ticks.map(({ value, label }) => ({ position: scaleY(value), label })),
  };
}
