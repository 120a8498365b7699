import type { Bytes, WebCrypto } from '@ebbkey/crypto';

export type Unsubscribe = () => void;

export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** Ciphertext in the form that the platform's `FormData` uploads without re-encoding it. */
export interface UploadPart {
  /** A `Blob` in browsers and Node; a reference to a cache file in React Native. */
  value: Blob | { uri: string; name: string; type: string };
  /** Called once the request has ended, whether or not it succeeded. */
  dispose?: () => Promise<void>;
}

export type NotificationSocket = Pick<
  WebSocket,
  'send' | 'close' | 'onopen' | 'onmessage' | 'onclose'
>;

/** Everything that the client needs from the phone, the browser or the extension. */
export interface ClientPlatform {
  /** An origin, or empty if the build has none. Only this instance gets Google or Apple tokens. */
  defaultInstanceUrl: string;
  /** Names the holder of an envelope's private key, such as "iPhone" or "Firefox". */
  deviceName: string;
  webCrypto: WebCrypto;
  /** Holds the session token and envelope private keys. */
  secureStore: KeyValueStore;
  /** Holds the theme and cached metadata; never a key or content. */
  cacheStore: KeyValueStore;
  createUploadPart: (ciphertextBody: Bytes) => Promise<UploadPart>;
  createWebSocket: (url: string) => NotificationSocket;
  /** Calls `listener` when the network changes, and with `true` when the app returns to the foreground. */
  subscribeToConnectivity: (listener: (isConnected: boolean) => void) => Unsubscribe;
}

/** The result of the native Google or Apple sign-in. */
export interface IdentityCredential {
  identityToken: string;
  /** Apple only. */
  authorizationCode?: string;
}

/** Runs a native sign-in for the server's `nonce`. Resolves with `null` if the user cancels. */
export type RequestIdentityCredential = (nonce: string) => Promise<IdentityCredential | null>;

/** The redirect that ends a browser sign-in, after its `state` has been verified. */
export interface AuthorizationResult {
  authorizationCode: string;
  codeVerifier: string;
  /** The redirect's `iss` parameter, which the client compares with the instance's address. */
  issuer: string | null;
}
