import type { Envelope, RevokeSessionsResponse } from '@ebbkey/shared';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createRequestSender } from '../api/http';
import { listAllItems } from '../api/lists';
import type { ClientPlatform } from '../platform';
import { createAccountCache } from '../stores/account-cache';
import { createConnectionStore, type ConnectionStore } from '../stores/connection';
import { createAccountService, type AccountService } from './account';
import type { SessionContext } from './context';
import { createEnvelopeKeyStore } from './envelope-keys';
import { createEnvelopesService, type EnvelopesService } from './envelopes';
import { createOrganisationService, type OrganisationService } from './organisation';
import { createSecretsService, type SecretsService } from './secrets';
import type { StoredSession } from './stored-session';

/** The stores and operations of one signed-in user. Each sign-in creates new ones. */
export interface Session {
  instanceUrl: string;
  sessionToken: string;
  account: AccountService;
  secrets: SecretsService;
  envelopes: EnvelopesService;
  organisation: OrganisationService;
  connectionStore: ConnectionStore;
  /** Counts calls of `refreshAll`, so that views with their own data can reload too. */
  refreshCountStore: StoreApi<number>;
  /** The current time by the server's clock. */
  getNowMs: () => number;
  /** Never rejects; each store reports its own failure. */
  refreshAll: () => Promise<void>;
  /** Also succeeds offline: the device then forgets a token that it could not revoke. */
  signOut: () => Promise<void>;
  signOutOtherDevices: () => Promise<RevokeSessionsResponse>;
  deleteAccount: () => Promise<void>;
}

export type SessionEndReason = 'signed_out' | 'unauthorized';

/** Creates a session with its cached data loaded. It sends no request. `onEnd` is called once. */
export async function createSession(
  platform: ClientPlatform,
  { instanceUrl, sessionToken, user }: StoredSession,
  onEnd: (reason: SessionEndReason) => Promise<void>,
): Promise<Session> {
  const storageKeyPrefix = `ebbkey.v1.${instanceUrl}.${user.id}`;
  const cache = createAccountCache(platform.cacheStore, storageKeyPrefix);
  const connectionStore = createConnectionStore();
  const refreshCountStore = createStore(() => 0);
  const sendRequest = createRequestSender({
    instanceUrl,
    sessionToken,
    connectionStore,
    onUnauthorized: () => void endSession('unauthorized'),
  });
  const context: SessionContext = {
    platform,
    instanceUrl,
    storageKeyPrefix,
    cache,
    sendRequest,
    getNowMs,
  };
  const envelopeKeyStore = createEnvelopeKeyStore(context);
  const account = createAccountService(context, user);
  const secrets = createSecretsService(context, refreshAll);
  const envelopes = createEnvelopesService(context, envelopeKeyStore);
  let hasEnded = false;

  function getNowMs(): number {
    return Date.now() + connectionStore.getState().clockOffsetMs;
  }

  async function refreshAll(): Promise<void> {
    refreshCountStore.setState((refreshCount) => refreshCount + 1);
    await Promise.all([
      secrets.refreshList(),
      envelopes.refreshList(),
      envelopes.pending.refreshList(),
      account.refreshAccount(),
    ]);
  }

  async function endSession(reason: SessionEndReason): Promise<void> {
    if (hasEnded) return;
    hasEnded = true;
    await Promise.all([cache.clearEntries(), onEnd(reason)]);
  }

  async function signOut(): Promise<void> {
    const revocation = Promise.allSettled([sendRequest('DELETE', '/auth/session')]);
    await Promise.all([revocation, endSession('signed_out')]);
  }

  async function deleteAccount(): Promise<void> {
    const allEnvelopes = await listAllItems<Envelope>(sendRequest, '/envelopes');
    await sendRequest('DELETE', '/account');
    await endSession('signed_out');
    await Promise.all(allEnvelopes.map(({ id }) => envelopeKeyStore.deleteKeyPair(id)));
  }

  await Promise.all([account.loadCache(), secrets.loadCache(), envelopes.loadCache()]);
  return {
    instanceUrl,
    sessionToken,
    account,
    secrets,
    envelopes,
    organisation: createOrganisationService(sendRequest, account.sendAccountChange, user.id),
    connectionStore,
    refreshCountStore,
    getNowMs,
    refreshAll,
    signOut,
    signOutOtherDevices: () => sendRequest('DELETE', '/auth/other-sessions'),
    deleteAccount,
  };
}
