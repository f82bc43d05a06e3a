import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/server/chromium';

const BUILD_PORT = 8090;

// PREVIEW_URL points the tests at a preview that is already running, instead of a fresh build.
const { PREVIEW_URL } = process.env;
const baseURL = PREVIEW_URL ?? `http://127.0.0.1:${BUILD_PORT}`;

export default defineConfig({
  testDir: 'tests/e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL,
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
  },
  webServer: PREVIEW_URL
    ? undefined
    : {
        command: `npm run build:preview && npx tsx dev/server/serveBuild.ts ${BUILD_PORT}`,
        cwd: __dirname,
        url: baseURL,
        timeout: 600_000,
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', RUNS_DIRECTORY: '' },
      },
});
