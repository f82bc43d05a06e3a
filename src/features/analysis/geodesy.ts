type Position = { lat: number; lon: number };

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
/** Below about 1 km, the planar formula equals the haversine formula within a millimetre. */
const MAX_PLANAR_SQUARE_DEGREES = 1e-4;

const { asin, cos, min, round, sin, sqrt } = Math;

/** Returns the haversine distance. */
export function getDistanceM(from: Position, to: Position): number {
  const latDelta = to.lat - from.lat;
  const lonDelta = to.lon - from.lon;
  if (latDelta * latDelta + lonDelta * lonDelta < MAX_PLANAR_SQUARE_DEGREES) {
    const eastDelta = lonDelta * cos((from.lat + latDelta / 2) * RADIANS_PER_DEGREE);
    return METERS_PER_DEGREE * sqrt(latDelta * latDelta + eastDelta * eastDelta);
  }
  const haversine =
    sin((latDelta * RADIANS_PER_DEGREE) / 2) ** 2 +
    cos(from.lat * RADIANS_PER_DEGREE) *
      cos(to.lat * RADIANS_PER_DEGREE) *
      sin((lonDelta * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * asin(min(1, sqrt(haversine)));
}

/** Adds a multiple of 360 to `lon` so that it lies within 180 degrees of `referenceLon`. */
export function unwrapLongitude(lon: number, referenceLon: number): number {
  return lon + 360 * round((referenceLon - lon) / 360);
}

/** Returns the size of one degree at `lat`, in metres along each axis. */
export function getDegreeSizeM(lat: number): { eastM: number; northM: number } {
  return { eastM: METERS_PER_DEGREE * cos(lat * RADIANS_PER_DEGREE), northM: METERS_PER_DEGREE };
}
