import { querySources, type WorkoutRoute } from '@kingstinct/react-native-healthkit';

import { sortSamples } from '@/src/features/analysis/timeline';
import type { RoutePoint } from '@/src/types/workout';

import { emptyToNull } from '../runMeasurements';
import { queryOptional } from './healthKitErrors';
import type { HealthKitRun } from './healthKitRun';

/** Core Location marks an invalid position, altitude or speed with a negative accuracy or speed. */
function toRoutePoints({ locations }: WorkoutRoute): RoutePoint[] {
  // Apps that import a track write every accuracy as 0, and a missing altitude as 0.
  const hasAccuracy = locations.some(({ verticalAccuracy }) => verticalAccuracy !== 0);
  const points = locations
    .filter(({ horizontalAccuracy }) => horizontalAccuracy >= 0)
    .map(({ latitude, longitude, altitude, verticalAccuracy, date, speed }) => ({
      lat: latitude,
      lon: longitude,
      altitudeM: (hasAccuracy ? verticalAccuracy > 0 : altitude !== 0) ? altitude : null,
      timestamp: date.getTime(),
      speedMps: speed >= 0 ? speed : null,
    }));
  return sortSamples(points);
}

export async function readRoute({ proxy }: HealthKitRun): Promise<RoutePoint[] | null> {
  const routes = await queryOptional(() => proxy.getWorkoutRoutes());
  const segments = (routes ?? [])
    .map(toRoutePoints)
    .filter((points) => points.length > 0)
    .sort((first, second) => first[0].timestamp - second[0].timestamp);
  for (const [firstPoint] of segments.slice(1)) firstPoint.isSegmentStart = true;
  return emptyToNull(segments.flat());
}

/** Asks who wrote a route for the workout, which does not load its points. */
export async function checkHasRoute({ proxy }: HealthKitRun): Promise<boolean> {
  const sources = await queryOptional(() =>
    querySources('HKWorkoutRouteTypeIdentifier', { workout: proxy }),
  );
  return Boolean(sources?.length);
}
