import AsyncStorage from '@react-native-async-storage/async-storage';

import { version } from '@/package.json';
import { getLocalePreferences } from '@/src/services/system/localePreferences';
import type { KeyValueStore, Services } from '@/src/types/services';

import { createPreviewHealth } from './createPreviewHealth';
import { downloadFile } from './downloadFile';
import { createPreviewMapServices } from './maps/createPreviewMapServices';
import { createPreviewCardServices } from './photos/createPreviewCardServices';
import { createPreviewReportServices } from './printing/createPreviewReportServices';
import type { Scenarios } from './scenarios';

function createPreviewStorage(scenarios: Scenarios): KeyValueStore {
  return {
    ...AsyncStorage,
    ...(scenarios.has('storageFull') && {
      setItem: () => Promise.reject(new Error('No space left on device')),
    }),
    ...(scenarios.has('storageError') && { getItem: () => Promise.reject(new Error('I/O error')) }),
  };
}

export async function createPreviewServices(scenarios: Scenarios): Promise<Services> {
  return {
    health: await createPreviewHealth(scenarios),
    storage: createPreviewStorage(scenarios),
    system: {
      appVersion: version,
      getLocalePreferences,
      isOnline: async () => navigator.onLine && !scenarios.has('offline'),
      openAppSettings: async () => window.alert('On a phone, this opens the system settings.'),
      hideSplashScreen: () => undefined,
      shareFile: downloadFile,
      deleteTemporaryFiles: async () => undefined,
    },
    card: createPreviewCardServices(scenarios),
    maps: createPreviewMapServices(scenarios),
    report: createPreviewReportServices(scenarios),
  };
}
