import {
  createInvitationLink,
  createMember,
  createOrganisation,
  readInvitationLink,
} from '../../support/records';
import { createSecret, getSecret, signInTestUser } from '../../support/secrets';
import { expect, test } from './fixtures';
import {
  answerDialog,
  expectHeading,
  getButton,
  getCheckbox,
  getField,
  getSection,
  openApp,
  signIn,
} from './web-app';

test.beforeEach(({ owner }) => createOrganisation(owner));

test('an invitation survives sign-in, and joins only when accepted', async ({
  page,
  recipientPage,
  api,
  owner,
}) => {
  const invitee = await signInTestUser(api);
  await openApp(page, owner, '/organisation');
  await getField(page, 'Email address to invite').fill(` ${invitee.email.toUpperCase()} `);
  await getButton(page, 'Invite').click();
  await expect(getSection(page, 'Invitations').getByRole('listitem')).toContainText(invitee.email);

  await recipientPage.goto(await readInvitationLink(api, invitee.email));
  await signIn(recipientPage, invitee);
  await expectHeading(recipientPage, 'Join Acme?');
  expect((await invitee.request('GET', '/organisation')).status).toBe(404);

  await getButton(recipientPage, 'Accept invitation').click();
  await expect(recipientPage.getByText('Your role: Member')).toBeVisible();
});

test('an invitation link can be pasted', async ({ page, api, owner }) => {
  const invitee = await signInTestUser(api);
  const link = await createInvitationLink(api, owner, invitee.email);
  await openApp(page, invitee, '/organisation');

  await getField(page, 'Or join with an invitation').fill(` <${link}> `);
  await getButton(page, 'Continue').click();
  await getButton(page, 'Accept invitation').click();

  await expect(page.getByText('Your role: Member')).toBeVisible();
});

test('a revoked invitation no longer opens', async ({ page, api, owner }) => {
  const link = await createInvitationLink(api, owner, 'ana@example.test');
  await openApp(page, owner, '/organisation');
  await getButton(page, 'Revoke the invitation to ana@example.test').click();
  await answerDialog(page, 'Revoke invitation');
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.goto(link);

  await expectHeading(page, 'This invitation can’t be opened');
});

test('an admin promotes a member', async ({ page, api, owner }) => {
  const member = await createMember(api, owner);
  await openApp(page, owner, '/organisation');

  await page.getByLabel(`Role of ${member.email}`).selectOption('Admin');

  await expect(page.getByLabel(`Role of ${member.email}`)).toHaveValue('admin');
  expect((await member.request('GET', '/account')).body.user.role).toBe('admin');
});

test('the last admin cannot become a member', async ({ page, api, owner }) => {
  await createMember(api, owner);
  await openApp(page, owner, '/organisation');

  await page.getByLabel(`Role of ${owner.email}`).selectOption('Member');

  await expect(page.getByRole('alert')).toContainText('admin');
  await expect(page.getByLabel(`Role of ${owner.email}`)).toHaveValue('admin');
});

test('removing a member locks their secrets', async ({ page, api, owner }) => {
  const member = await createMember(api, owner);
  const secret = await createSecret(member);
  await openApp(page, owner, '/organisation');

  await getButton(page, `Remove ${member.email}`).click();
  await answerDialog(page, 'Remove member');

  await expect(getSection(page, 'Members').getByRole('listitem')).toHaveCount(1);
  expect(await getSecret(secret)).toMatchObject({ lockReason: 'member_removed' });
});

test('a member leaves after confirmation', async ({ page, api, owner }) => {
  await openApp(page, await createMember(api, owner), '/organisation');

  await getButton(page, 'Leave').click();
  await answerDialog(page, 'Leave organisation');

  await expect(getField(page, 'New organisation’s name')).toBeVisible();
});

test('a label that an admin shares is marked and read-only for a member', async ({
  page,
  api,
  owner,
}) => {
  await openApp(page, owner, '/settings/labels/new');
  await getField(page, 'Name').fill('Production');
  await getCheckbox(page, 'Share with the organisation').check();
  await getButton(page, 'Save label').click();
  await expect(getButton(page, 'Delete Production')).toBeVisible();

  await openApp(page, await createMember(api, owner), '/settings/labels');

  await expect(page.getByRole('listitem')).toHaveText('Production Shared');
  await expect(page.getByRole('listitem').locator('a, button')).toHaveCount(0);
});
