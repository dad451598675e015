import { defineConfig } from '@playwright/test';

import { chromiumPath } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/setup.ts',
  outputDir: '.cache/browser-results',
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Far from Uzbekistan, so that any use of the device's own zone shows.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 15_000,
    launchOptions: { executablePath: chromiumPath() },
  },
});
