import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '@/src/types/services';

import { createHealthSource } from './health/createHealthSource';
import { createMapServices } from './maps/createMapServices';
import { createCardServices } from './photos/createCardServices';
import { createReportServices } from './printing/createReportServices';
import { createSystemService } from './system/createSystemService';

export function createDeviceServices(): Services {
  return {
    health: createHealthSource(),
    storage: AsyncStorage,
    system: createSystemService(),
    card: createCardServices(),
    maps: createMapServices(),
    report: createReportServices(),
  };
}
