import { analyzeRun } from '@/src/features/analysis/analyzeRun';

import { buildHeartRate, buildRecording, changeItems } from './buildRecording';

const recording = buildRecording(undefined, { avgHeartRate: null });

const analyzeHeartRate = (heartRate) => analyzeRun({ ...recording, heartRate }, 'km');

test('the average is time-weighted', () => {
  const heartRate = buildHeartRate([
    [0, 150],
    [1200, 170],
  ]);
  expect(analyzeHeartRate(heartRate).workout.avgHeartRate).toBeCloseTo(154);
});

test('a single sample at the end is the average', () => {
  expect(analyzeHeartRate(buildHeartRate([[1500, 148]])).workout.avgHeartRate).toBe(148);
});

test('the stored average takes precedence', () => {
  expect(
    analyzeRun(buildRecording(undefined, { avgHeartRate: 147 }), 'km').workout.avgHeartRate,
  ).toBe(147);
});

test('a stored average of zero is replaced', () => {
  expect(
    analyzeRun(buildRecording(undefined, { avgHeartRate: 0 }), 'km').workout.avgHeartRate,
  ).toBeCloseTo(150);
});

test.each([0, 255, NaN])('a minute at %d bpm is ignored', (bpm) => {
  const { workout } = analyzeHeartRate(changeItems(recording.heartRate, 600, 60, () => ({ bpm })));
  expect(workout.avgHeartRate).toBeCloseTo(150);
});

test('a spike is not the maximum', () => {
  expect(
    analyzeHeartRate(changeItems(recording.heartRate, 600, 3, () => ({ bpm: 215 }))).maxHeartRate,
  ).toBe(150);
});

test('a split within a dropout has no heart rate', () => {
  const { splits } = analyzeHeartRate(
    recording.heartRate.filter((_, second) => second < 500 || second > 1000),
  );
  expect(splits.map(({ avgHeartRate }) => avgHeartRate && Math.round(avgHeartRate))).toEqual([
    150,
    150,
    null,
    150,
    150,
  ]);
});

test('samples during a pause are ignored', () => {
  const paused = buildRecording(
    [
      [300, 1000],
      [300, 0, 'pause'],
      [300, 1000],
    ],
    { avgHeartRate: null },
  );
  paused.heartRate.push(
    ...buildHeartRate([
      [400, 110],
      [500, 100],
    ]),
  );
  expect(analyzeRun(paused, 'km').workout.avgHeartRate).toBeCloseTo(150);
});
