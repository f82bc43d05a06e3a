import { range } from 'd3-array';

import { buildWorkout } from '@/tests/support/buildWorkout';

export const METERS_PER_DEGREE = 111_195.08;

const START = new Date('2027-01-10T07:00:00Z');

export const toTimestamp = (offsetSec) => START.getTime() + offsetSec * 1000;

export const buildRange = (fromSec, toSec) => ({
  start: toTimestamp(fromSec),
  end: toTimestamp(toSec),
});

export const buildHeartRate = (samples) =>
  samples.map(([offsetSec, bpm]) => ({ timestamp: toTimestamp(offsetSec), bpm }));

export const buildDistanceSamples = (samples) =>
  samples.map(([offsetSec, cumulativeM]) => ({ timestamp: toTimestamp(offsetSec), cumulativeM }));

export const getSplitDurations = ({ splits }) => splits.map(({ durationSec }) => durationSec);

export const closeToEach = (values, digitCount = 1) =>
  values.map((value) => expect.closeTo(value, digitCount));

/**
 * Builds a run due north with one sample per second. Each leg is `[durationSec, distanceM]` at a
 * constant speed. A leg with the third element 'pause' is a pause and has no samples.
 */
export function buildRecording(legs = [[1500, 5000]], workoutOverrides = {}) {
  const samples = [[0, 0]];
  const pauses = [];
  let [elapsedSec, activeSec, totalM] = [0, 0, 0];
  for (const [durationSec, distanceM, kind] of legs) {
    if (kind === 'pause') {
      pauses.push(buildRange(elapsedSec, elapsedSec + durationSec));
      samples.push([elapsedSec + durationSec, totalM]);
    } else {
      for (const second of range(1, durationSec + 1)) {
        samples.push([elapsedSec + second, totalM + (distanceM * second) / durationSec]);
      }
      activeSec += durationSec;
      totalM += distanceM;
    }
    elapsedSec += durationSec;
  }
  return {
    workout: buildWorkout({
      start: START,
      end: new Date(toTimestamp(elapsedSec)),
      durationSec: activeSec,
      distanceM: totalM,
      hasRoute: true,
      ...workoutOverrides,
    }),
    route: samples.map(([offsetSec, distanceM]) => ({
      lat: 51.5 + distanceM / METERS_PER_DEGREE,
      lon: -0.1,
      altitudeM: 100,
      timestamp: toTimestamp(offsetSec),
      speedMps: null,
    })),
    heartRate: buildHeartRate(samples.map(([offsetSec]) => [offsetSec, 150])),
    pauses,
    distanceSamples: buildDistanceSamples(samples),
    stages: [],
    dynamics: null,
  };
}

/** Returns a copy of `items` with `getChanges` merged into `count` items from `first` on. */
export function changeItems(items, first, count, getChanges) {
  return items.map((item, index) =>
    index >= first && index < first + count ? { ...item, ...getChanges(item, index) } : item,
  );
}
