import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screenshots.ts',
  outputDir: '../../test-results/screenshots',
  projects: [
    { name: 'small', use: { viewport: { width: 320, height: 568 } } },
    { name: 'medium', use: { viewport: { width: 390, height: 844 } } },
    { name: 'large', use: { viewport: { width: 430, height: 932 } } },
    { name: 'large-text', use: { viewport: { width: 375, height: 667 } } },
  ],
});
