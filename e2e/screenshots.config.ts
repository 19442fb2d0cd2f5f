import { defineConfig } from '@playwright/test';

import config from '../playwright.config';

export default defineConfig({
  ...config,
  testDir: '.',
  testMatch: 'screenshots.ts',
  outputDir: '../test-results',
  use: { ...config.use, deviceScaleFactor: 2 },
  webServer: { ...config.webServer, cwd: '..' },
});
