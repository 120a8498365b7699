import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './support/chromium';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.test.ts',
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: true,
  reporter: 'list',
  // Both timeouts only bound a failure, so they allow for a slow machine under load.
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    locale: 'en-GB',
    timezoneId: 'UTC',
    // axe measures contrast wrongly during a colour or opacity transition.
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
});
