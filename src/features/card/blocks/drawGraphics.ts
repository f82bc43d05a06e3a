import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';

import { getRouteAspectRatio, projectRoute } from '@/src/features/charts/routeProjection';
import type { RouteShape, Series, SeriesPoint } from '@/src/types/analysis';
import type { BlockVariant, CardSplit } from '@/src/types/card';

import {
  BLOCK_PADDING,
  getAlignedX,
  LABEL_STYLE,
  type BlockDrawing,
  type BlockOptions,
  type Shape,
  type TextLine,
} from './blockDrawing';
import { getCapHeight, measureText, type CardTextStyle } from './textMetrics';

const ROUTE_STYLES = {
  standard: { longSide: 104, strokeWidth: 2.4 },
  hero: { longSide: 230, strokeWidth: 3.6 },
};
const MIN_ROUTE_SIDE = 28;
const CASING_WIDTH = 1;

const SPLITS = { width: 140, rowHeight: 13, barWidth: 5, paceWidth: 32, gap: 8 };
const SPLIT_TEXT_STYLE: CardTextStyle = { font: 'bodyStrong', fontSize: 9 };

const PROFILE = { width: 150, height: 72, strokeWidth: 1.6, fillOpacity: 0.3 };
/** Keeps the noise of a flat run from looking like hills. */
const MIN_PROFILE_SPAN_M = 40;

/** The route has no box. The background colour and opacity paint a casing around its line. */
export function drawRoute(route: RouteShape, variant: BlockVariant): BlockDrawing {
  const { longSide, strokeWidth } = ROUTE_STYLES[variant === 'hero' ? 'hero' : 'standard'];
  const aspectRatio = getRouteAspectRatio(route);
  const getSide = (ratio: number) =>
    Math.max(MIN_ROUTE_SIDE, longSide * Math.min(1, ratio)) + 2 * BLOCK_PADDING;
  const size = { width: getSide(aspectRatio), height: getSide(1 / aspectRatio) };
  const { path } = projectRoute(route, size, BLOCK_PADDING);
  return {
    size,
    hasBox: false,
    lines: [],
    shapes: [
      { path, paint: 'background', strokeWidth: strokeWidth + 2 * CASING_WIDTH },
      { path, paint: 'text', strokeWidth },
    ],
  };
}

export function drawSplits(
  splits: CardSplit[],
  title: string,
  { align, minWidth }: BlockOptions,
): BlockDrawing {
  const width = Math.max(minWidth, SPLITS.width);
  const titleBaseline = BLOCK_PADDING + getCapHeight(LABEL_STYLE);
  const getBaseline = (index: number) => titleBaseline + 3 + (index + 1) * SPLITS.rowHeight;
  const labelWidth = Math.max(...splits.map(({ label }) => measureText(label, SPLIT_TEXT_STYLE)));
  const barStart = BLOCK_PADDING + labelWidth + SPLITS.gap;
  const barEnd = width - BLOCK_PADDING - SPLITS.paceWidth;

  const createBarPath = (fraction: number, index: number) => {
    const y = getBaseline(index) - getCapHeight(SPLIT_TEXT_STYLE) / 2;
    return `M${barStart},${y}h${fraction * (barEnd - barStart)}`;
  };
  const tracks = splits.map((_, index) => createBarPath(1, index)).join('');
  const bars = splits.map(({ fraction }, index) => createBarPath(fraction, index)).join('');
  const titleX = getAlignedX(align, width, BLOCK_PADDING);

  return {
    size: { width, height: getBaseline(splits.length - 1) + BLOCK_PADDING },
    hasBox: true,
    lines: [
      { ...LABEL_STYLE, text: title.toUpperCase(), x: titleX, baseline: titleBaseline, align },
      ...splits.flatMap(({ label, pace }, index): TextLine[] => {
        const style = { ...SPLIT_TEXT_STYLE, baseline: getBaseline(index) };
        return [
          { ...style, text: label, x: BLOCK_PADDING, align: 'left' },
          { ...style, text: pace, x: width - BLOCK_PADDING, align: 'right' },
        ];
      }),
    ],
    shapes: [
      { path: tracks, paint: 'text', strokeWidth: SPLITS.barWidth, opacity: 0.2 },
      { path: bars, paint: 'text', strokeWidth: SPLITS.barWidth },
    ],
  };
}

export function drawElevationProfile({ points }: Series, { minWidth }: BlockOptions): BlockDrawing {
  const size = { width: Math.max(minWidth, PROFILE.width), height: PROFILE.height };
  const bottom = size.height - BLOCK_PADDING;
  const [lowestM = 0, highestM = 0] = extent(points, ({ y }) => y);
  const scaleX = scaleLinear(
    [points[0].x, points[points.length - 1].x],
    [BLOCK_PADDING, size.width - BLOCK_PADDING],
  );
  const scaleY = scaleLinear(
    [lowestM, Math.max(highestM, lowestM + MIN_PROFILE_SPAN_M)],
    [bottom - BLOCK_PADDING, BLOCK_PADDING],
  );
  const getX = ({ x }: SeriesPoint) => scaleX(x);
  const getY = ({ y }: SeriesPoint) => scaleY(y);
  const fillPath = area(getX, bottom, getY).curve(curveMonotoneX)(points) ?? '';
  const linePath = line(getX, getY).curve(curveMonotoneX)(points) ?? '';
  const shapes: Shape[] = [
    { path: fillPath, paint: 'text', opacity: PROFILE.fillOpacity },
    { path: linePath, paint: 'text', strokeWidth: PROFILE.strokeWidth },
  ];
  return { size, hasBox: true, lines: [], shapes };
}
