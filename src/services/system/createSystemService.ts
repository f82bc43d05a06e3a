import Constants from 'expo-constants';
import { getNetworkStateAsync } from 'expo-network';
import { shareAsync } from 'expo-sharing';
import * as SplashScreen from 'expo-splash-screen';
import { Linking } from 'react-native';

import type { ExportedFile, SystemService } from '@/src/types/services';

import { getLocalePreferences } from './localePreferences';
import { deleteTemporaryFiles } from './temporaryFiles';

const UNIFORM_TYPE_IDENTIFIERS: Record<ExportedFile['mimeType'], string> = {
  'image/jpeg': 'public.jpeg',
  'image/png': 'public.png',
  'application/pdf': 'com.adobe.pdf',
};

export function createSystemService(): SystemService {
  void SplashScreen.preventAutoHideAsync();

  return {
    appVersion: Constants.expoConfig?.version ?? '',
    getLocalePreferences,
    isOnline: async () => (await getNetworkStateAsync()).isInternetReachable === true,
    openAppSettings: () => Linking.openSettings(),
    hideSplashScreen: SplashScreen.hide,
    shareFile: ({ uri, mimeType }) =>
      shareAsync(uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] }),
    deleteTemporaryFiles,
  };
}
