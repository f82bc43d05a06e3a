type Position = { lat: number; lon: number };

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
/** For steps up to 100 m, the planar formula is within 0.01 % of the haversine formula. */
const MAX_PLANAR_SQUARE_DEGREES = 1e-6;
const COSINE_BAND_DEGREES = 0.001;

const { asin, cos, min, round, sin, sqrt } = Math;

/** Returns the haversine distance. */
export function getDistanceM(from: Position, to: Position): number {
  const latDelta = to.lat - from.lat;
  const lonDelta = to.lon - from.lon;
  const haversine =
    sin((latDelta * RADIANS_PER_DEGREE) / 2) ** 2 +
    cos(from.lat * RADIANS_PER_DEGREE) *
      cos(to.lat * RADIANS_PER_DEGREE) *
      sin((lonDelta * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * asin(min(1, sqrt(haversine)));
}

/**
 * Returns `getDistanceM` from each position's predecessor, and 0 for the first. It computes a
 * cosine only when the latitude leaves a narrow band, which matters without a JIT compiler.
 */
export function measureStepsM(positions: Position[]): number[] {
  const stepsM = new Array<number>(positions.length);
  let previousLat = positions[0]?.lat;
  let previousLon = positions[0]?.lon;
  let minLat = Infinity;
  let maxLat = -Infinity;
  let eastScale = 1;
  for (let index = 0; index < positions.length; index++) {
    const { lat, lon } = positions[index];
    if (lat < minLat || lat > maxLat) {
      eastScale = cos(lat * RADIANS_PER_DEGREE);
      minLat = lat - COSINE_BAND_DEGREES;
      maxLat = lat + COSINE_BAND_DEGREES;
    }
    const north = lat - previousLat;
    const east = (lon - previousLon) * eastScale;
    const squareDegrees = north * north + east * east;
    stepsM[index] =
      squareDegrees < MAX_PLANAR_SQUARE_DEGREES
        ? METERS_PER_DEGREE * sqrt(squareDegrees)
        : getDistanceM(positions[index - 1], positions[index]);
    previousLat = lat;
    previousLon = lon;
  }
  return stepsM;
}

/** Adds a multiple of 360 to `lon` so that it lies within 180 degrees of `referenceLon`. */
export function unwrapLongitude(lon: number, referenceLon: number): number {
  return lon + 360 * round((referenceLon - lon) / 360);
}

/** Returns the size of one degree at `lat`, in metres along each axis. */
export function getDegreeSizeM(lat: number): { eastM: number; northM: number } {
  return { eastM: METERS_PER_DEGREE * cos(lat * RADIANS_PER_DEGREE), northM: METERS_PER_DEGREE };
}
