import type { Role } from '@ebbkey/shared';
import { describe, expect, it } from 'vitest';
import { createAdmin, createInvitation, createMember } from '../../test/accounts';
import { createSecret, getSecret, openSecret, setSecretState } from '../../test/secrets';
import { useTestApi, type TestUser } from '../../test/test-api';

const api = useTestApi();

function changeRole(caller: TestUser, member: TestUser, role: Role) {
  return caller.request('PATCH', `/organisation/members/${member.id}`, { role });
}

function demoteMember(caller: TestUser, member: TestUser) {
  return changeRole(caller, member, 'member');
}

function removeMember(caller: TestUser, member: TestUser) {
  return caller.request('DELETE', `/organisation/members/${member.id}`);
}

/** Returns `null` for a user without an organisation or an account. */
async function getRole(user: TestUser): Promise<Role | null> {
  const { body } = await user.request('GET', '/account');
  return body.organisation ? body.user.role : null;
}

async function createAdminAndMember(role?: Role) {
  const admin = await createAdmin(api);
  return { admin, member: await createMember(api, admin, role) };
}

describe('a role change', () => {
  it.each([
    ['member', 'admin', 200],
    ['admin', 'member', 403],
  ] as const)('from %s to %s applies to the next request', async (from, to, expectedStatus) => {
    const { admin, member } = await createAdminAndMember(from);
    await changeRole(admin, member, to);
    expect((await member.request('GET', '/organisation/members')).status).toBe(expectedStatus);
  });
});

describe('the last admin', () => {
  it.each([
    ['demote', demoteMember],
    ['remove', removeMember],
  ])('cannot %s themself while there are members', async (_action, sendRequest) => {
    const { admin } = await createAdminAndMember();
    const expectedResponse = { status: 409, body: { code: 'last_admin' } };
    expect(await sendRequest(admin, admin)).toMatchObject(expectedResponse);
  });

  it('can leave an organisation without other members', async () => {
    const admin = await createAdmin(api);
    await removeMember(admin, admin);
    expect(await getRole(admin)).toBeNull();
  });

  it.each([
    ['demote each other', demoteMember],
    ['remove each other', removeMember],
    ['demote themselves', (caller: TestUser) => demoteMember(caller, caller)],
    ['leave', (caller: TestUser) => removeMember(caller, caller)],
    ['delete their accounts', (caller: TestUser) => caller.request('DELETE', '/account')],
  ])('remains when two admins %s at once', { repeats: 4 }, async (_action, sendRequest) => {
    const { admin: first, member: second } = await createAdminAndMember('admin');
    await createMember(api, first);
    await Promise.all([sendRequest(first, second), sendRequest(second, first)]);

    const roles = await Promise.all([first, second].map(getRole));
    expect(roles.filter((role) => role === 'admin')).toHaveLength(1);
  });

  it('either leaves or gains a member when both happen at once', { repeats: 4 }, async () => {
    const admin = await createAdmin(api);
    const invitee = await api.signIn();
    const { invitationToken } = await createInvitation(api, admin);
    const responses = await Promise.all([
      invitee.request('POST', '/invitations/accept', { invitationToken }),
      removeMember(admin, admin),
    ]);
    expect(responses.map(({ status }) => status)).toBeOneOf([
      [200, 409],
      [404, 204],
    ]);
  });
});

describe('removing a member', () => {
  it('locks their organisation secrets as member_removed', async () => {
    const { admin, member } = await createAdminAndMember();
    const secret = await createSecret(member);
    await removeMember(admin, member);

    expect(await getSecret(secret)).toMatchObject({
      state: 'locked',
      lockReason: 'member_removed',
    });
    expect((await openSecret(secret)).status).toBe(403);
  });

  it.each(['active', 'locked'] as const)(
    'stops them from unlocking a secret that was %s',
    async (state) => {
      const { admin, member } = await createAdminAndMember();
      const secret = await createSecret(member);
      await setSecretState(secret, state);
      await removeMember(admin, member);

      const response = await member.request('PATCH', `/secrets/${secret.id}`, { state: 'active' });
      expect(response.status).toBe(409);
    },
  );

  it('also locks the secrets of a member who leaves', async () => {
    const { member } = await createAdminAndMember();
    const secret = await createSecret(member);
    await removeMember(member, member);
    expect((await getSecret(secret)).lockReason).toBe('member_removed');
  });

  it('does not lock a secret from before they joined', async () => {
    const admin = await createAdmin(api);
    const user = await api.signIn();
    const secret = await createSecret(user);
    const { invitationToken } = await createInvitation(api, admin);
    await user.request('POST', '/invitations/accept', { invitationToken });

    expect((await removeMember(admin, user)).status).toBe(204);
    expect((await getSecret(secret)).state).toBe('active');
  });

  it('does not lock the secrets of other members', async () => {
    const { admin, member } = await createAdminAndMember();
    const secret = await createSecret(admin);
    await removeMember(admin, member);
    expect((await getSecret(secret)).state).toBe('active');
  });
});
