import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { colors } from '@/constants/theme';

const PROJECT_ROOT = path.resolve(__dirname, '../../..');

/** Runs every config plugin in memory, as `expo prebuild` would. */
function resolveConfig(mapsKey) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        GOOGLE_MAPS_ANDROID_API_KEY: mapsKey,
      },
    },
  );
  const config = JSON.parse(output);
  const { ios, android } = config._internal.modResults;
  const { manifest } = android.manifest;
  return { config, ios, android, manifest, application: manifest.application[0] };
}

const getName = ({ $ }) => $['android:name'];

/** Returns the permissions that Gradle merges in from the installed packages' manifests. */
function readLibraryPermissions() {
  const modulesDirectory = path.join(PROJECT_ROOT, 'node_modules');
  const listDirectory = (name) =>
    readdirSync(path.join(modulesDirectory, name)).map((entry) => path.join(name, entry));
  return listDirectory('')
    .flatMap((name) => (name.startsWith('@') ? listDirectory(name) : name))
    .map((name) => path.join(modulesDirectory, name, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]*android:name="(.+?)"/g),
    ])
    .map(([, permission]) => permission);
}

const findMapsKey = (application) =>
  application['meta-data'].find((item) => getName(item) === 'com.google.android.geo.API_KEY')?.$[
    'android:value'
  ];

const { config, ios, android, manifest, application } = resolveConfig('');

describe('Android', () => {
  test('the merged manifest has exactly the intended permissions', () => {
    const declared = manifest['uses-permission'];
    const blocked = declared.filter(({ $ }) => $['tools:node'] === 'remove').map(getName);
    const merged = [...new Set([...declared.map(getName), ...readLibraryPermissions()])]
      .filter((permission) => !blocked.includes(permission))
      .map((permission) => permission.replace('android.permission.', ''));
    expect(merged.sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
      'health.READ_ACTIVE_CALORIES_BURNED',
      'health.READ_DISTANCE',
      'health.READ_ELEVATION_GAINED',
      'health.READ_EXERCISE',
      'health.READ_EXERCISE_ROUTES',
      'health.READ_HEALTH_DATA_HISTORY',
      'health.READ_HEART_RATE',
      'health.READ_POWER',
      'health.READ_STEPS',
      'health.READ_TOTAL_CALORIES_BURNED',
    ]);
  });

  test('backup and device transfer are off', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each([
    'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
    'android.intent.action.VIEW_PERMISSION_USAGE',
  ])('%s opens only the privacy statement', (action) => {
    const targets = [...application.activity, ...application['activity-alias']]
      .filter((activity) =>
        activity['intent-filter']?.some((filter) => filter.action.map(getName).includes(action)),
      )
      .map((activity) => activity.$['android:targetActivity'] ?? getName(activity));
    expect(targets).toEqual(['app.runprint.privacy.PrivacyStatementActivity']);
  });

  test('a right-to-left system language does not mirror the layout', () => {
    const { string: strings } = android.strings.resources;
    expect(strings.find(({ $ }) => $.name === 'ExpoLocalization_supportsRTL')._).toBe('false');
  });

  test('without a Maps key the app is told that it has none', () => {
    expect(findMapsKey(application)).toBeUndefined();
    expect(config.extra.hasAndroidMapsKey).toBe(false);
  });

  test('a Maps key goes to the manifest, and the app is told that it has one', () => {
    const withKey = resolveConfig('test-key');
    expect(findMapsKey(withKey.application)).toBe('test-key');
    expect(withKey.config.extra.hasAndroidMapsKey).toBe(true);
  });
});

describe('iOS', () => {
  test('the property list has exactly the intended usage descriptions', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(keys.sort()).toEqual([
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
      // A build phase of expo-dev-launcher removes this one from release builds.
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test.each([
    'NSHealthShareUsageDescription',
    'NSHealthUpdateUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])("%s is the app's own text, not a plugin's default", (key) => {
    expect(ios.infoPlist[key]).toMatch(/^Runprint (?!wants)/);
  });

  test('HealthKit is the only entitlement, without background delivery', () => {
    expect(ios.entitlements).toEqual({ 'com.apple.developer.healthkit': true });
  });
});

test("the native background is the theme's, so that the launch does not flash", () => {
  expect(config.backgroundColor).toBe(colors.background);
});
