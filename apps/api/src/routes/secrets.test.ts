import type { Secret } from '@ebbkey/shared';
import { describe, expect, it } from 'vitest';
import { createLabel } from '../../test/accounts';
import { DAY_MS, MINUTE_MS } from '../../test/durations';
import { runInSequence } from '../../test/repetition';
import {
  createSecret,
  deleteSecret,
  getSecret,
  openSecret,
  setSecretState,
} from '../../test/secrets';
import { useOnlyUser } from '../../test/stored-data';
import { useTestApi } from '../../test/test-api';

const api = useTestApi();
const owner = useOnlyUser(api);

async function listPage(query: Record<string, string> = {}) {
  const { body } = await owner.request('GET', `/secrets?${new URLSearchParams(query)}`);
  return { ids: body.items.map((item: Secret) => item.id), nextCursor: body.nextCursor };
}

/** The expiry job has not run, so the expired secret is still stored as locked. */
async function createSecretInEachState() {
  const active = await createSecret(owner);
  const locked = await createSecret(owner);
  const exhausted = await createSecret(owner, { expiresInSeconds: 300 });
  const expired = await createSecret(owner, { expiresInSeconds: 300 });
  await setSecretState(locked, 'locked');
  await setSecretState(expired, 'locked');
  await openSecret(exhausted);
  api.clock.advance(5 * MINUTE_MS);
  return { active, locked, exhausted, expired };
}

describe('GET /secrets', () => {
  it('lists the caller’s secrets, newest first', async () => {
    const older = await createSecret(owner);
    api.clock.advance(1);
    const newer = await createSecret(owner);
    await createSecret(await api.signIn());

    expect(await listPage()).toEqual({ ids: [newer.id, older.id], nextCursor: null });
  });

  it('pages through secrets of one millisecond without a gap or a repeat', async () => {
    await runInSequence(4, () => createSecret(owner));
    const { ids: expectedIds } = await listPage();

    const firstPage = await listPage({ limit: '2' });
    const secondPage = await listPage({ limit: '2', cursor: firstPage.nextCursor });

    expect([...firstPage.ids, ...secondPage.ids]).toEqual(expectedIds);
    expect(secondPage.nextCursor).toBeNull();
  });

  it('continues from a cursor whose secret has been deleted', async () => {
    await runInSequence(3, () => createSecret(owner));
    const { ids } = await listPage();
    const { nextCursor } = await listPage({ limit: '1' });

    await deleteSecret({ id: ids[0], owner });

    expect((await listPage({ cursor: nextCursor })).ids).toEqual(ids.slice(1));
  });

  it.each([
    ['cursor=nonsense', 400],
    ['cursor=99999999999999.a', 200],
    ['limit=0', 422],
    ['limit=200', 200],
    ['limit=201', 422],
    ['state=deleted', 400],
  ])('answers ?%s with %i', async (query, expectedStatus) => {
    expect((await owner.request('GET', `/secrets?${query}`)).status).toBe(expectedStatus);
  });

  it.each(['active', 'locked', 'exhausted', 'expired'] as const)(
    'filters by state %s',
    async (state) => {
      const secrets = await createSecretInEachState();

      expect((await listPage({ state })).ids).toEqual([secrets[state].id]);
    },
  );

  it('filters by labelId', async () => {
    const label = await createLabel(owner);
    const labelled = await createSecret(owner, { labelIds: [label.id] });
    await createSecret(owner);

    expect((await listPage({ labelId: label.id })).ids).toEqual([labelled.id]);
  });

  it.each(['STAGING', '%', '_', '\\'])(
    'searches titles for %s literally and in any case',
    async (search) => {
      const match = await createSecret(owner, { title: 'staging_db\\100%' });
      await createSecret(owner, { title: 'Production' });
      await createSecret(owner);

      expect((await listPage({ search })).ids).toEqual([match.id]);
    },
  );
});

describe('PATCH /secrets/:id', () => {
  it('locks with the reason owner', async () => {
    const secret = await setSecretState(await createSecret(owner), 'locked');

    expect(secret).toMatchObject({ state: 'locked', lockReason: 'owner' });
  });

  it('clears the reason when unlocking', async () => {
    const { locked } = await createSecretInEachState();

    expect(await setSecretState(locked, 'active')).toMatchObject({
      state: 'active',
      lockReason: null,
    });
  });

  it.each(['active', 'locked'] as const)('is idempotent for state %s', async (state) => {
    const secrets = await createSecretInEachState();

    expect((await setSecretState(secrets[state], state)).state).toBe(state);
  });

  it.each([
    ['exhausted', 'active'],
    ['exhausted', 'locked'],
    ['expired', 'active'],
    ['expired', 'locked'],
  ] as const)('returns 409 for a change from %s to %s', async (currentState, state) => {
    const { id } = (await createSecretInEachState())[currentState];

    expect((await owner.request('PATCH', `/secrets/${id}`, { state })).status).toBe(409);
  });

  it('leaves another user’s secret unchanged', async () => {
    const secret = await createSecret(await api.signIn());

    const response = await owner.request('PATCH', `/secrets/${secret.id}`, { state: 'locked' });

    expect(response.status).toBe(404);
    expect((await getSecret(secret)).state).toBe('active');
  });
});

describe('POST /secrets/lock-all', () => {
  it('locks and counts only the active secrets', async () => {
    const { active } = await createSecretInEachState();

    const response = await owner.request('POST', '/secrets/lock-all');

    expect(response.body).toEqual({ lockedCount: 1 });
    expect((await getSecret(active)).state).toBe('locked');
  });

  it('does not count a secret past expiresAt', async () => {
    await createSecret(owner);
    api.clock.advance(DAY_MS);

    expect((await owner.request('POST', '/secrets/lock-all')).body).toEqual({ lockedCount: 0 });
  });

  it('leaves other users’ secrets active', async () => {
    const secret = await createSecret(await api.signIn());

    await owner.request('POST', '/secrets/lock-all');

    expect((await getSecret(secret)).state).toBe('active');
  });
});

describe('DELETE /secrets/:id', () => {
  it('removes the secret from the list', async () => {
    await deleteSecret(await createSecret(owner));

    expect((await listPage()).ids).toEqual([]);
  });

  it('returns 404 the second time', async () => {
    const secret = await createSecret(owner);
    await deleteSecret(secret);

    expect((await owner.request('DELETE', `/secrets/${secret.id}`)).status).toBe(404);
  });
});
