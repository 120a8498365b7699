// Calls that start together share one query, and each must still get its own row.
import { describe, expect, it } from 'vitest';
import { createSecret, openSecret, type TestSecret } from '../../test/secrets';
import { useTestApi } from '../../test/test-api';
import { readAccessSnapshot } from './access-snapshot';
import { findSession } from './sessions';

const api = useTestApi();

function readSnapshot({ id, accessToken }: TestSecret, network = '192.0.2.1') {
  const request = { secretId: id, token: accessToken, network };
  return readAccessSnapshot(api.database, request, api.clock.now());
}

describe('simultaneous findSession calls', () => {
  it('return the user of each token, and null for an unknown token', async () => {
    const [first, second] = [await api.signIn(), await api.signIn()];
    const tokens = [second.sessionToken, 'unknown', first.sessionToken, second.sessionToken];

    const sessions = await Promise.all(tokens.map((token) => findSession(api.database, token)));

    const userIds = sessions.map((session) => session?.userId ?? null);
    expect(userIds).toEqual([second.id, null, first.id, second.id]);
  });
});

describe('simultaneous readAccessSnapshot calls', () => {
  it('return a ciphertext only to the call that has its token', async () => {
    const owner = await api.signIn();
    const [first, second] = [await createSecret(owner), await createSecret(owner)];
    const firstWithSecondToken = { ...first, accessToken: second.accessToken };

    const snapshots = await Promise.all(
      [firstWithSecondToken, second, first].map((secret) => readSnapshot(secret)),
    );

    const bodies = snapshots.map((snapshot) => snapshot?.ciphertext?.body ?? null);
    expect(bodies).toEqual([null, second.ciphertextBody, first.ciphertextBody]);
  });

  it('count the results of each call’s own network', async () => {
    const secret = await createSecret(await api.signIn(), { maxOpens: 2 });
    await openSecret(secret, {}, { remoteAddress: '192.0.2.2' });

    const snapshots = await Promise.all([readSnapshot(secret), readSnapshot(secret, '192.0.2.2')]);

    expect(snapshots.map((snapshot) => snapshot?.resultCounts)).toEqual([{}, { opened: 1 }]);
  });
});
