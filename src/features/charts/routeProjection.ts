import { extent } from 'd3-array';
import { line } from 'd3-shape';

import type { RouteShape } from '@/src/types/analysis';
import type { Point, Rect, Size } from '@/src/types/geometry';
import type { MapBounds } from '@/src/types/mapServices';
import { clamp } from '@/src/utils/clamp';

type Coordinate = { lat: number; lon: number };

export type ProjectedRoute = {
  /** SVG path data with one subpath per segment. */
  path: string;
  start: Point;
  finish: Point;
  /** The distance markers that overlap neither each other, the start nor the finish. */
  markers: (Point & { label: number })[];
};

const RADIANS_PER_DEGREE = Math.PI / 180;
const METERS_PER_DEGREE = 111_320;
const MAX_MERCATOR_LATITUDE = 85.051;
const MIN_ROUTE_SPAN_M = 1;
const MIN_MAP_SPAN_M = 250;
/** Margin on each side of the route on a map, as a fraction of the route's extent. */
const MAP_MARGIN = 0.15;
const MIN_MARKER_SPACING = 24;

/** Web Mercator in degrees of longitude. `y` grows southwards, as on a screen. */
function toMercator({ lat, lon }: Coordinate): Point {
  const clampedLat = clamp(lat, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE);
  return { x: lon, y: -Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE };
}

function toLatitude(mercatorY: number): number {
  return Math.atan(Math.sinh(-mercatorY * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function resizeRect({ x, y, width, height }: Rect, size: Size): Rect {
  return { x: x + (width - size.width) / 2, y: y + (height - size.height) / 2, ...size };
}

/** The route's bounding box in Mercator space. Each side covers `minSpanM` or more. */
function getRouteRect({ segments }: RouteShape, minSpanM: number): Rect {
  const vertices = segments.flat();
  const [west = 0, east = 0] = extent(vertices, ({ lon }) => lon);
  const [south = 0, north = 0] = extent(vertices, ({ lat }) => lat);
  const rect = toMercatorRect({ north, south, east, west });
  const minSpan =
    minSpanM / (METERS_PER_DEGREE * Math.cos(toLatitude(rect.y) * RADIANS_PER_DEGREE));
  return resizeRect(rect, {
    width: Math.max(rect.width, minSpan),
    height: Math.max(rect.height, minSpan),
  });
}

function toMercatorRect({ north, south, east, west }: MapBounds): Rect {
  const topLeft = toMercator({ lat: north, lon: west });
  const bottomRight = toMercator({ lat: south, lon: east });
  return { ...topLeft, width: bottomRight.x - topLeft.x, height: bottomRight.y - topLeft.y };
}

/** Grows `rect` to the aspect ratio of `size`, leaving `padding` (in units of `size`) around it. */
function fitRect(rect: Rect, size: Size, padding: number): Rect {
  const degreesPerUnit = Math.max(
    rect.width / Math.max(1, size.width - 2 * padding),
    rect.height / Math.max(1, size.height - 2 * padding),
  );
  return resizeRect(rect, {
    width: size.width * degreesPerUnit,
    height: size.height * degreesPerUnit,
  });
}

function removeOverlappingMarkers(markers: ProjectedRoute['markers'], routeEnds: Point[]) {
  const occupied = [...routeEnds];
  return markers.filter((marker) => {
    const isClear = occupied.every(
      ({ x, y }) => Math.hypot(x - marker.x, y - marker.y) >= MIN_MARKER_SPACING,
    );
    if (isClear) occupied.push(marker);
    return isClear;
  });
}

function projectRouteInRect(route: RouteShape, viewport: Rect, size: Size): ProjectedRoute {
  const projectCoordinate = (coordinate: Coordinate): Point => {
    const { x, y } = toMercator(coordinate);
    return {
      x: ((x - viewport.x) / viewport.width) * size.width,
      y: ((y - viewport.y) / viewport.height) * size.height,
    };
  };
  const segments = route.segments.map((segment) => segment.map(projectCoordinate));
  const createPath = line<Point>(
    ({ x }) => x,
    ({ y }) => y,
  ).digits(2);
  const points = segments.flat();
  const start = points[0];
  const finish = points[points.length - 1];
  const markers = route.markers.map((marker) => ({
    ...projectCoordinate(marker),
    label: marker.label,
  }));
  return {
    path: segments.map((segment) => createPath(segment)).join(''),
    start,
    finish,
    markers: removeOverlappingMarkers(markers, [start, finish]),
  };
}

/** Centres the route in `size`, as large as `padding` on each side allows. */
export function projectRoute(route: RouteShape, size: Size, padding = 0): ProjectedRoute {
  const viewport = fitRect(getRouteRect(route, MIN_ROUTE_SPAN_M), size, padding);
  return projectRouteInRect(route, viewport, size);
}

/** Projects the route onto a map image that shows `bounds` and is displayed at `size`. */
export function projectRouteInBounds(
  route: RouteShape,
  bounds: MapBounds,
  size: Size,
): ProjectedRoute {
  return projectRouteInRect(route, toMercatorRect(bounds), size);
}

/** The area for a map of the route: it has a margin and the aspect ratio of `size`. */
export function getMapBounds(route: RouteShape, size: Size): MapBounds {
  const rect = getRouteRect(route, MIN_MAP_SPAN_M);
  const marginScale = 1 + 2 * MAP_MARGIN;
  const withMargin = resizeRect(rect, {
    width: rect.width * marginScale,
    height: rect.height * marginScale,
  });
  const { x, y, width, height } = fitRect(withMargin, size, 0);
  return { north: toLatitude(y), south: toLatitude(y + height), west: x, east: x + width };
}

/** Width divided by height of the projected route. */
export function getRouteAspectRatio(route: RouteShape): number {
  const { width, height } = getRouteRect(route, MIN_ROUTE_SPAN_M);
  return width / height;
}
