import { createHealthFake } from '@/dev/healthFake';
import { createFixedRuns } from '@/dev/samples/sampleSets';

import { createMemoryStorage } from './createMemoryStorage';
import { createTestCardServices } from './createTestCardServices';
import { createTestMapServices } from './createTestMapServices';
import { createTestReportServices } from './createTestReportServices';

/** `healthState` overrides fields of the health fake, which holds the fixed runs by default. */
export function createTestServices(healthState = {}) {
  return {
    health: createHealthFake({ runs: createFixedRuns(new Date()), ...healthState }),
    storage: createMemoryStorage(),
    system: {
      appVersion: '1.0.0',
      getLocalePreferences: jest.fn(() => ({
        weekStartsOn: 1,
        uses24HourClock: true,
        initialUnit: 'km',
      })),
      isOnline: jest.fn(async () => true),
      openAppSettings: jest.fn(async () => undefined),
      hideSplashScreen: jest.fn(),
      shareFile: jest.fn(async () => undefined),
      deleteTemporaryFiles: jest.fn(async () => undefined),
    },
    card: createTestCardServices(),
    maps: createTestMapServices(),
    report: createTestReportServices(),
  };
}
