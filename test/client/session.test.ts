import { createClient, fetchSignInProviders, startLiveUpdates } from '@ebbkey/client';
import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  insertSecret,
  recordAccess,
  startInMemoryServer,
  type InMemoryServer,
} from '../in-memory-server';
import { createTestPlatform, signInClient } from '../support/client-platform';
import { createTestDevice, createTextValues, restartClient } from './helpers';

let server: InMemoryServer;
beforeEach(async () => {
  server = await startInMemoryServer();
});
afterEach(() => server.stop());

describe('sign-in', () => {
  it('restores the session after a restart', async () => {
    const { platform, session } = await createTestDevice(server.origin);

    const client = await restartClient(platform);

    expect(client.sessionStore.getState().session?.sessionToken).toBe(session.sessionToken);
  });

  it('stays signed out when the native sign-in is cancelled', async () => {
    const client = createClient(createTestPlatform(server.origin));

    await client.signInWithIdentityToken('apple', async () => null);

    expect(client.sessionStore.getState().session).toBeNull();
  });

  it('discards an authorization code from another issuer', async () => {
    const client = createClient(createTestPlatform(server.origin));
    const result = {
      authorizationCode: 'dev-token',
      codeVerifier: 'verifier',
      issuer: 'https://other.example',
    };

    await expect(client.signInWithAuthorization(server.origin, result)).rejects.toThrow(
      'different server',
    );
  });

  it('reports an address that is not an instance', async () => {
    await expect(fetchSignInProviders(`${server.origin}/other`)).rejects.toThrow(
      'no Ebbkey instance',
    );
  });
});

describe('the end of a session', () => {
  it('signs out with a notice after a 401', async () => {
    const { client, session } = await createTestDevice(server.origin);
    server.revokeSessions();

    await session.refreshAll();

    expect(client.sessionStore.getState()).toMatchObject({
      session: null,
      notice: 'You were signed out. Sign in again.',
    });
  });

  it('removes the token and the cache at sign-out, even offline', async () => {
    const { platform, session } = await createTestDevice(server.origin);
    await session.refreshAll();
    await server.stop();

    await session.signOut();

    expect([...platform.secureStore.entries, ...platform.cacheStore.entries]).toEqual([]);
  });
});

describe('the cache', () => {
  it('lists secrets after a restart without the server', async () => {
    const { platform, session } = await createTestDevice(server.origin);
    const { secret } = await session.secrets.createSecret(createTextValues());
    await server.stop();

    const client = await restartClient(platform);

    expect(client.sessionStore.getState().session?.secrets.store.getState().items).toEqual([
      secret,
    ]);
  });

  it('holds neither the link key nor the content', async () => {
    const { platform, session } = await createTestDevice(server.origin);

    const { link } = await session.secrets.createSecret(createTextValues());

    const storedText = JSON.stringify([
      ...platform.cacheStore.entries,
      ...platform.secureStore.entries,
    ]);
    expect(storedText).not.toContain(link.split('#')[1]);
    expect(storedText).not.toContain('correct horse');
  });

  it('is not shown to another account on the same device', async () => {
    const { platform, session } = await createTestDevice(server.origin);
    await session.secrets.createSecret(createTextValues());

    const other = await signInClient(platform, 'other');

    expect(other.session.secrets.store.getState().items).toEqual([]);
  });
});

describe('a refresh', () => {
  it('reloads every page that was loaded', async () => {
    const { session } = await createTestDevice(server.origin, 'dev');
    for (let index = 0; index < 300; index += 1) insertSecret(server.getAccount());
    await session.secrets.refreshList();
    await session.secrets.loadNextPage();

    await session.secrets.lockAllSecrets();

    const states = session.secrets.store.getState().items.map(({ state }) => state);
    expect(states).toEqual(Array(250).fill('locked'));
  });
});

describe('live updates', () => {
  async function startLiveDevice() {
    const device = await createTestDevice(server.origin, 'dev');
    const secret = insertSecret(server.getAccount());
    onTestFinished(startLiveUpdates(device.platform, device.session));
    await expect.poll(() => device.session.refreshCountStore.getState()).toBe(2);
    await device.session.refreshAll();
    return { ...device, secret };
  }

  it('shows an open without a manual refresh', async () => {
    const { session, secret } = await startLiveDevice();

    recordAccess(server.getAccount(), secret.id, 'opened');

    await expect
      .poll(() => session.secrets.store.getState().items)
      .toMatchObject([{ state: 'exhausted' }]);
  });

  it('returns to the offline state after a response that outlasted the network', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    const { session, platform } = await startLiveDevice();
    const lateRefresh = session.refreshAll();
    platform.emitConnectivity(false);
    await lateRefresh;
    server.network.setOffline(true);

    vi.runOnlyPendingTimers();

    await expect.poll(() => session.connectionStore.getState().isOffline).toBe(true);
  });

  it('leaves the offline state when the network returns', async () => {
    const { session, platform } = await startLiveDevice();
    platform.emitConnectivity(false);
    expect(session.connectionStore.getState().isOffline).toBe(true);

    platform.emitConnectivity(true);

    await expect.poll(() => session.connectionStore.getState().isOffline).toBe(false);
  });
});

describe('locking and deleting', () => {
  it('keeps the secret active when the lock request fails', async () => {
    const { session } = await createTestDevice(server.origin);
    const { secret } = await session.secrets.createSecret(createTextValues());
    await server.stop();

    await expect(session.secrets.lockSecret(secret.id)).rejects.toThrow('Can’t reach the server');

    expect(session.secrets.store.getState().items).toMatchObject([{ state: 'active' }]);
  });

  it('says when a secret was exhausted before the lock', async () => {
    const { session } = await createTestDevice(server.origin, 'dev');
    const { secret } = await session.secrets.createSecret(createTextValues());
    recordAccess(server.getAccount(), secret.id, 'opened');

    await expect(session.secrets.lockSecret(secret.id)).rejects.toThrow(
      'Too late to lock. It was already opened on',
    );
  });

  it('removes the row when delete answers 404', async () => {
    const { session } = await createTestDevice(server.origin, 'dev');
    const { secret } = await session.secrets.createSecret(createTextValues());
    server.getAccount().secrets = [];

    await session.secrets.deleteSecret(secret.id);

    expect(session.secrets.store.getState().items).toEqual([]);
  });
});
