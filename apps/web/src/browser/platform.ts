import type { ClientPlatform, KeyValueStore } from '@ebbkey/client';
import { browserNetwork } from '@ebbkey/client/browser';

/** In order of precedence: Edge and Opera also claim to be Chrome, and Chrome to be Safari. */
const BROWSER_PATTERNS = {
  Firefox: /Firefox|FxiOS/,
  Edge: /Edg/,
  Opera: /OPR/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};

function getBrowserName(userAgent: string): string {
  const match = Object.entries(BROWSER_PATTERNS).find(([, pattern]) => pattern.test(userAgent));
  return match?.[0] ?? 'Web browser';
}

/** Turns an exception, such as that of a full or blocked storage, into a rejection. */
function accessStorage<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

const localStore: KeyValueStore = {
  getItem: (key) => accessStorage(() => localStorage.getItem(key)),
  setItem: (key, value) => accessStorage(() => localStorage.setItem(key, value)),
  removeItem: (key) => accessStorage(() => localStorage.removeItem(key)),
};

export const browserPlatform: ClientPlatform = {
  ...browserNetwork,
  defaultInstanceUrl: location.origin,
  deviceName: getBrowserName(navigator.userAgent),
  webCrypto: crypto,
  // A browser has no keychain; the origin's storage is the only private one.
  secureStore: localStore,
  cacheStore: localStore,
};
