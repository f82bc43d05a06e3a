import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  type ObjectTypeIdentifier,
  queryWorkoutSamples,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import type { HealthAccess } from '@/src/types/health';

import { queryRequired } from './healthKitErrors';
import { QUANTITIES } from './quantities';

/** Opens the Health app. The app's own page in Settings does not list health access. */
const HEALTH_APP_URL = 'x-apple-health://';

const READ_TYPES: ObjectTypeIdentifier[] = [
  'HKWorkoutTypeIdentifier',
  'HKWorkoutRouteTypeIdentifier',
  ...Object.values(QUANTITIES).map(({ identifier }) => identifier),
];

/** HealthKit hides a read denial, so only a readable workout proves access. */
async function probeAccess(): Promise<HealthAccess> {
  const workouts = await queryRequired(() => queryWorkoutSamples({ limit: 1 }));
  return workouts.length > 0 ? 'granted' : 'unknown';
}

export async function getAccess(): Promise<HealthAccess> {
  if (!isHealthDataAvailable()) return 'unavailable';
  const status = await queryRequired(() =>
    getRequestStatusForAuthorization({ toRead: READ_TYPES }),
  );
  return status === AuthorizationRequestStatus.unnecessary ? probeAccess() : 'notRequested';
}

export async function requestAccess(): Promise<HealthAccess> {
  if (!isHealthDataAvailable()) return 'unavailable';
  await queryRequired(() => requestAuthorization({ toRead: READ_TYPES }));
  return probeAccess();
}

export async function openSettings(): Promise<void> {
  await Linking.openURL(HEALTH_APP_URL);
}
