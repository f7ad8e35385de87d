import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions, PHONE_CONTEXT_OPTIONS } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 15_000,
    // Each test would otherwise precache the whole dictionary; the offline tests allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
