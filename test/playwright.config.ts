import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './support/chromium';

const DISABLED_FEATURES = [
  // Chromium renders the address bar's popups for each new context, for about a second of CPU.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  // Only the last --disable-features switch applies, so this list repeats Playwright's defaults.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'ThirdPartyStoragePartitioning',
];

const { executablePath, args } = getChromiumLaunchOptions();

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
    launchOptions: {
      executablePath,
      args: [...args, `--disable-features=${DISABLED_FEATURES.join()}`],
    },
    locale: 'en-GB',
    timezoneId: 'UTC',
    // axe measures contrast wrongly during a colour or opacity transition.
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
});
