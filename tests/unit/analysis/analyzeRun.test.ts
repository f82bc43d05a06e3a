import fc from 'fast-check';

import { analyzeRun } from '@/src/features/analysis/analyzeRun';
import { createRouteShape, trimRouteEnds } from '@/src/features/analysis/routeShape';
import { buildWorkout } from '@/tests/support/buildWorkout';

import { buildRecording, toTimestamp } from './buildRecording';

const EMPTY_SAMPLES = {
  route: [],
  heartRate: [],
  pauses: [],
  distanceSamples: [],
  stages: [],
  dynamics: null,
};

function collectNumbers(value) {
  if (typeof value === 'number' || value instanceof Date) return [Number(value)];
  return value && typeof value === 'object' ? Object.values(value).flatMap(collectNumbers) : [];
}

const anyNumber = (min, max) =>
  fc.oneof(
    { weight: 10, arbitrary: fc.integer({ min, max }) },
    { weight: 1, arbitrary: fc.constantFrom(0, 0.001, -1, 1e12, NaN, Infinity, -Infinity) },
  );
const anyTimestamp = anyNumber(-5, 125).map(toTimestamp);
const anyRange = { start: anyTimestamp, end: anyTimestamp };
const anyList = (fields, maxLength) => fc.array(fc.record(fields), { maxLength, size: 'max' });

const anyRecording = fc.record({
  workout: fc
    .record({
      start: fc.constant(new Date(toTimestamp(0))),
      end: fc.constantFrom(-10, 0, 60, 120).map((offsetSec) => new Date(toTimestamp(offsetSec))),
      durationSec: anyNumber(0, 150),
      distanceM: fc.option(anyNumber(0, 3000)),
      energyKcal: fc.option(anyNumber(0, 100)),
      avgHeartRate: fc.option(anyNumber(0, 300)),
      elevationGainM: fc.option(anyNumber(0, 100)),
    })
    .map(buildWorkout),
  route: anyList(
    {
      lat: anyNumber(0, 20).map((value) => 51 + value / 1e5),
      lon: anyNumber(0, 20).map((value) => value / 1e5),
      altitudeM: fc.option(anyNumber(0, 30)),
      timestamp: anyTimestamp,
    },
    30,
  ),
  heartRate: anyList({ timestamp: anyTimestamp, bpm: anyNumber(0, 300) }, 10),
  pauses: anyList(anyRange, 3),
  distanceSamples: anyList({ timestamp: anyTimestamp, cumulativeM: anyNumber(0, 500) }, 10),
  stages: anyList({ ...anyRange, kind: fc.constantFrom(null, 'work', 'recovery') }, 5),
  dynamics: fc.option(fc.record({ avgPowerW: anyNumber(0, 400) })),
});

test('a run with only a duration has no sections', () => {
  const workout = buildWorkout({ distanceM: null, energyKcal: null, avgHeartRate: null });
  expect(analyzeRun({ ...EMPTY_SAMPLES, workout }, 'km')).toEqual({
    workout,
    unit: 'km',
    route: null,
    splits: [],
    elevationLossM: null,
    maxHeartRate: null,
    paceSeries: null,
    heartRateSeries: null,
    elevationSeries: null,
    stages: [],
    dynamics: null,
    fastestEfforts: [],
  });
});

test('a dynamics value of zero is missing', () => {
  const dynamics = { avgCadenceSpm: 170, avgPowerW: 0 };
  expect(analyzeRun({ ...buildRecording(), dynamics }, 'km').dynamics).toMatchObject({
    avgCadenceSpm: 170,
    avgPowerW: null,
  });
});

test('dynamics without any value are left out', () => {
  expect(
    analyzeRun({ ...buildRecording(), dynamics: { avgPowerW: null } }, 'km').dynamics,
  ).toBeNull();
});

test('the recording is not modified', () => {
  const recording = buildRecording();
  recording.route.reverse();
  const before = JSON.stringify(recording);
  analyzeRun(recording, 'km');
  expect(JSON.stringify(recording)).toBe(before);
});

test('no input produces NaN or Infinity', () => {
  fc.assert(
    fc.property(anyRecording, (recording) => {
      const analysis = analyzeRun(recording, 'km');
      const shapes = [
        createRouteShape(recording.workout, recording.route),
        analysis.route && trimRouteEnds(analysis.route),
      ];
      expect(collectNumbers([analysis, shapes]).filter((value) => !Number.isFinite(value))).toEqual(
        [],
      );
    }),
    { seed: 20270110, numRuns: 300 },
  );
});
