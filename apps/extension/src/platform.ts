import type { ClientPlatform, KeyValueStore } from '@ebbkey/client';
import { browserNetwork } from '@ebbkey/client/browser';
import { storage } from 'wxt/utils/storage';

const localStore: KeyValueStore = {
  getItem: (key) => storage.getItem<string>(`local:${key}`),
  setItem: (key, value) => storage.setItem(`local:${key}`, value),
  removeItem: (key) => storage.removeItem(`local:${key}`),
};

/** Serves the service worker and the extension's pages, which share one stored session. */
export const extensionPlatform: ClientPlatform = {
  defaultInstanceUrl: import.meta.env.EBBKEY_INSTANCE_URL ?? '',
  deviceName: 'Browser extension',
  webCrypto: crypto,
  secureStore: localStore,
  cacheStore: localStore,
  ...browserNetwork,
};
