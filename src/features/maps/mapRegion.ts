import type { MapBounds } from '@/src/types/mapServices';

type LatLng = { latitude: number; longitude: number };

export type MapRegion = LatLng & { latitudeDelta: number; longitudeDelta: number };

/** Shifts `longitude` by whole turns to within 180 degrees of `reference`. */
function shiftLongitude(longitude: number, reference: number): number {
  return longitude - 360 * Math.round((longitude - reference) / 360);
}

/** The platform maps accept longitudes from -180 to 180 only. */
export function toLatLng({ lat, lon }: { lat: number; lon: number }): LatLng {
  return { latitude: lat, longitude: shiftLongitude(lon, 0) };
}

export function toMapRegion({ north, south, east, west }: MapBounds): MapRegion {
  return {
    ...toLatLng({ lat: (north + south) / 2, lon: (east + west) / 2 }),
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

/** Converts the corners that a map reports, with longitudes unwrapped like those of `requested`. */
export function toMapBounds(
  { northEast, southWest }: { northEast: LatLng; southWest: LatLng },
  requested: MapBounds,
): MapBounds {
  return {
    north: northEast.latitude,
    south: southWest.latitude,
    east: shiftLongitude(northEast.longitude, requested.east),
    west: shiftLongitude(southWest.longitude, requested.west),
  };
}
