import { analyzeRun } from '@/src/features/analysis/analyzeRun';

import { buildRecording, changeItems, closeToEach } from './buildRecording';

function analyzeAltitudes(getAltitudeM, workoutOverrides = {}) {
  const recording = buildRecording([[600, 2000]], workoutOverrides);
  const route = changeItems(recording.route, 0, Infinity, (_, second) => ({
    altitudeM: getAltitudeM(second),
  }));
  return analyzeRun({ ...recording, route }, 'km');
}

const getGainM = (getAltitudeM) => analyzeAltitudes(getAltitudeM).workout.elevationGainM;

/** Flat, 50 m up, flat, 20 m down, flat. */
function getHillAltitudeM(second) {
  const getProgress = (fromSec, toSec) =>
    Math.min(1, Math.max(0, (second - fromSec) / (toSec - fromSec)));
  return 100 + 50 * getProgress(40, 260) - 20 * getProgress(340, 560);
}

test('noise of 2 m between points is no gain', () => {
  expect(getGainM((second) => 100 + 2 * (second % 2))).toBe(0);
});

test('a climb of 0.1 m per point adds up', () => {
  expect(getGainM((second) => 100 + 0.1 * Math.min(second, 500))).toBeCloseTo(50, 0);
});

test('undulations under 1 m are no gain', () => {
  expect(getGainM((second) => 100 + 0.45 * Math.sin(second / 20))).toBe(0);
});

test.each([
  [2, 1.5],
  [4, 4],
])('a climb of %d m counts as %d m', (climbM, expectedM) => {
  const getAltitudeM = (second) => 100 + (climbM * Math.min(Math.max(second - 200, 0), 100)) / 100;
  expect(getGainM(getAltitudeM)).toBeCloseTo(expectedM);
});

test('gain and loss are measured separately', () => {
  const { workout, elevationLossM } = analyzeAltitudes(getHillAltitudeM);
  expect([workout.elevationGainM, elevationLossM]).toEqual(closeToEach([50, 20]));
});

test('the stored gain takes precedence, and the loss agrees with it', () => {
  const { workout, elevationLossM } = analyzeAltitudes(getHillAltitudeM, { elevationGainM: 61 });
  expect([workout.elevationGainM, elevationLossM]).toEqual(closeToEach([61, 31]));
});

test('a burst of wrong altitudes adds no gain', () => {
  expect(
    getGainM((second) => (second > 280 && second < 310 ? 3600 : getHillAltitudeM(second))),
  ).toBeCloseTo(50, 1);
});

test('a recalibration of the altimeter adds no gain', () => {
  expect(getGainM((second) => getHillAltitudeM(second) + (second > 300 ? 40 : 0))).toBeCloseTo(
    50,
    1,
  );
});

test('each split has its elevation change', () => {
  expect(analyzeAltitudes(getHillAltitudeM).splits.map(({ elevDeltaM }) => elevDeltaM)).toEqual(
    closeToEach([50, -20]),
  );
});

test('a split that ends without altitudes has no elevation change', () => {
  const { splits } = analyzeAltitudes((second) => (second < 400 ? getHillAltitudeM(second) : null));
  expect(splits.map(({ elevDeltaM }) => elevDeltaM)).toEqual([expect.closeTo(50), null]);
});

test('a route without altitudes has no elevation', () => {
  expect(analyzeAltitudes(() => null)).toMatchObject({
    workout: { elevationGainM: null },
    elevationLossM: null,
    elevationSeries: null,
  });
});
