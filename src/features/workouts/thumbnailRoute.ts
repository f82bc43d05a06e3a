import { extent } from 'd3-array';
import simplify from 'simplify-js';

import { createRouteShape } from '@/src/features/analysis/routeShape';
import type { RouteShape } from '@/src/types/analysis';
import type { RoutePoint, Workout } from '@/src/types/workout';

/** Detail below this fraction of the route's extent is under half a point on a thumbnail. */
const TOLERANCE_RATIO = 0.01;

function getSpan(values: number[]): number {
  const [lowest = 0, highest = 0] = extent(values);
  return highest - lowest;
}

/** A cleaned route with only the vertices that show at thumbnail size. */
export function createThumbnailRoute(workout: Workout, points: RoutePoint[]): RouteShape | null {
  const route = createRouteShape(workout, points);
  if (!route) return null;

  const vertices = route.segments.flat();
  const spanDegrees = Math.max(
    getSpan(vertices.map(({ lat }) => lat)),
    getSpan(vertices.map(({ lon }) => lon)),
  );
  const segments = route.segments.map((segment) => {
    const planarPoints = segment.map(({ lat, lon }) => ({ x: lon, y: lat }));
    const keptPoints = new Set(simplify(planarPoints, spanDegrees * TOLERANCE_RATIO));
    return segment.filter((_vertex, index) => keptPoints.has(planarPoints[index]));
  });
  return { segments, markers: [] };
}
