import type { ClientPlatform, KeyValueStore } from '@ebbkey/client';
import { browserNetwork } from '@ebbkey/client/browser';
import type { Services } from '../../src/services';
import { createFakePush, type FakePush } from '../fake-push';
import { createFakeBrowserSignIn, createFakeProviders } from '../fakeAuth';
import { DatePicker } from './DatePicker';
import { fileService } from './files';
import { qrCodeService } from './qr-codes';

const browserStore: KeyValueStore = {
  getItem: (key) => Promise.resolve(localStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve().then(() => localStorage.setItem(key, value)),
  removeItem: (key) => Promise.resolve().then(() => localStorage.removeItem(key)),
};

function createPlatform(apiUrl: string): ClientPlatform {
  return {
    defaultInstanceUrl: apiUrl,
    deviceName: 'Phone preview',
    webCrypto: crypto,
    secureStore: browserStore,
    cacheStore: browserStore,
    ...browserNetwork,
  };
}

function describeSystemSettings(): Promise<void> {
  alert('On a phone, this opens the system settings.');
  return Promise.resolve();
}

export function createPreviewServices(
  apiUrl: string,
  accountName?: string,
): { services: Services; fakePush: FakePush } {
  const fakePush = createFakePush(browserStore);
  const services: Services = {
    platform: createPlatform(apiUrl),
    signIn: { ...createFakeProviders(accountName), browser: createFakeBrowserSignIn(accountName) },
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    shareSheet: {
      shareText: (text) =>
        Promise.resolve(prompt('On a phone, the share sheet sends:', text) !== null),
    },
    files: fileService,
    qrCodes: qrCodeService,
    DatePicker,
    // Like a company instance, the preview registers keys on the instance's own page.
    securityKeys: { supportsInstance: () => false, createCredential: () => Promise.resolve(null) },
    push: fakePush.service,
    system: {
      openUrl: (url) => Promise.resolve(void open(url)),
      openAppSettings: describeSystemSettings,
      openKeyboardSettings: describeSystemSettings,
    },
    keyboard: { shareSession: () => Promise.resolve(), clearSession: () => Promise.resolve() },
  };
  return { services, fakePush };
}
