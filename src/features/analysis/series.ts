import type { Series, SeriesPoint } from '@/src/types/analysis';

import { getLast, interpolate, roundToHundredths, type Curve } from './curve';

export const MAX_SERIES_POINT_COUNT = 300;

/** Keeps both ends, and the lowest and the highest point of each bucket of consecutive points. */
function selectExtremeIndices(values: number[]): number[] {
  if (values.length <= MAX_SERIES_POINT_COUNT) return values.map((_, index) => index);
  const bucketSize = Math.ceil(values.length / (MAX_SERIES_POINT_COUNT / 2 - 1));
  const indices = [0];
  for (let first = 0; first < values.length; first += bucketSize) {
    const end = Math.min(first + bucketSize, values.length);
    let lowest = first;
    let highest = first;
    for (let index = first + 1; index < end; index++) {
      if (values[index] < values[lowest]) lowest = index;
      else if (values[index] > values[highest]) highest = index;
    }
    indices.push(Math.min(lowest, highest), Math.max(lowest, highest));
  }
  return [...new Set([...indices, values.length - 1])];
}

function downsample({ xs, ys }: Curve): SeriesPoint[] {
  return selectExtremeIndices(ys).map((index) => ({
    x: xs[index],
    y: roundToHundredths(ys[index]),
  }));
}

/** Returns null when the points have no extent along x. */
function toSeries(axis: Series['axis'], points: SeriesPoint[]): Series | null {
  return points.length > 1 && points[0].x < getLast(points).x ? { axis, points } : null;
}

/** Charts the result of `createPaceCurve`. */
export function createPaceSeries(curve: Curve): Series | null {
  return toSeries('distance', downsample(curve));
}

/** Charts a curve over active time: against `distance` if there is one, or else against time. */
export function createSampleSeries(curve: Curve, distance: Curve | null): Series | null {
  const points = downsample(curve);
  if (!distance) return toSeries('time', points);
  return toSeries(
    'distance',
    points.map(({ x, y }) => ({ x: interpolate(distance, x), y })),
  );
}
