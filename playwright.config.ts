import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PREVIEW_URL } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'npm run dev',
    url: PREVIEW_URL,
    reuseExistingServer: !process.env.CI,
    timeout: 120_000,
  },
});
