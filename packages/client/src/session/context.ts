import type { SendRequest } from '../api/http';
import type { ClientPlatform } from '../platform';
import type { AccountCache } from '../stores/account-cache';

/** What every service of one signed-in session shares. */
export interface SessionContext {
  platform: ClientPlatform;
  instanceUrl: string;
  /** Starts every storage key of this instance and user. */
  storageKeyPrefix: string;
  cache: AccountCache;
  /** Sends the session token. */
  sendRequest: SendRequest;
  /** The current time by the server's clock. */
  getNowMs: () => number;
}
