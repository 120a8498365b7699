import { checkSecret, createSecret } from '../../support/secrets';
import { expect, test } from './fixtures';
import {
  answerDialog,
  expectHeading,
  getButton,
  getField,
  getLink,
  getRows,
  openApp,
  readBrowserState,
  signIn,
} from './web-app';

const BUTTON_NAMES = { apple: 'Continue with Apple', oidc: 'Continue with your work account' };

for (const [provider, buttonName] of Object.entries(BUTTON_NAMES)) {
  test(`sign-in with ${provider} returns to the requested page`, async ({ page, owner }) => {
    await page.goto('/app/envelopes?state=open');
    const startRequest = page.waitForRequest('/auth/start?*');

    await signIn(page, owner, buttonName);

    expect((await startRequest).url()).toContain(`provider=${provider}`);
    await expect(page).toHaveURL('/app/envelopes?state=open');
  });
}

test('a cancelled sign-in shows its reason on the sign-in page', async ({ page }) => {
  await page.goto('/app');
  await getButton(page, 'Continue with Google').click();

  await getButton(page, 'Cancel').click();

  await expect(page.getByText('Sign-in was cancelled or refused')).toBeVisible();
  await expect(getButton(page, 'Continue with Google')).toBeVisible();
});

test('an unreachable server shows an error and Retry', async ({ page }) => {
  await page.route('/auth/providers', (route) => route.abort(), { times: 1 });
  await page.goto('/app');
  await expect(page.getByRole('alert')).toContainText('Can’t reach the server');

  await getButton(page, 'Retry').click();

  await expect(getButton(page, 'Continue with Google')).toBeVisible();
});

test('an instance address is trimmed, gets https, and opens its own /app', async ({ page }) => {
  await page.route('https://secrets.example.test/**', (route) => route.fulfill({ body: '' }));
  await page.goto('/app');
  await getButton(page, 'Company instance').click();

  await getField(page, 'Instance address').fill(' Secrets.example.test/ ');
  await page.keyboard.press('Enter');

  await expect(page).toHaveURL('https://secrets.example.test/app/');
});

test('sign-out revokes the session and clears the cached list', async ({ page, owner }) => {
  await createSecret(owner, { title: 'Payroll' });
  await openApp(page, owner);
  await expect(getRows(page)).toHaveCount(1);
  await getLink(page, 'Settings').click();

  await getButton(page, 'Sign out').click();

  await expect.poll(async () => (await owner.request('GET', '/account')).status).toBe(401);
  await expect(getButton(page, 'Continue with Google')).toBeVisible();
  expect(await readBrowserState(page)).not.toContain('Payroll');
});

test('a sign-out reaches another tab without the network', async ({ page, context, owner }) => {
  await openApp(page, owner, '/settings');
  const otherTab = await context.newPage();
  await otherTab.goto('/app');
  await expectHeading(otherTab, 'No secrets yet');
  await context.setOffline(true);

  await getButton(page, 'Sign out').click();

  await expect(getButton(otherTab, 'Company instance')).toBeVisible();
});

test('Sign out other devices returns the other browser to sign-in', async ({
  page,
  recipientPage: otherDevice,
  owner,
}) => {
  await otherDevice.goto('/app');
  await signIn(otherDevice, owner);
  await openApp(page, owner, '/settings');

  await getButton(page, 'Sign out other devices').click();
  await answerDialog(page, 'Sign them out');

  await expect(page.getByText('Signed out 1 other device')).toBeVisible();
  await expect(otherDevice.getByText('You were signed out')).toBeVisible();
});

test('deleting the account destroys its secrets', async ({ page, owner }) => {
  const secret = await createSecret(owner);
  await openApp(page, owner, '/settings');

  await getButton(page, 'Delete account').click();
  await answerDialog(page, 'Delete my account');

  await expect(getButton(page, 'Continue with Google')).toBeVisible();
  expect((await checkSecret(secret)).status).toBe(410);
});
