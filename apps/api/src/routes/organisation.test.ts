import { SECONDS_PER_DAY } from '@ebbkey/shared';
import { describe, expect, it } from 'vitest';
import { createAdmin, createMember } from '../../test/accounts';
import { HOUR_MS } from '../../test/durations';
import { countStatuses, runConcurrently } from '../../test/repetition';
import { createSecret, encryptSecret, openSecret } from '../../test/secrets';
import { useTestApi } from '../../test/test-api';
import { sendUpload } from '../../test/uploads';

const STRICT_POLICY = { maxExpiryHours: 1, requiredProtection: 'pin', maxOpens: 1 };
const api = useTestApi();

describe('POST /organisation', () => {
  it('makes the caller the admin of an organisation without restrictions', async () => {
    const user = await api.signIn();
    const { id } = (await user.request('POST', '/organisation', { name: ' Acme ' })).body;
    const policy = { maxExpiryHours: 8760, requiredProtection: null, maxOpens: 100 };
    expect((await user.request('GET', '/account')).body).toEqual({
      user: { id: user.id, email: user.email, orgId: id, role: 'admin' },
      organisation: { id, name: 'Acme', policy },
    });
  });

  it('accepts one of three simultaneous requests from a user', async () => {
    const user = await api.signIn();
    const responses = await runConcurrently(3, () =>
      user.request('POST', '/organisation', { name: 'Acme' }),
    );
    expect(countStatuses(responses)).toEqual({ 201: 1, 409: 2 });
  });
});

describe('GET /organisation/members', () => {
  it('lists only the members of the caller’s organisation', async () => {
    await createAdmin(api);
    const admin = await createAdmin(api);
    api.clock.advance(1);
    const member = await createMember(api, admin);
    expect((await admin.request('GET', '/organisation/members')).body.items).toEqual([
      { id: member.id, email: member.email, role: 'member' },
      { id: admin.id, email: admin.email, role: 'admin' },
    ]);
  });
});

describe('PUT /organisation/policy', () => {
  it('acceptance check 10: a direct call for 7 days returns a policy error naming 24 hours', async () => {
    const member = await createMember(api, await createAdmin(api, { maxExpiryHours: 24 }));
    const upload = await encryptSecret({ expiresInSeconds: 7 * SECONDS_PER_DAY });
    expect(await sendUpload(member, '/secrets', upload)).toMatchObject({
      status: 422,
      body: {
        code: 'policy_violation',
        message: 'Your organisation allows a maximum expiry of 24 hours',
      },
    });
  });

  it('shows the new policy to a member who is already signed in', async () => {
    const admin = await createAdmin(api);
    const member = await createMember(api, admin);
    await admin.request('PUT', '/organisation/policy', STRICT_POLICY);
    expect((await member.request('GET', '/organisation')).body.policy).toEqual(STRICT_POLICY);
  });

  it('does not apply to an existing secret', async () => {
    const admin = await createAdmin(api);
    const secret = await createSecret(admin, { maxOpens: 3 });
    await admin.request('PUT', '/organisation/policy', STRICT_POLICY);
    api.clock.advance(2 * HOUR_MS);
    expect((await openSecret(secret)).body).toMatchObject({
      status: 'released',
      remainingOpens: 2,
    });
  });

  it.each([{ maxExpiryHours: 0 }, { maxExpiryHours: 8761 }, { maxOpens: 0 }, { maxOpens: 101 }])(
    'returns 422 for %o',
    async (overrides) => {
      const admin = await createAdmin(api);
      const policy = { ...STRICT_POLICY, ...overrides };
      expect((await admin.request('PUT', '/organisation/policy', policy)).status).toBe(422);
    },
  );
});
