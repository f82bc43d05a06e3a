import { extent, quantile, range, tickStep } from 'd3-array';

import type { Series } from '@/src/types/analysis';
import type { DistanceUnit } from '@/src/types/settings';
import {
  formatDuration,
  formatElevation,
  formatHeartRate,
  formatPace,
  type Quantity,
} from '@/src/utils/formatMetrics';
import { convertDistance, convertElevation, convertPace } from '@/src/utils/units';

export type ChartKind = 'pace' | 'heartRate' | 'elevation';

/** `domain` and tick values are in the series' own units. */
export type Axis = { domain: [number, number]; ticks: { value: number; label: string }[] };

type ValueDefinition = {
  /** Converts a series value to the displayed unit. It must be a multiplication. */
  convert: (value: number, unit: DistanceUnit) => number;
  format: (value: number, unit: DistanceUnit) => Quantity;
  /** Smallest axis range in series units, so that noise is not drawn as large swings. */
  minSpan: number;
  /** Tick intervals in the displayed unit, in ascending order. */
  steps: number[];
};

const DECIMAL_STEPS = [5, 10, 20, 25, 30, 40, 50, 100, 150, 200, 250, 500, 1000, 2000, 5000];
const PACE_STEPS_SEC = [10, 15, 20, 30, 60, 90, 120, 180, 240, 300, 600, 1200];

const VALUE_DEFINITIONS: Record<ChartKind, ValueDefinition> = {
  pace: { convert: convertPace, format: formatPace, minSpan: 40, steps: PACE_STEPS_SEC },
  heartRate: { convert: (bpm) => bpm, format: formatHeartRate, minSpan: 20, steps: DECIMAL_STEPS },
  elevation: {
    convert: convertElevation,
    format: formatElevation,
    minSpan: 20,
    steps: DECIMAL_STEPS,
  },
};

const CLOCK_STEPS_SEC = [15, 30, 60, 120, 300, 600, 900, 1200, 1800];
const SECONDS_PER_HOUR = 3600;
const MAX_VALUE_INTERVAL_COUNT = 4;
/** The pace axis ends at this multiple of the pace that 95 % of the points are faster than. */
const SLOWEST_PACE_FACTOR = 1.25;

function getClockStep(minStepSec: number): number {
  const wholeHoursSec = Math.ceil(minStepSec / SECONDS_PER_HOUR) * SECONDS_PER_HOUR;
  return CLOCK_STEPS_SEC.find((stepSec) => stepSec >= minStepSec) ?? wholeHoursSec;
}

/** Formats m:ss, minutes or hours, whichever suits `stepSec`. The zero tick names the unit. */
function formatTimeTick(timeSec: number, stepSec: number, endSec: number): string {
  if (stepSec % 60 !== 0) return formatDuration(timeSec);
  const isInHours = endSec > 2 * SECONDS_PER_HOUR && stepSec % SECONDS_PER_HOUR === 0;
  const value = timeSec / (isInHours ? SECONDS_PER_HOUR : 60);
  return timeSec === 0 ? `0 ${isInHours ? 'h' : 'min'}` : String(value);
}

export function formatChartValue(kind: ChartKind, value: number, unit: DistanceUnit): Quantity {
  return VALUE_DEFINITIONS[kind].format(value, unit);
}

/** The domain runs from the bottom of the chart to its top. Faster paces are at the top. */
export function createValueAxis(series: Series, kind: ChartKind, unit: DistanceUnit): Axis {
  const { convert, format, minSpan, steps } = VALUE_DEFINITIONS[kind];
  const values = series.points.map(({ y }) => y);
  const [minValue = 0, maxValue = 0] = extent(values);
  // A stop at a crossing would otherwise flatten the rest of the pace line.
  const upperValue =
    kind === 'pace'
      ? Math.min(maxValue, SLOWEST_PACE_FACTOR * (quantile(values, 0.95) ?? maxValue))
      : maxValue;
  const margin = Math.max(0, minSpan - (upperValue - minValue)) / 2;
  const low = convert(Math.max(minValue - margin, Math.min(minValue, 0)), unit);
  const high = convert(upperValue + margin, unit);
  const getIntervalCount = (size: number) => Math.ceil(high / size) - Math.floor(low / size);
  const step =
    steps.find((size) => getIntervalCount(size) <= MAX_VALUE_INTERVAL_COUNT) ?? high - low;

  const ticks = range(Math.floor(low / step), Math.ceil(high / step) + 1).map((stepCount) => {
    const value = (stepCount * step) / convert(1, unit);
    return { value, label: format(value, unit).value };
  });
  const first = ticks[0].value;
  const last = ticks[ticks.length - 1].value;
  return { domain: kind === 'pace' ? [last, first] : [first, last], ticks };
}

/** The horizontal axis, with about `intervalCount` intervals. The first label names the unit. */
export function createProgressAxis(
  series: Series,
  unit: DistanceUnit,
  intervalCount: number,
): Axis {
  const end = Math.max(1, series.points[series.points.length - 1].x);
  const domain: Axis['domain'] = [0, end];

  if (series.axis === 'time') {
    const stepSec = getClockStep(end / intervalCount);
    const ticks = range(0, end, stepSec).map((value) => ({
      value,
      label: formatTimeTick(value, stepSec, end),
    }));
    return { domain, ticks };
  }

  const endDistance = convertDistance(end, unit);
  const ticks = range(0, endDistance, tickStep(0, endDistance, intervalCount)).map((distance) => ({
    value: distance / convertDistance(1, unit),
    label: distance === 0 ? `0 ${unit}` : String(Number(distance.toPrecision(6))),
  }));
  return { domain, ticks };
}
