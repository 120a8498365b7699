import { createHash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../test/durations';
import { runConcurrently } from '../../test/repetition';
import { useTestApi, type TestUser } from '../../test/test-api';
import { sessions } from '../db/schema/sessions';

const api = useTestApi();

async function getAccountStatus(user: TestUser): Promise<number> {
  return (await user.request('GET', '/account')).status;
}

function selectSessions(user: TestUser) {
  return api.database.select().from(sessions).where(eq(sessions.userId, user.id));
}

describe('POST /auth/session', () => {
  it('creates a user without an organisation', async () => {
    const request = { provider: 'google', identityToken: 'dev-token' };
    expect((await api.request('POST', '/auth/session', request)).body).toEqual({
      sessionToken: expect.stringMatching(/^[\w-]{43}$/),
      user: { id: expect.any(String), email: 'dev@example.test', orgId: null, role: 'member' },
    });
  });

  it('finds the same user at the next sign-in', async () => {
    expect((await api.signIn('returning')).id).toBe((await api.signIn('returning')).id);
  });

  it('creates one user for simultaneous first sign-ins', async () => {
    const users = await runConcurrently(4, () => api.signIn('simultaneous'));
    expect(new Set(users.map(({ id }) => id)).size).toBe(1);
  });

  it('stores only a hash of the session token', async () => {
    const user = await api.signIn();
    const tokenHash = createHash('sha256').update(user.sessionToken).digest();
    expect(await selectSessions(user)).toEqual([
      {
        id: expect.stringMatching(/^.{22}$/),
        userId: user.id,
        tokenHash,
        lastUsedAt: api.clock.now(),
      },
    ]);
  });
});

describe('session expiry', () => {
  it.each([
    [200, 30 * DAY_MS - 1],
    [401, 30 * DAY_MS],
  ])('returns %i after %i ms without use', async (expectedStatus, idleMs) => {
    const user = await api.signIn();
    api.clock.advance(idleMs);
    expect(await getAccountStatus(user)).toBe(expectedStatus);
  });

  it('counts from the last use', async () => {
    const user = await api.signIn();
    api.clock.advance(29 * DAY_MS);
    await getAccountStatus(user);
    api.clock.advance(29 * DAY_MS);
    expect(await getAccountStatus(user)).toBe(200);
  });

  it('writes nothing for a request within an hour of the last recorded use', async () => {
    const user = await api.signIn();
    const initialRows = await selectSessions(user);
    api.clock.advance(59 * MINUTE_MS);
    await getAccountStatus(user);
    expect(await selectSessions(user)).toEqual(initialRows);
  });
});

describe('DELETE /auth/session', () => {
  it('revokes only the calling session', async () => {
    const phone = await api.signIn('signing-out');
    const laptop = await api.signIn('signing-out');
    await phone.request('DELETE', '/auth/session');
    expect(await Promise.all([phone, laptop].map(getAccountStatus))).toEqual([401, 200]);
  });
});

describe('DELETE /auth/other-sessions', () => {
  it('revokes only the other sessions of the same user', async () => {
    const phone = await api.signIn('lost-phone');
    const laptop = await api.signIn('lost-phone');
    const otherUser = await api.signIn();
    const { body } = await laptop.request('DELETE', '/auth/other-sessions');

    expect(body).toEqual({ revokedCount: 1 });
    const statuses = await Promise.all([phone, laptop, otherUser].map(getAccountStatus));
    expect(statuses).toEqual([401, 200, 200]);
  });
});
