import type { LimitFunction } from 'p-limit';
import { Linking } from 'react-native';
import {
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import { HealthError } from '@/src/features/health/healthError';
import type { HealthAccess } from '@/src/types/health';

import { callStore, readGrantedTypes } from './healthConnectErrors';

const PROVIDER_STORE_URL = 'market://details?id=com.google.android.apps.healthdata';

/** Never add 'ExerciseRoute': the native code crashes on a type that it does not know. */
const READ_TYPES = [
  'ExerciseSession',
  'Distance',
  'HeartRate',
  'ActiveCaloriesBurned',
  'TotalCaloriesBurned',
  'ElevationGained',
  'Steps',
  'StepsCadence',
  'Power',
] as const;

const PERMISSIONS: Parameters<typeof requestPermission>[0] = [
  ...READ_TYPES.map((recordType) => ({ accessType: 'read' as const, recordType })),
  // Requested but never required, because the library does not report it as granted.
  { accessType: 'read', recordType: 'ReadHealthDataHistory' },
];

async function getAvailability(): Promise<'available' | 'updateRequired' | 'unavailable'> {
  const status = await callStore(getSdkStatus);
  if (status === SdkAvailabilityStatus.SDK_AVAILABLE) return 'available';
  return status === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED
    ? 'updateRequired'
    : 'unavailable';
}

async function openSettings(): Promise<void> {
  const availability = await getAvailability();
  // Without the provider, `openHealthConnectSettings` throws in native code.
  if (availability === 'available') openHealthConnectSettings();
  else if (availability === 'updateRequired') await Linking.openURL(PROVIDER_STORE_URL);
  else await Linking.openSettings();
}

export function createHealthConnectAccess(enqueueDialog: LimitFunction) {
  let isInitialized = false;
  // Android does not report an earlier refusal, so after a restart it reads as 'notRequested'.
  let hasUserAnswered = false;

  async function connect() {
    const availability = await getAvailability();
    if (availability === 'available' && !isInitialized) isInitialized = await callStore(initialize);
    return availability;
  }

  async function getAccess(): Promise<HealthAccess> {
    const availability = await connect();
    if (availability !== 'available') return availability;
    const grantedTypes = await readGrantedTypes();
    hasUserAnswered ||= grantedTypes.size > 0;
    if (grantedTypes.has('ExerciseSession')) return 'granted';
    return hasUserAnswered ? 'denied' : 'notRequested';
  }

  async function requestAccess(): Promise<HealthAccess> {
    const availability = await connect();
    if (availability !== 'available') return availability;
    await enqueueDialog(() => callStore(() => requestPermission(PERMISSIONS)));
    hasUserAnswered = true;
    return getAccess();
  }

  /** Resolves the granted record types, or rejects if runs cannot be read. */
  async function requireAccess(): Promise<Set<string>> {
    if ((await connect()) !== 'available') throw new HealthError('unavailable');
    const grantedTypes = await readGrantedTypes();
    if (!grantedTypes.has('ExerciseSession')) throw new HealthError('accessDenied');
    return grantedTypes;
  }

  return { getAccess, requestAccess, openSettings, requireAccess };
}
