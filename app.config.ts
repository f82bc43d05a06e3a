import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.runprint';

/** Repeats `colors.background`: Expo cannot import a TypeScript module from this file. */
const BACKGROUND_COLOR = '#0B0B0B';

const androidMapsKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY?.trim();

const HEALTH_CONNECT_PERMISSIONS = [
  'READ_EXERCISE',
  'READ_EXERCISE_ROUTES',
  'READ_DISTANCE',
  'READ_HEART_RATE',
  'READ_ACTIVE_CALORIES_BURNED',
  'READ_TOTAL_CALORIES_BURNED',
  'READ_ELEVATION_GAINED',
  'READ_STEPS',
  'READ_POWER',
  'READ_HEALTH_DATA_HISTORY',
].map((name) => `android.permission.health.${name}`);

/** Added by Expo's template or by a library manifest, and not used by the app. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'SYSTEM_ALERT_WINDOW',
].map((name) => `android.permission.${name}`);

const PHOTO_READ_USAGE = 'Runprint uses the photo that you pick as the background of your card.';

const config: ExpoConfig = {
  name: 'Runprint',
  slug: 'runprint',
  scheme: 'runprint',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // `pod install` adds the required-reason APIs that the libraries declare.
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    permissions: HEALTH_CONNECT_PERMISSIONS,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  plugins: [
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription:
          'Runprint reads your runs, with their route, heart rate and other measurements, to make cards and reports on this phone.',
        // App Store validation requires this text although the app requests no write access.
        NSHealthUpdateUsageDescription: 'Runprint never adds to or changes your health data.',
      },
    ],
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-image-picker',
      { photosPermission: PHOTO_READ_USAGE, cameraPermission: false, microphonePermission: false },
    ],
    // The app is in English, and a right-to-left layout would mirror the positions of card blocks.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-media-library',
      {
        photosPermission: PHOTO_READ_USAGE,
        savePhotosPermission: 'Runprint saves your finished cards to your photo library.',
        granularPermissions: [],
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
    './plugins/withIosSourceMap',
    './plugins/withoutDataExtraction',
    './plugins/withPrivacyStatementActivity',
  ],
  // A map view that mounts without a key crashes the Android app.
  extra: { hasAndroidMapsKey: Boolean(androidMapsKey) },
  experiments: { reactCompiler: true },
};

export default config;
