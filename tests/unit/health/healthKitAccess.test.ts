import { Linking } from 'react-native';

import { loadRunRecording } from '@/src/features/health/loadRunRecording';
import {
  addSample,
  addWorkout,
  createNativeError,
  native,
  store,
} from '@/tests/support/healthKitStandIn';
import { advanceCacheClock, listYear } from '@/tests/support/healthRunTimes';

import { health } from './healthKitFixture';

describe('access', () => {
  test('a device without HealthKit is unavailable', async () => {
    native.isHealthDataAvailable.mockReturnValue(false);
    expect(await health.getAccess()).toBe('unavailable');
    expect(await health.requestAccess()).toBe('unavailable');
  });

  test('nothing is queried before the request', async () => {
    native.getRequestStatusForAuthorization.mockResolvedValue(1);
    expect(await health.getAccess()).toBe('notRequested');
    expect(native.queryWorkoutSamples).not.toHaveBeenCalled();
  });

  test('a readable workout of any sport proves access', async () => {
    addWorkout({ workoutActivityType: 13 });
    expect(await health.getAccess()).toBe('granted');
  });

  test('access is unknown when no workout is readable after the request', async () => {
    expect(await health.requestAccess()).toBe('unknown');
  });

  test('the request is read-only and names only the types in use', async () => {
    await health.requestAccess();
    expect(native.requestAuthorization).toHaveBeenCalledWith({
      toRead: [
        'HKWorkoutTypeIdentifier',
        'HKWorkoutRouteTypeIdentifier',
        'HKQuantityTypeIdentifierDistanceWalkingRunning',
        'HKQuantityTypeIdentifierActiveEnergyBurned',
        'HKQuantityTypeIdentifierStepCount',
        'HKQuantityTypeIdentifierHeartRate',
        'HKQuantityTypeIdentifierRunningStrideLength',
        'HKQuantityTypeIdentifierRunningVerticalOscillation',
        'HKQuantityTypeIdentifierRunningGroundContactTime',
        'HKQuantityTypeIdentifierRunningPower',
      ],
    });
  });

  test('settings open in the Health app', async () => {
    await health.openSettings();
    expect(Linking.openURL).toHaveBeenCalledWith('x-apple-health://');
  });
});

describe('failures', () => {
  const LOCKED_ERROR = createNativeError(6);

  let workout;

  beforeEach(() => {
    workout = addWorkout();
    addSample('HeartRate', 0, 0, 150, { workout });
    jest.useFakeTimers({ doNotFake: ['performance'] });
  });

  afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
  });

  async function expectRejection(read, code) {
    await Promise.all([expect(read).rejects.toMatchObject({ code }), jest.runAllTimersAsync()]);
  }

  test('a store that reopens just after unlocking is read on the second attempt', async () => {
    native.queryWorkoutSamples.mockRejectedValueOnce(LOCKED_ERROR);
    const [runs] = await Promise.all([listYear(health), jest.runAllTimersAsync()]);
    expect(runs).toHaveLength(1);
  });

  test('a locked store is not a denial', async () => {
    store.errors.Workout = LOCKED_ERROR;
    await expectRejection(health.getAccess(), 'locked');
  });

  test('a store that locks during an optional read rejects', async () => {
    store.errors.HeartRate = LOCKED_ERROR;
    await expectRejection(health.getHeartRate('run'), 'locked');
  });

  test('a locked store is not cached', async () => {
    store.errors.Workout = LOCKED_ERROR;
    await expectRejection(health.getHeartRate('run'), 'locked');
    store.errors = {};
    expect(await health.getHeartRate('run')).toHaveLength(1);
  });

  test('undetermined authorisation rejects the list', async () => {
    store.errors.Workout = createNativeError(5);
    await expectRejection(listYear(health), 'accessDenied');
  });

  test('a failed heart-rate read does not hide the run', async () => {
    store.errors.HeartRate = createNativeError(5);
    expect(await listYear(health)).toMatchObject([{ distanceM: 5000, avgHeartRate: null }]);
  });

  test('a failed route read leaves the rest of the run', async () => {
    workout.getWorkoutRoutes.mockRejectedValue(new Error('Unexpected empty response'));
    expect(await loadRunRecording(health, 'run')).toMatchObject({
      route: [],
      workout: { avgHeartRate: 150 },
    });
  });

  test('an unknown id is not found', async () => {
    await expectRejection(health.getWorkout('not-a-uuid'), 'notFound');
  });

  test('a deleted run is not found after ten seconds', async () => {
    await health.getWorkout('run');
    store.workouts = [];
    advanceCacheClock(10_001);
    await expectRejection(health.getWorkout('run'), 'notFound');
  });
});
