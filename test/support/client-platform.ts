import { createClient, type ClientPlatform, type NotificationSocket } from '@ebbkey/client';
import { WebSocket } from 'ws';

function createMemoryStore() {
  const entries = new Map<string, string>();
  return {
    entries,
    getItem: async (key: string) => entries.get(key) ?? null,
    setItem: async (key: string, value: string) => void entries.set(key, value),
    removeItem: async (key: string) => void entries.delete(key),
  };
}

/** A client platform for Node. Passing it to a second client simulates a restart. */
export function createTestPlatform(instanceUrl: string) {
  const connectivityListeners = new Set<(isConnected: boolean) => void>();
  const platform = {
    defaultInstanceUrl: instanceUrl,
    deviceName: 'Test device',
    webCrypto: crypto,
    secureStore: createMemoryStore(),
    cacheStore: createMemoryStore(),
    createUploadPart: async (ciphertextBody) => ({ value: new Blob([ciphertextBody]) }),
    // Unlike a browser, ws throws an error event that has no listener. A close event follows it.
    createWebSocket: (url) =>
      new WebSocket(url).on('error', () => undefined) as unknown as NotificationSocket,
    subscribeToConnectivity: (listener) => {
      connectivityListeners.add(listener);
      return () => connectivityListeners.delete(listener);
    },
  } satisfies ClientPlatform;

  return {
    ...platform,
    emitConnectivity: (isConnected: boolean) =>
      connectivityListeners.forEach((listener) => listener(isConnected)),
  };
}

export async function signInClient(platform: ClientPlatform, accountName: string) {
  const client = createClient(platform);
  await client.signInWithIdentityToken('google', async () => ({
    identityToken: `dev-token:${accountName}`,
  }));
  const { session } = client.sessionStore.getState();
  if (session === null) throw new Error(`sign-in as ${accountName} produced no session`);
  return { client, session };
}
