import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Runprint',
  slug: 'runprint',
  scheme: 'runprint',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  ios: { bundleIdentifier: 'app.runprint' },
  android: { package: 'app.runprint', allowBackup: false },
  experiments: { reactCompiler: true },
};

export default config;
