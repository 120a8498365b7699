import type { ClientPlatform } from '../platform';

/** The part of a platform that is the same in a page and in a service worker. */
export const browserNetwork: Pick<
  ClientPlatform,
  'createUploadPart' | 'createWebSocket' | 'subscribeToConnectivity'
> = {
  createUploadPart: (ciphertextBody) => Promise.resolve({ value: new Blob([ciphertextBody]) }),
  createWebSocket: (url) => new WebSocket(url),
  subscribeToConnectivity: (listener) => {
    const controller = new AbortController();
    const options = { signal: controller.signal };
    const reportForeground = (): void => {
      if (document.visibilityState === 'visible') listener(true);
    };
    addEventListener('online', () => listener(true), options);
    addEventListener('offline', () => listener(false), options);
    // This event bubbles from the document to the window. A worker never receives it.
    addEventListener('visibilitychange', reportForeground, options);
    return () => controller.abort();
  },
};
