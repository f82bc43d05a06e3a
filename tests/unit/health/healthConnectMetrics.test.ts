import {
  addAmount,
  addSeries,
  addSession,
  OTHER_ORIGIN,
  store,
} from '@/tests/support/healthConnectStandIn';
import { getTimestamp, listYear } from '@/tests/support/healthRunTimes';

import { health } from './healthConnectFixture';

describe('distance', () => {
  const getDistanceM = async () => (await listYear(health))[0].distanceM;

  beforeEach(() => addSession());

  test("another app's distance is not added", async () => {
    addAmount('Distance', 0, 25, 5000);
    addAmount('Distance', 0, 25, 4900, OTHER_ORIGIN);
    expect(await getDistanceM()).toBe(5000);
  });

  test("one other app's distance is used when the run's app wrote none", async () => {
    addAmount('Distance', 0, 25, 4900, OTHER_ORIGIN);
    addAmount('Distance', 0, 10, 1800, 'com.fitbit.FitbitMobile');
    expect(await getDistanceM()).toBe(4900);
  });

  test('records are summed when the aggregate is empty', async () => {
    store.hasEmptyAggregates = true;
    addAmount('Distance', 0, 10, 2000);
    addAmount('Distance', 10, 25, 3000);
    expect(await getDistanceM()).toBe(5000);
  });

  test('more records than a batch holds are summed when the aggregate is empty', async () => {
    store.hasEmptyAggregates = true;
    for (let index = 0; index < 250; index++)
      addAmount('Distance', index / 10, (index + 1) / 10, 20);
    expect(await getDistanceM()).toBe(5000);
  });

  test('a distance of 0 is missing', async () => {
    addAmount('Distance', 0, 25, 0);
    expect(await getDistanceM()).toBeNull();
  });

  test('records become cumulative samples', async () => {
    addAmount('Distance', -30, -5, 900);
    addAmount('Distance', 0, 10, 2000);
    addAmount('Distance', 10, 25, 3000);
    expect((await health.getSplitsInput('run')).distanceSamples).toEqual([
      { timestamp: getTimestamp(10), cumulativeM: 2000 },
      { timestamp: getTimestamp(25), cumulativeM: 5000 },
    ]);
  });
});

describe('heart rate', () => {
  beforeEach(() => addSession());

  test('a record that starts before the run gives only the samples inside it', async () => {
    addSeries('HeartRate', [
      [-5, 90],
      [0, 140],
      [25, 160],
      [30, 100],
    ]);
    expect(await health.getHeartRate('run')).toEqual([
      { timestamp: getTimestamp(0), bpm: 140 },
      { timestamp: getTimestamp(25), bpm: 160 },
    ]);
  });

  test("another app's samples are used when the run's app wrote none", async () => {
    addSeries(
      'HeartRate',
      [
        [0, 150],
        [20, 150],
      ],
      OTHER_ORIGIN,
    );
    expect((await health.getWorkout('run')).avgHeartRate).toBe(150);
  });

  test("two apps' samples are not mixed", async () => {
    addSeries('HeartRate', [
      [0, 150],
      [20, 150],
    ]);
    addSeries(
      'HeartRate',
      [
        [1, 120],
        [2, 120],
        [3, 120],
      ],
      OTHER_ORIGIN,
    );
    expect((await listYear(health))[0].avgHeartRate).toBe(150);
    expect(await health.getHeartRate('run')).toHaveLength(2);
  });

  test('the average is time-weighted', async () => {
    addSeries('HeartRate', [
      [0, 150],
      [20, 170],
    ]);
    expect((await health.getWorkout('run')).avgHeartRate).toBe(154);
  });
});

describe('energy, elevation and dynamics', () => {
  beforeEach(() => addSession());

  test("the run's total energy wins over an unrelated active record, in kilocalories", async () => {
    addAmount('TotalCaloriesBurned', 0, 25, 350);
    addAmount('ActiveCaloriesBurned', 5, 10, 12);
    expect((await health.getWorkout('run')).energyKcal).toBe(350);
  });

  test('active energy wins when both were written for the run', async () => {
    addAmount('TotalCaloriesBurned', 0, 25, 350);
    addAmount('ActiveCaloriesBurned', 0, 25, 320);
    expect((await health.getWorkout('run')).energyKcal).toBe(320);
  });

  test('energy records that cover the run are summed', async () => {
    addAmount('ActiveCaloriesBurned', 5, 10, 12);
    addAmount('TotalCaloriesBurned', 0, 10, 140);
    addAmount('TotalCaloriesBurned', 10, 25, 210);
    expect((await health.getWorkout('run')).energyKcal).toBe(350);
  });

  test('elevation gain is the stored value', async () => {
    addAmount('ElevationGained', 0, 25, 42);
    expect((await health.getWorkout('run')).elevationGainM).toBe(42);
  });

  test('cadence and stride length come from steps and distance', async () => {
    addAmount('Distance', 0, 25, 5100);
    addAmount('Steps', 0, 25, 4250);
    expect(await health.getDynamics('run')).toEqual({
      avgCadenceSpm: 170,
      avgStrideLengthM: 1.2,
      avgPowerW: null,
      avgGroundContactMs: null,
      avgVerticalOscillationCm: null,
    });
  });

  test('recorded cadence wins over steps', async () => {
    addAmount('Steps', 0, 25, 4250);
    addSeries('StepsCadence', [
      [0, 0],
      [1, 176],
      [2, 180],
    ]);
    expect((await health.getDynamics('run')).avgCadenceSpm).toBe(178);
  });

  test('power is time-weighted', async () => {
    addSeries('Power', [
      [23.75, 300],
      [24, 200],
    ]);
    expect((await health.getDynamics('run')).avgPowerW).toBe(220);
  });
});
