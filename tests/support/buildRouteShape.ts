/** Builds a route from segments of `[lat, lon]` pairs, and markers from `[lat, lon, label]`. */
export function buildRouteShape(segments, markers = []) {
  return {
    segments: segments.map((segment) => segment.map(([lat, lon]) => ({ lat, lon, distanceM: 0 }))),
    markers: markers.map(([lat, lon, label]) => ({ lat, lon, distanceM: label * 1000, label })),
  };
}
