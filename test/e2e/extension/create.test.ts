import { createTemplate, registerSecurityKey } from '@ebbkey/api/test/accounts';
import { readClipboard } from '../../support/page-output';
import { createOrganisation, listSecrets } from '../../support/records';
import { openPopup } from './extension-browser';
import { expect, test } from './fixtures';
import { decryptLink, getButton, holdRequest, readLink } from './steps';

test('copies a one-time, one-day link to the exact text', async ({ extension, owner }) => {
  const text = '  a=b\n\tp🔑👩‍💻e\u0301 \n';
  const popup = await openPopup(extension);
  await popup.getByLabel('Text or password').fill(text);
  await getButton(popup, 'Create link').click();
  await getButton(popup, 'Copy link').click();

  await expect(popup.getByText('One-time · 1 day')).toBeVisible();
  const link = await readLink(popup);
  await expect.poll(() => readClipboard(popup)).toBe(link);
  expect(await decryptLink(owner, link)).toBe(text);
});

test('asks for the PIN, email and security key of a template', async ({
  extension,
  owner,
  api,
}) => {
  const securityKey = await registerSecurityKey(api, owner, { name: 'Desk key' });
  await createTemplate(owner, {
    name: 'Strict',
    maxOpens: 3,
    protections: { pin: true, email: true, key: true },
  });
  const popup = await openPopup(extension);
  await popup.getByLabel('Text or password').fill('hunter2');
  await popup.getByLabel('Strict').check();
  await getButton(popup, 'Create link').click();
  await expect(popup.getByRole('alert')).toHaveCount(3);

  await popup.getByLabel('PIN').fill('0042');
  await popup.getByLabel('Recipient’s email').fill(' Ana@Example.TEST ');
  await popup.getByLabel('Desk key').check();
  await getButton(popup, 'Create link').click();

  await expect(getButton(popup, 'Copy PIN')).toBeVisible();
  expect(await listSecrets(owner)).toMatchObject([
    { maxOpens: 3, hasPin: true, emailCheck: 'ana@example.test', requireKeyIds: [securityKey.id] },
  ]);
});

test('follows a policy that is newer than the cached account', async ({ extension, owner }) => {
  const popup = await openPopup(extension);
  await popup.getByText('One-time · 1 day').waitFor();
  await createOrganisation(owner, { maxExpiryHours: 2, requiredProtection: 'pin' });
  await popup.reload();

  await expect(popup.getByText('One-time · 2 hours · PIN')).toBeVisible();
});

test('creates one secret when a lost response is retried', async ({ extension, owner }) => {
  const popup = await openPopup(extension);
  await popup.route('**/secrets', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await popup.getByLabel('Text or password').fill('hunter2');
  await getButton(popup, 'Create link').click();
  await expect(popup.getByRole('alert')).toContainText('Can’t reach the server');
  await getButton(popup, 'Create link').click();

  expect(await decryptLink(owner, await readLink(popup))).toBe('hunter2');
  expect(await listSecrets(owner)).toHaveLength(1);
});

test('disables the fields while the secret is being created', async ({ extension }) => {
  const popup = await openPopup(extension);
  await popup.getByLabel('Text or password').fill('hunter2');

  await holdRequest(extension, 'POST', () => getButton(popup, 'Create link').click());

  await expect(popup.getByLabel('Text or password')).toBeDisabled();
});
