import { CancelledError } from '@ebbkey/client';
import { afterAll, describe, expect, it } from 'vitest';
import { startInMemoryServer } from '../in-memory-server';
import { createTestDevice, createTextValues } from './helpers';

const server = await startInMemoryServer();
afterAll(() => server.stop());

/** The server stores the secret, but the client sees the first attempt fail. */
async function createSecretWithLostResponse() {
  const { session, accountName } = await createTestDevice(server.origin);
  const account = server.getAccount(accountName);
  server.network.dropNextResponse('POST /secrets');
  const values = createTextValues();
  await expect(session.secrets.createSecret(values)).rejects.toThrow('Can’t reach the server');
  return { session, account, values };
}

describe('createSecret', () => {
  it('creates no second secret when the same values are retried', async () => {
    const { session, account, values } = await createSecretWithLostResponse();

    const { secret } = await session.secrets.createSecret(values);

    expect(account.secrets).toEqual([secret]);
  });

  it('uses a new link key after an edit', async () => {
    const { session, account, values } = await createSecretWithLostResponse();

    await session.secrets.createSecret({ ...values, text: 'edited' });

    expect(account.idsByAccessToken.size).toBe(2);
  });

  it('does not report a cancelled upload as offline', async () => {
    const { session } = await createTestDevice(server.origin);

    const creation = session.secrets.createSecret(createTextValues(), {
      signal: AbortSignal.abort(),
    });

    await expect(creation).rejects.toThrow(CancelledError);
    expect(session.connectionStore.getState().isOffline).toBe(false);
  });
});
