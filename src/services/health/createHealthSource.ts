import { Platform } from 'react-native';

import type { HealthSource } from '@/src/types/health';

import { createHealthConnectSource } from './healthConnect/createHealthConnectSource';
import { createHealthKitSource } from './healthKit/createHealthKitSource';

export function createHealthSource(): HealthSource {
  return Platform.OS === 'ios' ? createHealthKitSource() : createHealthConnectSource();
}
