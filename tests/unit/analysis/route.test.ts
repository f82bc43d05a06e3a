import { range, sum } from 'd3-array';

import { ULTRA_PLAN } from '@/dev/samples/sampleSets';
import { createSampleRun } from '@/dev/samples/sampleRun';
import { analyzeRun } from '@/src/features/analysis/analyzeRun';
import { getDistanceM, measureStepsM } from '@/src/features/analysis/geodesy';
import { createRouteShape, trimRouteEnds } from '@/src/features/analysis/routeShape';
import { MAX_ROUTE_VERTEX_COUNT } from '@/src/features/analysis/simplifyTrack';

import {
  buildRecording,
  changeItems,
  closeToEach,
  getSplitDurations,
  METERS_PER_DEGREE,
  toTimestamp,
} from './buildRecording';

const getNorthM = ({ lat }) => (lat - 51.5) * METERS_PER_DEGREE;
const getSegmentEndsM = ({ segments }) =>
  segments.map((line) => [getNorthM(line[0]), getNorthM(line.at(-1))]);
const getRoute = (recording) => analyzeRun(recording, 'km').route;

describe('distance between positions', () => {
  test('London to Paris is 344 km', () => {
    expect(
      getDistanceM({ lat: 51.5074, lon: -0.1278 }, { lat: 48.8566, lon: 2.3522 }) / 1000,
    ).toBeCloseTo(343.6, 1);
  });

  test.each([0, 45, -70, 85])('the fast step formula equals haversine at latitude %d', (lat) => {
    const positions = range(100).map((index) => ({ lat: lat + index * 2e-5, lon: index * 3e-5 }));
    const expected = positions.map((position, index) =>
      getDistanceM(positions[index - 1] ?? position, position),
    );
    expect(measureStepsM(positions)).toEqual(closeToEach(expected, 3));
  });
});

describe('route cleaning', () => {
  test('points at or near 0,0 are dropped', () => {
    const recording = { ...buildRecording([[3, 11]], { distanceM: null }), distanceSamples: [] };
    const positions = [
      [51.5, -0.1],
      [0, 0],
      [-8.4e-8, -1.7e-7],
      [51.5001, -0.1],
    ];
    recording.route = changeItems(recording.route, 0, 4, (_, index) => ({
      lat: positions[index][0],
      lon: positions[index][1],
    }));
    expect(analyzeRun(recording, 'km').workout.distanceM).toBeCloseTo(11.1, 1);
  });

  test('a route along the prime meridian is kept', () => {
    const recording = buildRecording();
    recording.route = changeItems(recording.route, 0, Infinity, () => ({ lon: 0 }));
    expect(getSegmentEndsM(getRoute(recording))).toEqual([closeToEach([0, 5000])]);
  });

  test('five wrong minutes at the start are dropped', () => {
    const recording = buildRecording();
    recording.route = changeItems(recording.route, 0, 300, () => ({ lon: 5 }));
    expect(getSegmentEndsM(getRoute(recording))).toEqual([closeToEach([1000, 5000])]);
  });

  test('a burst is dropped from a route with a point every 12 s', () => {
    const recording = buildRecording();
    const sparse = recording.route.filter((_, second) => second % 12 === 0);
    recording.route = changeItems(sparse, 50, 20, () => ({ lon: -0.093 }));
    expect(
      getRoute(recording)
        .segments.flat()
        .map(({ lon }) => lon),
    ).toEqual([-0.1, -0.1]);
  });

  test('points dated a day late are dropped', () => {
    const recording = buildRecording();
    recording.route = changeItems(recording.route, 1491, 10, (_, index) => ({
      timestamp: toTimestamp(index + 86_400),
    }));
    expect(getSegmentEndsM(getRoute(recording))).toEqual([closeToEach([0, 4966.67])]);
  });

  test('a lasting shift keeps both parts and adds no distance', () => {
    const recording = { ...buildRecording(undefined, { distanceM: null }), distanceSamples: [] };
    recording.route = changeItems(recording.route, 700, Infinity, () => ({ lon: -0.098 }));
    const { route, workout } = analyzeRun(recording, 'km');
    expect([route.segments.length, workout.distanceM]).toEqual(closeToEach([2, 5000], 0));
  });

  test('a position that is stuck and then jumps counts as a signal gap', () => {
    const recording = { ...buildRecording(), distanceSamples: [] };
    const { lat } = recording.route[400];
    recording.route = changeItems(recording.route, 400, 60, () => ({ lat }));
    expect(getSplitDurations(analyzeRun(recording, 'km'))).toEqual(
      closeToEach([300, 300, 300, 300, 300]),
    );
  });

  test('a position that never changes gives no route', () => {
    const recording = buildRecording();
    recording.route = changeItems(recording.route, 0, Infinity, () => ({ lat: 51.5 }));
    expect(getRoute(recording)).toBeNull();
  });
});

describe('route shape', () => {
  test('a pause breaks the line', () => {
    const recording = buildRecording([
      [300, 1000],
      [60, 0, 'pause'],
      [300, 1000],
    ]);
    expect(getSegmentEndsM(getRoute(recording))).toEqual([
      closeToEach([0, 1000]),
      closeToEach([1000, 2000]),
    ]);
  });

  test('a further stored route breaks the line', () => {
    const recording = buildRecording();
    recording.route = changeItems(recording.route, 700, 1, () => ({ isSegmentStart: true }));
    expect(getRoute(recording).segments).toHaveLength(2);
  });

  test('markers lie at whole miles', () => {
    const { markers } = analyzeRun(buildRecording(), 'mi').route;
    expect(markers.map(getNorthM)).toEqual(closeToEach([1609.34, 3218.69, 4828.03]));
  });

  test('markers are thinned on a long run', () => {
    const { markers } = getRoute(buildRecording([[13_000, 43_000]]));
    expect(markers.map(({ label }) => label)).toEqual([5, 10, 15, 20, 25, 30, 35, 40]);
  });

  test('the vertex count of a 160 km run is bounded', () => {
    const recording = createSampleRun({ ...ULTRA_PLAN, start: new Date() }).getRecording();
    expect(getRoute(recording).segments.flat().length).toBeLessThanOrEqual(MAX_ROUTE_VERTEX_COUNT);
  });

  test('250 laps of a track keep their length', () => {
    const radiusDegrees = 400 / (2 * Math.PI) / METERS_PER_DEGREE;
    const recording = buildRecording([[25_000, 100_000]]);
    recording.route = changeItems(recording.route, 0, Infinity, (_, second) => ({
      lat: 1 + radiusDegrees * Math.sin((2 * Math.PI * second) / 100),
      lon: 1 + radiusDegrees * Math.cos((2 * Math.PI * second) / 100),
    }));
    expect(sum(measureStepsM(getRoute(recording).segments.flat()))).toBeGreaterThan(95_000);
  });

  test('the vertex count is bounded with hundreds of pauses', () => {
    const recording = buildRecording(
      range(600).flatMap(() => [
        [5, 15],
        [5, 0, 'pause'],
      ]),
    );
    expect(getRoute(recording).segments.flat().length).toBeLessThanOrEqual(MAX_ROUTE_VERTEX_COUNT);
  });

  test('a thumbnail has no outliers', () => {
    const { workout, route } = buildRecording();
    const points = changeItems(route, 600, 30, () => ({ lon: 0.3 }));
    expect(
      createRouteShape(workout, points)
        .segments.flat()
        .map(({ lon }) => lon),
    ).toEqual([-0.1, -0.1]);
  });

  test('a run without points has no thumbnail', () => {
    expect(createRouteShape(buildRecording().workout, [])).toBeNull();
  });
});

describe('trimRouteEnds', () => {
  test('cuts exactly 200 m from each end', () => {
    expect(getSegmentEndsM(trimRouteEnds(getRoute(buildRecording())))).toEqual([
      closeToEach([200, 4800]),
    ]);
  });

  test('keeps the middle half of a very short run', () => {
    expect(getSegmentEndsM(trimRouteEnds(getRoute(buildRecording([[120, 400]]))))).toEqual([
      closeToEach([100, 300]),
    ]);
  });

  test('drops the markers in the hidden parts', () => {
    const { markers } = trimRouteEnds(getRoute(buildRecording([[930, 3100]])));
    expect(markers.map(({ label }) => label)).toEqual([1, 2]);
  });

  test('drops a segment that lies within the first 200 m', () => {
    const recording = buildRecording([
      [30, 100],
      [60, 0, 'pause'],
      [570, 1900],
    ]);
    expect(getSegmentEndsM(trimRouteEnds(getRoute(recording)))).toEqual([closeToEach([200, 1800])]);
  });

  test('distance that the watch counts at the start position does not shorten the cut', () => {
    const { distanceSamples } = buildRecording([[700, 2300]]);
    const recording = {
      ...buildRecording(
        [
          [100, 0],
          [600, 2000],
        ],
        { distanceM: 2300 },
      ),
      distanceSamples,
    };
    expect(getSegmentEndsM(trimRouteEnds(getRoute(recording)))).toEqual([closeToEach([200, 1800])]);
  });
});
