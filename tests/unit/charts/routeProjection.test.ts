import fc from 'fast-check';

import {
  getMapBounds,
  projectRoute,
  projectRouteInBounds,
} from '@/src/features/charts/routeProjection';
import { buildRouteShape } from '@/tests/support/buildRouteShape';

const SIZE = { width: 300, height: 200 };

const buildLine = (from, to, markers) => buildRouteShape([[from, to]], markers);
const closeToPoint = (x, y) => ({ x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) });

describe('projectRoute', () => {
  it('centres a northward route between the paddings, with north at the top', () => {
    const { start, finish } = projectRoute(buildLine([52, 13], [52.01, 13]), SIZE, 10);

    expect([start, finish]).toEqual([closeToPoint(150, 190), closeToPoint(150, 10)]);
  });

  it('draws equal ground distances at equal lengths at latitude 60', () => {
    const { start, finish } = projectRoute(buildLine([60, 10], [60.01, 10.02]), SIZE);

    expect((finish.x - start.x) / (start.y - finish.y)).toBeCloseTo(1, 2);
  });

  it('starts a new subpath after a pause', () => {
    const segments = [0, 0.02].map((lon) => [
      [52, lon],
      [52, lon + 0.01],
    ]);

    expect(projectRoute(buildRouteShape(segments), SIZE).path).toBe(
      'M0,100L100,100M200,100L300,100',
    );
  });

  it('keeps a route across the 180th meridian continuous', () => {
    const route = buildLine([-16.8, 179.99], [-16.8, 180.01]);

    expect(projectRoute(route, SIZE).path).toBe('M0,100L300,100');
  });

  it('centres a route that does not move', () => {
    expect(projectRoute(buildLine([52, 13], [52, 13]), SIZE).start).toEqual(closeToPoint(150, 100));
  });

  it('omits markers that overlap an earlier marker or a route end', () => {
    const markers = [0.5, 0.51, 0.75, 0.99].map((lon, index) => [0, lon, index + 1]);

    const projected = projectRoute(buildLine([0, 0], [0, 1], markers), SIZE);

    expect(projected.markers.map(({ label }) => label)).toEqual([1, 3]);
  });
});

describe('map bounds', () => {
  it('projects the corners of the bounds to the corners of the image', () => {
    const bounds = { north: 52.1, south: 52, east: 13.2, west: 13 };

    const { path } = projectRouteInBounds(buildLine([52.1, 13], [52, 13.2]), bounds, SIZE);

    expect(path).toBe('M0,0L300,200');
  });

  it('places latitudes by Web Mercator, not linearly', () => {
    const bounds = { north: 60, south: 0, east: 90, west: 0 };

    const { start } = projectRouteInBounds(buildLine([30, 0], [0, 0]), bounds, SIZE);

    expect(start.y).toBeCloseTo(116.58, 1);
  });

  it('covers at least 250 m around a very short route', () => {
    const { north, south } = getMapBounds(buildLine([52, 13], [52.0001, 13]), SIZE);

    expect((north - south) * 111_320).toBeGreaterThan(250);
  });

  it('contains any route with a margin', () => {
    const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
    const property = fc.property(
      degrees(80),
      degrees(180),
      degrees(1),
      degrees(1),
      (lat, lon, latDelta, lonDelta) => {
        const route = buildLine([lat, lon], [lat + latDelta, lon + lonDelta]);
        const { start, finish } = projectRouteInBounds(route, getMapBounds(route, SIZE), SIZE);
        return [start, finish].every(
          ({ x, y }) => Math.abs(x - 150) < 135 && Math.abs(y - 100) < 90,
        );
      },
    );

    fc.assert(property, { seed: 1 });
  });
});
