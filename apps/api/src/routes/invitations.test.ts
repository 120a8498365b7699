import { INVITATION_PATH } from '@ebbkey/shared';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createAdmin, createInvitation, createMember, createResource } from '../../test/accounts';
import { DAY_MS } from '../../test/durations';
import { countStatuses, runConcurrently } from '../../test/repetition';
import { useTestApi, type TestUser } from '../../test/test-api';
import { invitations } from '../db/schema/invitations';
import { hashToken } from '../tokens';

const LIFETIME_MS = 7 * DAY_MS;
const api = useTestApi();

function acceptInvitation(user: TestUser, { invitationToken }: { invitationToken?: string }) {
  return user.request('POST', '/invitations/accept', { invitationToken });
}

async function listInvitations(admin: TestUser) {
  return (await admin.request('GET', '/organisation/invitations')).body.items;
}

describe('POST /organisation/invitations', () => {
  it('emails a link to the normalised address', async () => {
    const admin = await createAdmin(api);
    await admin.request('POST', '/organisation/invitations', { email: ' Ana@Example.COM ' });
    expect(api.mail.getMessages().at(-1)).toMatchObject({
      to: 'ana@example.com',
      text: expect.stringContaining(`${api.origin}${INVITATION_PATH}#`),
    });
  });

  it('keeps the organisation name on one line of the email', async () => {
    const admin = await api.signIn();
    await createResource(admin, '/organisation', { name: '<b>Acme</b>\r\nBcc: x@example.test' });
    await createInvitation(api, admin);
    expect(api.mail.getMessages().at(-1)?.text).toContain('“<b>Acme</b> Bcc: x@example.test”');
  });

  it('stores the token as a hash', async () => {
    const { invitationToken = '' } = await createInvitation(api, await createAdmin(api));
    const rows = await api.database.select({ tokenHash: invitations.tokenHash }).from(invitations);
    expect(rows).toContainEqual({ tokenHash: hashToken(invitationToken) });
  });

  it('invalidates an earlier invitation to the same address', async () => {
    const admin = await createAdmin(api);
    const earlierInvitation = await createInvitation(api, admin);
    await createInvitation(api, admin);
    expect((await acceptInvitation(await api.signIn(), earlierInvitation)).status).toBe(404);
  });

  it('returns 429 for the 101st invitation within an hour', async () => {
    const admin = await createAdmin(api);
    const responses = await runConcurrently(101, (index) =>
      admin.request('POST', '/organisation/invitations', { email: `${index}@example.test` }),
    );
    expect(countStatuses(responses)[429]).toBe(1);
  });

  it('returns 503 and keeps no invitation when the email is refused', async () => {
    const admin = await createAdmin(api);
    api.mail.setRejecting(true);
    onTestFinished(() => api.mail.setRejecting(false));
    const email = 'ana@example.test';
    const { status } = await admin.request('POST', '/organisation/invitations', { email });

    expect(status).toBe(503);
    expect(await listInvitations(admin)).toEqual([]);
  });
});

describe('GET /organisation/invitations', () => {
  it('lists only the unexpired invitations of the caller’s organisation', async () => {
    const admin = await createAdmin(api);
    await createInvitation(api, admin, 'expired@example.test');
    api.clock.advance(LIFETIME_MS);
    await createInvitation(api, await createAdmin(api), 'other@example.test');
    const { id } = await createInvitation(api, admin, 'pending@example.test');

    const expiresAt = new Date(api.clock.now().getTime() + LIFETIME_MS).toISOString();
    expect(await listInvitations(admin)).toEqual([
      { id, email: 'pending@example.test', expiresAt },
    ]);
  });
});

describe('POST /invitations/preview', () => {
  it('names the organisation without joining it', async () => {
    const { invitationToken } = await createInvitation(api, await createAdmin(api));
    const user = await api.signIn();
    const { body } = await user.request('POST', '/invitations/preview', { invitationToken });

    expect(body).toEqual({ organisationName: 'Acme' });
    expect((await user.request('GET', '/account')).body.organisation).toBeNull();
  });
});

describe('POST /invitations/accept', () => {
  it('adds the caller as a member', async () => {
    const user = await api.signIn();
    await acceptInvitation(user, await createInvitation(api, await createAdmin(api)));
    expect((await user.request('GET', '/account')).body).toMatchObject({
      user: { role: 'member' },
      organisation: { name: 'Acme' },
    });
  });

  it('admits one of three users who accept at once', async () => {
    const invitation = await createInvitation(api, await createAdmin(api));
    const users = await runConcurrently(3, () => api.signIn());
    const responses = await Promise.all(users.map((user) => acceptInvitation(user, invitation)));
    expect(countStatuses(responses)).toEqual({ 200: 1, 404: 2 });
  });

  it.each([
    [200, LIFETIME_MS - 1],
    [404, LIFETIME_MS],
  ])('returns %i after %i ms', async (expectedStatus, elapsedMs) => {
    const invitation = await createInvitation(api, await createAdmin(api));
    api.clock.advance(elapsedMs);
    expect((await acceptInvitation(await api.signIn(), invitation)).status).toBe(expectedStatus);
  });

  it('refuses a member of another organisation without using up the invitation', async () => {
    const invitation = await createInvitation(api, await createAdmin(api));
    expect((await acceptInvitation(await createAdmin(api), invitation)).status).toBe(409);
    expect((await acceptInvitation(await api.signIn(), invitation)).status).toBe(200);
  });

  it('returns 404 after the invitation was revoked', async () => {
    const admin = await createAdmin(api);
    const invitation = await createInvitation(api, admin);
    await admin.request('DELETE', `/organisation/invitations/${invitation.id}`);
    expect((await acceptInvitation(await api.signIn(), invitation)).status).toBe(404);
  });

  it('returns 404 to a removed admin for an invitation that they sent', async () => {
    const admin = await createAdmin(api);
    const removedAdmin = await createMember(api, admin, 'admin');
    const invitation = await createInvitation(api, removedAdmin);
    await admin.request('DELETE', `/organisation/members/${removedAdmin.id}`);
    expect((await acceptInvitation(removedAdmin, invitation)).status).toBe(404);
  });
});
