import { Linking } from 'react-native';

import {
  addSession,
  buildLocation,
  createNativeError,
  native,
  RECORD_TYPES,
  store,
} from '@/tests/support/healthConnectStandIn';
import { listYear } from '@/tests/support/healthRunTimes';

import { health } from './healthConnectFixture';

describe('access', () => {
  test.each([
    [1, 'unavailable'],
    [2, 'updateRequired'],
  ])('SDK status %d is reported as %s, without a prompt', async (sdkStatus, expected) => {
    store.sdkStatus = sdkStatus;
    expect(await health.requestAccess()).toBe(expected);
    expect(native.requestPermission).not.toHaveBeenCalled();
  });

  test('a fresh install has not requested access', async () => {
    store.grantedTypes = [];
    expect(await health.getAccess()).toBe('notRequested');
  });

  test('a refused request stays denied', async () => {
    store.grantedTypes = [];
    expect(await health.requestAccess()).toBe('denied');
    expect(await health.getAccess()).toBe('denied');
  });

  test('other types without exercise sessions are a denial', async () => {
    store.grantedTypes = ['HeartRate'];
    expect(await health.getAccess()).toBe('denied');
  });

  test('exercise sessions alone are enough', async () => {
    store.grantedTypes = ['ExerciseSession'];
    expect(await health.getAccess()).toBe('granted');
  });

  test('access revoked while the app is open is a denial', async () => {
    await health.getAccess();
    store.grantedTypes = [];
    expect(await health.getAccess()).toBe('denied');
  });

  test('the request is read-only and omits the route type, which crashes the native code', async () => {
    await health.requestAccess();
    expect(native.requestPermission).toHaveBeenCalledWith(
      [...RECORD_TYPES, 'ReadHealthDataHistory'].map((recordType) => ({
        accessType: 'read',
        recordType,
      })),
    );
  });

  test('a failed initialisation is tried again', async () => {
    native.initialize.mockRejectedValueOnce(createNativeError('SERVICE_UNAVAILABLE', 'no service'));
    await expect(health.getAccess()).rejects.toMatchObject({ code: 'unavailable' });
    expect(await health.getAccess()).toBe('granted');
  });

  test('settings open in Health Connect', async () => {
    await health.openSettings();
    expect(native.openHealthConnectSettings).toHaveBeenCalledTimes(1);
  });

  test('the store page opens when the provider needs an update', async () => {
    store.sdkStatus = 2;
    await health.openSettings();
    expect(Linking.openURL).toHaveBeenCalledWith(
      'market://details?id=com.google.android.apps.healthdata',
    );
  });
});

describe('route consent', () => {
  const addConsentSession = (id) =>
    addSession({ id, exerciseRoute: { type: 'CONSENT_REQUIRED', route: [] } });

  test('a route that needs consent is listed as present', async () => {
    addConsentSession('run');
    expect(await listYear(health)).toMatchObject([{ hasRoute: true }]);
  });

  test('listing and reading never open the dialog', async () => {
    addConsentSession('run');
    await listYear(health);
    expect(await health.getRoute('run')).toBeNull();
    expect(native.requestExerciseRoute).not.toHaveBeenCalled();
  });

  test('consent makes the route readable, also after a refresh', async () => {
    addConsentSession('run');
    native.requestExerciseRoute.mockResolvedValue([buildLocation(0), buildLocation(1)]);
    expect(await health.requestRouteAccess('run')).toBe(true);
    await listYear(health);
    expect(await health.getRoute('run')).toHaveLength(2);
  });

  test('after a refusal the run opens without its route', async () => {
    addConsentSession('run');
    expect(await health.requestRouteAccess('run')).toBe(false);
    expect(await health.getRoute('run')).toBeNull();
    expect(await health.getWorkout('run')).toMatchObject({ durationSec: 1500 });
  });

  test('a run asks once, also for simultaneous requests', async () => {
    addConsentSession('run');
    await Promise.all([health.requestRouteAccess('run'), health.requestRouteAccess('run')]);
    await health.requestRouteAccess('run');
    expect(native.requestExerciseRoute).toHaveBeenCalledTimes(1);
  });

  test('a second dialog waits for the first', async () => {
    addConsentSession('first');
    addConsentSession('second');
    const events = [];
    native.requestExerciseRoute.mockImplementation(async (id) => {
      events.push(`open ${id}`);
      await new Promise((resolve) => setTimeout(resolve, 5));
      events.push(`close ${id}`);
      return [];
    });
    await Promise.all([health.requestRouteAccess('first'), health.requestRouteAccess('second')]);
    expect(events).toEqual(['open first', 'close first', 'open second', 'close second']);
  });

  test('allowing all routes in one dialog makes the next one unnecessary', async () => {
    addConsentSession('first');
    const second = addConsentSession('second');
    await health.getRoute('second');
    native.requestExerciseRoute.mockImplementation(async () => {
      second.exerciseRoute = { type: 'DATA', route: [buildLocation(0)] };
      return [buildLocation(0)];
    });
    await health.requestRouteAccess('first');
    expect(await health.requestRouteAccess('second')).toBe(true);
    expect(native.requestExerciseRoute).toHaveBeenCalledTimes(1);
  });

  test('a run without a route asks nothing', async () => {
    addSession();
    expect(await health.requestRouteAccess('run')).toBe(true);
    expect(native.requestExerciseRoute).not.toHaveBeenCalled();
  });
});
