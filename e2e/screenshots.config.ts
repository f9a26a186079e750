import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'screenshots.ts',
  outputDir: '../output/playwright',
  globalSetup: './support/globalSetup.ts',
  reporter: 'dot',
  workers: '100%',
});
