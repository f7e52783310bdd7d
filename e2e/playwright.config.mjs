import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS } from './support/chromium.mjs';
import { getMorningTimeZone } from './support/timeZones.mjs';

export default defineConfig({
  testMatch: ['**/e2e/phone/*.spec.mjs', '**/e2e/web/*.spec.mjs'],
  globalSetup: './support/globalSetup.mjs',
  outputDir: '../build/e2e',
  forbidOnly: true,
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: LAUNCH_OPTIONS,
    locale: 'en-AU',
    timezoneId: getMorningTimeZone(),
    viewport: { width: 1440, height: 900 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
