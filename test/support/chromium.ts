import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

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

/** @throws if `CHROMIUM_PATH` is not an executable, or is unset and no Chromium is on `PATH`. */
export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  for (const candidate of configuredPath ? [configuredPath] : EXECUTABLE_NAMES) {
    const executablePath = which.sync(candidate, { nothrow: true });
    if (executablePath !== null) return executablePath;
  }
  throw new Error(
    configuredPath
      ? `CHROMIUM_PATH must be an executable file, got "${configuredPath}"`
      : `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
  );
}

/** Launches the installed Chromium, without the requests that it makes on its own account. */
export function getChromiumLaunchOptions(): { executablePath: string; args: string[] } {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      `--disable-features=${DISABLED_FEATURES.join()}`,
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
    ],
  };
}
