import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  outputDir: '.output/playwright',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Requests from a service worker bypass interception, so only the offline tests allow one.
    serviceWorkers: 'block',
  },
});
