import { analyzeRun } from '@/src/features/analysis/analyzeRun';
import { loadRunRecording } from '@/src/features/health/loadRunRecording';
import {
  addSample,
  addWorkout,
  native,
  OTHER_APP,
  PHONE,
  setMinuteValues,
  WATCH,
} from '@/tests/support/healthKitStandIn';
import { getTimestamp, listYear } from '@/tests/support/healthRunTimes';

import { health } from './healthKitFixture';

const DISTANCE = 'DistanceWalkingRunning';

const getDistanceSamples = async () => (await health.getSplitsInput('run')).distanceSamples;

describe('a phone and a watch that record the same run', () => {
  test('cadence counts the steps of the watch only', async () => {
    addWorkout();
    addSample('StepCount', 0, 25, 4100, { source: PHONE });
    addSample('StepCount', 0, 25, 4250);
    expect((await health.getDynamics('run')).avgCadenceSpm).toBe(170);
  });

  test('the distance comes from the watch only', async () => {
    addWorkout({ totalDistance: undefined });
    addSample(DISTANCE, 0, 25, 5100, { source: PHONE });
    addSample(DISTANCE, 0, 25, 5000);
    expect(await listYear(health)).toMatchObject([{ distanceM: 5000 }]);
    expect(await getDistanceSamples()).toEqual([
      { timestamp: getTimestamp(25), cumulativeM: 5000 },
    ]);
  });

  test('heart rate comes from the watch only', async () => {
    addWorkout();
    addSample('HeartRate', 1, 1, 120, { source: PHONE });
    addSample('HeartRate', 2, 2, 150);
    expect(await health.getHeartRate('run')).toEqual([{ timestamp: getTimestamp(2), bpm: 150 }]);
  });

  test("the phone's pedometer does not calibrate another app's distance", async () => {
    addWorkout({ source: OTHER_APP });
    addSample(DISTANCE, 0, 10, 1700, { source: PHONE });
    expect(await getDistanceSamples()).toEqual([]);
  });
});

describe('heart rate', () => {
  test("another source's samples are used when the run's app wrote none", async () => {
    addWorkout({ source: OTHER_APP });
    addSample('HeartRate', 0, 0, 150);
    addSample('HeartRate', 20, 20, 150);
    expect(await listYear(health)).toMatchObject([{ avgHeartRate: 150 }]);
    expect(await health.getHeartRate('run')).toHaveLength(2);
  });

  test('the stored average wins over the samples', async () => {
    const workout = addWorkout({ statistics: { HeartRate: 151 } });
    addSample('HeartRate', 0, 0, 140, { workout });
    expect((await health.getWorkout('run')).avgHeartRate).toBe(151);
  });

  test('one sample for the whole run gives an average and no chart', async () => {
    const workout = addWorkout();
    addSample('HeartRate', 0, 25, 150, { workout });
    setMinuteValues('HeartRate', Array(25).fill(150));
    expect(await loadRunRecording(health, 'run')).toMatchObject({
      workout: { avgHeartRate: 150 },
      heartRate: [],
    });
  });
});

describe('condensed heart rate', () => {
  beforeEach(() => {
    const workout = addWorkout();
    addSample('HeartRate', 0, 20, 150, { workout });
    addSample('HeartRate', 20, 25, 170, { workout });
  });

  test('the chart uses one-minute statistics', async () => {
    const minuteValues = Array.from({ length: 25 }, (_, minute) => 142 + minute);
    setMinuteValues('HeartRate', minuteValues);
    expect((await health.getHeartRate('run')).map(({ bpm }) => bpm)).toEqual(minuteValues);
  });

  test('the statistics are limited to the source of the samples', async () => {
    await health.getHeartRate('run');
    const options = native.queryStatisticsCollectionForQuantity.mock.lastCall.at(-1);
    expect(options.filter.sources).toEqual([WATCH]);
  });

  test('the average is time-weighted', async () => {
    expect((await health.getWorkout('run')).avgHeartRate).toBe(154);
  });
});

describe('distance samples', () => {
  test('one sample for the whole run gives a distance and no splits', async () => {
    const workout = addWorkout({ source: OTHER_APP });
    addSample(DISTANCE, 0, 25, 5000, { source: OTHER_APP, workout });
    setMinuteValues(DISTANCE, Array(25).fill(200));
    expect(analyzeRun(await loadRunRecording(health, 'run'), 'km')).toMatchObject({
      workout: { distanceM: 5000, durationSec: 1500 },
      splits: [],
    });
  });

  test('a condensed series is read by the minute, with all of its last minute', async () => {
    const workout = addWorkout({ to: 2.5 });
    addSample(DISTANCE, 0, 2.5, 500, { workout });
    setMinuteValues(DISTANCE, [190, 210, 100]);
    expect(await getDistanceSamples()).toEqual([
      { timestamp: getTimestamp(1), cumulativeM: 190 },
      { timestamp: getTimestamp(2), cumulativeM: 400 },
      { timestamp: getTimestamp(2.5), cumulativeM: 500 },
    ]);
  });
});

describe('energy and dynamics', () => {
  test('energy falls back to the samples', async () => {
    addWorkout();
    addSample('ActiveEnergyBurned', 0, 10, 120);
    addSample('ActiveEnergyBurned', 10, 25, 200);
    expect((await health.getWorkout('run')).energyKcal).toBe(320);
  });

  test('each running metric is read in its unit', async () => {
    addWorkout({
      statistics: {
        RunningStrideLength: 1.2,
        RunningVerticalOscillation: 8.4,
        RunningGroundContactTime: 240,
        RunningPower: 260,
      },
    });
    expect(await health.getDynamics('run')).toEqual({
      avgStrideLengthM: 1.2,
      avgVerticalOscillationCm: 8.4,
      avgGroundContactMs: 240,
      avgPowerW: 260,
      avgCadenceSpm: null,
    });
  });
});
