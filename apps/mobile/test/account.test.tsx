// The account, security key and organisation screens against the real API.
import { createSoftwareAuthenticator } from '@ebbkey/api/test/software-authenticator';
import { createSecret, getBody, signInTestUser, type TestUser } from '@ebbkey/test/support/secrets';
import { screen, waitFor } from '@testing-library/react-native';
import { setUpApiContext } from './support/api-context';
import { enterText, findHeading, pressButton, pressRadio, renderSignedInApp } from './support/app';
import { openLink } from './support/open-link';

const context = setUpApiContext();

async function openSettings(rowName: RegExp) {
  await renderSignedInApp(context.device);
  await pressButton(/Settings/);
  await pressButton(rowName);
}

async function createOrganisation(admin: TestUser) {
  getBody(await admin.request('POST', '/organisation', { name: 'Example Ltd' }), 201);
}

async function readInvitationLink(email: string) {
  const message = (await context.api.getMail()).findLast(({ to }) => to === email);
  return /http\S+#[\w-]{43}/.exec(message?.text ?? '')?.[0] ?? '';
}

async function inviteUser(admin: TestUser, { email }: TestUser) {
  getBody(await admin.request('POST', '/organisation/invitations', { email }), 201);
  return readInvitationLink(email);
}

async function addMember(admin: TestUser, member: TestUser) {
  const [, invitationToken] = (await inviteUser(admin, member)).split('#');
  getBody(await member.request('POST', '/invitations/accept', { invitationToken }), 200);
}

async function fetchAccount(accountOwner: TestUser) {
  return getBody(await accountOwner.request('GET', '/account'), 200);
}

describe('the account', () => {
  beforeEach(() => openSettings(/^Account/));

  it('clears the session of the keyboard at sign-out', async () => {
    const clearSession = jest.mocked(context.device.services.keyboard.clearSession).mockClear();

    await pressButton('Sign out');

    await screen.findByText('Continue with Google');
    expect(clearSession).toHaveBeenCalled();
  });

  it('signs out other devices', async () => {
    await pressButton(/^Sign out other devices/);
    await pressButton('Sign them out');

    await screen.findByText('Signed out 1 other device');
    expect((await context.user.request('GET', '/account')).status).toBe(401);
  });

  it('returns to Sign-in when another device signs this one out', async () => {
    await context.user.request('DELETE', '/auth/other-sessions');

    expect(await screen.findByText('You were signed out. Sign in again.')).toBeOnTheScreen();
  });

  it('destroys its secrets when it is deleted', async () => {
    const { link } = await createSecret(context.user);

    await pressButton(/^Delete account/);
    await pressButton('Delete my account');

    await screen.findByText('Continue with Google');
    await expect(openLink(context.api, link)).rejects.toThrow('Expired or already opened');
  });
});

describe('security keys', () => {
  async function submitKeyForm(buttonName = 'Register key') {
    await openSettings(/^Security keys/);
    await pressButton('Add security key');
    await enterText('Name', 'Desk key');
    await pressButton(buttonName);
  }

  function connectAuthenticator() {
    const { createCredential } = createSoftwareAuthenticator(context.api.origin);
    context.device.services.securityKeys.createCredential = jest
      .fn()
      .mockImplementation(createCredential);
  }

  it('registers a key on the phone', async () => {
    connectAuthenticator();

    await submitKeyForm();

    expect(await screen.findByText('Desk key')).toBeOnTheScreen();
  });

  it('removes a key after confirmation', async () => {
    connectAuthenticator();
    await submitKeyForm();

    await pressButton('Remove Desk key');
    await pressButton('Remove key');

    expect(await findHeading('No security keys yet')).toBeOnTheScreen();
  });

  it('shows no error when the user cancels the system prompt', async () => {
    await submitKeyForm();

    await waitFor(() =>
      expect(context.device.services.securityKeys.createCredential).toHaveBeenCalled(),
    );
    await screen.findByRole('button', { name: 'Register key', disabled: false });
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('continues in the system browser on a company instance', async () => {
    jest.mocked(context.device.services.securityKeys.supportsInstance).mockReturnValue(false);

    await submitKeyForm('Continue in browser');

    await findHeading('Security keys');
    expect(context.device.services.system.openUrl).toHaveBeenCalledWith(
      expect.stringMatching(`^${context.api.origin}/app/register-key#[\\w-]{43}$`),
    );
  });
});

describe('a user without an organisation', () => {
  beforeEach(() => openSettings(/^Organisation/));

  async function pasteInvitation(invitationText: string) {
    await pressButton('Join with an invitation');
    await enterText('Invitation link', invitationText);
    await pressButton('Continue');
  }

  it('becomes the admin of the one that they create', async () => {
    await pressButton('Create an organisation');
    await enterText('Name', 'Example Ltd');
    await pressButton('Create');

    expect(await findHeading('Administration')).toBeOnTheScreen();
  });

  it('is told what to paste when the text is not an invitation', async () => {
    await pasteInvitation('hello');

    expect(await screen.findByText(/Paste the whole link/)).toBeOnTheScreen();
  });

  describe('with a pasted invitation', () => {
    beforeEach(async () => {
      const admin = await signInTestUser(context.api);
      await createOrganisation(admin);
      await pasteInvitation(` ${await inviteUser(admin, context.user)}\n`);
      await findHeading('Join Example Ltd?');
    });

    it('has not joined before accepting', async () => {
      expect((await fetchAccount(context.user)).organisation).toBeNull();
    });

    it('joins as a member, without the admin screens', async () => {
      await pressButton('Accept invitation');

      await screen.findByText('Member');
      expect(screen.queryByText('Administration')).not.toBeOnTheScreen();
    });

    it('can leave again', async () => {
      await pressButton('Accept invitation');

      await pressButton('Leave');
      await pressButton('Leave organisation');

      expect(await findHeading('No organisation')).toBeOnTheScreen();
    });
  });
});

describe('an admin', () => {
  let member: TestUser;

  beforeEach(async () => {
    member = await signInTestUser(context.api);
    await createOrganisation(context.user);
    await addMember(context.user, member);
    await openSettings(/^Organisation/);
  });

  async function openMember({ email }: TestUser) {
    await pressButton('Members');
    await pressButton(new RegExp(email));
  }

  async function sendInvitation(email: string) {
    await pressButton('Members');
    await pressButton('Invite');
    await enterText('Email address', email);
    await pressButton('Send invitation');
    await findHeading('Invited');
  }

  it('invites by email', async () => {
    await sendInvitation(' Invitee@Example.TEST ');

    expect(await readInvitationLink('invitee@example.test')).toContain('/app/invitation#');
  });

  it('revokes an invitation', async () => {
    await sendInvitation('revoked@example.test');

    await pressButton('Revoke the invitation to revoked@example.test');
    await pressButton('Revoke invitation');

    await waitFor(() => expect(screen.queryByText('revoked@example.test')).not.toBeOnTheScreen());
  });

  it('changes a role', async () => {
    await openMember(member);

    await pressRadio(/^Admin/);

    await waitFor(async () => expect((await fetchAccount(member)).user.role).toBe('admin'));
  });

  it('is told why the last admin cannot become a member', async () => {
    await openMember(context.user);

    await pressRadio(/^Member/);

    expect(await screen.findByRole('alert')).toHaveTextContent(/admin/);
  });

  it('removes a member', async () => {
    await openMember(member);

    await pressButton('Remove');
    await pressButton('Remove member');

    await findHeading('Members');
    expect(screen.queryByText(member.email)).not.toBeOnTheScreen();
  });

  it('saves the policy', async () => {
    await pressButton('Edit policy');
    await enterText('Maximum expiry in hours', '24');
    await enterText('Maximum opens', '3');
    await pressRadio('PIN');
    await pressButton('Save');

    await findHeading('Administration');
    expect((await fetchAccount(member)).organisation.policy).toEqual({
      maxExpiryHours: 24,
      maxOpens: 3,
      requiredProtection: 'pin',
    });
  });
});
