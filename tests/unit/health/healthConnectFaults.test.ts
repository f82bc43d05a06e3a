import { loadRunRecording } from '@/src/features/health/loadRunRecording';
import {
  addAmount,
  addSeries,
  addSession,
  createNativeError,
  MALFORMED_ERROR,
  native,
  QUOTA_ERROR,
  store,
} from '@/tests/support/healthConnectStandIn';
import {
  advanceCacheClock,
  getTimestamp,
  listYear,
  MINUTES_PER_DAY,
} from '@/tests/support/healthRunTimes';

import { health } from './healthConnectFixture';

let session;

beforeEach(() => {
  session = addSession();
  addAmount('Distance', 0, 25, 5000);
  addAmount('Steps', 0, 25, 4250);
  addSeries('HeartRate', [
    [0, 150],
    [20, 150],
  ]);
  addSeries('Power', [
    [0, 250],
    [20, 250],
  ]);
});

afterEach(() => jest.restoreAllMocks());

describe('a failure that concerns some records', () => {
  test('a malformed steps record removes only cadence and stride length', async () => {
    store.errors.Steps = MALFORMED_ERROR;
    expect(await loadRunRecording(health, 'run')).toMatchObject({
      workout: { distanceM: 5000, avgHeartRate: 150 },
      dynamics: { avgCadenceSpm: null, avgStrideLengthM: null, avgPowerW: 250 },
    });
  });

  test("a malformed record of an older run does not remove this run's value", async () => {
    store.malformedRecords = [addAmount('Steps', -MINUTES_PER_DAY, -MINUTES_PER_DAY, 10)];
    expect((await health.getDynamics('run')).avgCadenceSpm).toBe(170);
  });

  test('a malformed session hides no other run', async () => {
    addSession({ id: 'older', from: -120 });
    store.malformedRecords = [addSession({ id: 'malformed', from: -60 })];
    expect(await listYear(health)).toMatchObject([{ id: 'run' }, { id: 'older' }]);
    expect(store.readCount).toBeLessThan(50);
  });

  test('a failed heart-rate read does not hide the run', async () => {
    store.errors.HeartRate = createNativeError('SERVICE_UNAVAILABLE', 'internal error');
    expect(await listYear(health)).toMatchObject([{ distanceM: 5000, avgHeartRate: null }]);
  });

  test('a failed read is not cached', async () => {
    store.errors.HeartRate = MALFORMED_ERROR;
    await listYear(health);
    store.errors = {};
    expect(await listYear(health)).toMatchObject([{ avgHeartRate: 150 }]);
  });

  test('a type without permission is missing and costs no read', async () => {
    store.grantedTypes = ['ExerciseSession'];
    expect((await loadRunRecording(health, 'run')).workout.distanceM).toBeNull();
    expect(store.readCount).toBe(1);
  });
});

describe('a failure of the store', () => {
  test.each(['ExerciseSession', 'Distance', 'HeartRate'])(
    'an exhausted quota during the %s read rejects',
    async (type) => {
      store.errors[type] = QUOTA_ERROR;
      await expect(listYear(health)).rejects.toMatchObject({ code: 'quotaExceeded' });
    },
  );

  test('an exhausted quota is not cached as missing data', async () => {
    store.errors.Steps = QUOTA_ERROR;
    await expect(health.getDynamics('run')).rejects.toMatchObject({ code: 'quotaExceeded' });
    store.errors = {};
    expect((await health.getDynamics('run')).avgCadenceSpm).toBe(170);
  });

  test('revoked access rejects', async () => {
    store.grantedTypes = [];
    await expect(listYear(health)).rejects.toMatchObject({ code: 'accessDenied' });
  });

  test('access revoked while a run is open rejects', async () => {
    await health.getStages('run');
    store.grantedTypes = [];
    await expect(health.getHeartRate('run')).rejects.toMatchObject({ code: 'accessDenied' });
  });

  test('a read refused in the background is neither a denial nor missing data', async () => {
    store.errors.HeartRate = createNativeError('PERMISSION_ERROR', 'must be in foreground');
    await expect(health.getHeartRate('run')).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('a store that stops answering is not missing data', async () => {
    await health.getStages('run');
    store.errors.HeartRate = createNativeError('UNDERLYING_ERROR', 'Binder died');
    native.getGrantedPermissions.mockRejectedValue(store.errors.HeartRate);
    await expect(health.getHeartRate('run')).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('bisection ends when every session read fails', async () => {
    store.errors.ExerciseSession = MALFORMED_ERROR;
    await expect(listYear(health)).rejects.toMatchObject({ code: 'unavailable' });
    expect(store.readCount).toBeLessThan(110);
  });
});

describe('changes in the store', () => {
  test('a deleted run is not found after ten seconds', async () => {
    await health.getWorkout('run');
    store.records.ExerciseSession = [];
    advanceCacheClock(10_001);
    await expect(health.getWorkout('run')).rejects.toMatchObject({ code: 'notFound' });
  });

  test('a run that became another sport is not found', async () => {
    session.exerciseType = 8;
    await expect(health.getWorkout('run')).rejects.toMatchObject({ code: 'notFound' });
  });

  test('a refresh shows a corrected distance', async () => {
    await listYear(health);
    store.records.Distance = [];
    addAmount('Distance', 0, 25, 5200);
    expect(await listYear(health)).toMatchObject([{ distanceM: 5200 }]);
  });

  test("a refresh shows an edited run's heart rate", async () => {
    await listYear(health);
    store.records.HeartRate = [];
    session.metadata.lastModifiedTime = '2026-03-11T07:00:00Z';
    expect(await listYear(health)).toMatchObject([{ avgHeartRate: null }]);
  });

  test('a refresh shows heart rate that arrives after a recent run', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(getTimestamp(30));
    store.records.HeartRate = [];
    await listYear(health);
    addSeries('HeartRate', [
      [0, 150],
      [20, 150],
    ]);
    expect(await listYear(health)).toMatchObject([{ avgHeartRate: 150 }]);
  });
});
