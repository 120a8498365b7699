import { createSecret } from '../../support/secrets';
import { openPopup, readStorageText } from './extension-browser';
import { expect, test } from './fixtures';
import { enterInstanceAddress, getButton, openRecentSecrets, startSignIn } from './steps';

test('completes a sign-in after the popup has closed', async ({
  signedOutExtension: extension,
  api,
}) => {
  const firstPopup = await openPopup(extension);
  const signInWindow = await startSignIn(extension, firstPopup, ` ${api.origin}/app/ `);
  await firstPopup.close();
  await getButton(signInWindow, 'Sign in').click();

  const popup = await openPopup(extension);
  await getButton(popup, 'Settings').click();
  await expect(popup.getByText('dev@example.test')).toBeVisible();
});

test('shows a cancelled sign-in and its address in the next popup', async ({
  signedOutExtension: extension,
  api,
}) => {
  const firstPopup = await openPopup(extension);
  const signInWindow = await startSignIn(extension, firstPopup, api.origin);
  await firstPopup.close();
  await getButton(signInWindow, 'Cancel').click();
  await expect.poll(() => readStorageText(extension)).toContain('signInFailure');

  const popup = await openPopup(extension);
  await expect(popup.getByRole('alert')).toContainText('cancelled');
  await expect(popup.getByLabel('Instance address')).toHaveValue(api.origin);
});

test('explains an invalid instance address', async ({ signedOutExtension }) => {
  const popup = await openPopup(signedOutExtension);
  await enterInstanceAddress(popup, 'not an address');
  await getButton(popup, 'Continue').click();

  await expect(popup.getByRole('alert')).toHaveText('Enter an address such as secrets.example.com');
});

test('revokes the session and empties the storage at sign-out', async ({ extension, owner }) => {
  await createSecret(owner, { title: 'Router' });
  const popup = await openRecentSecrets(extension);
  await popup.getByText('Router').waitFor();
  await getButton(popup, 'Settings').click();
  await getButton(popup, 'Sign out').click();

  await expect.poll(async () => (await owner.request('GET', '/account')).status).toBe(401);
  await expect.poll(() => readStorageText(extension)).toBe('[{},{}]');
});

test('returns to Sign-in when the session was revoked', async ({ extension, owner }) => {
  await owner.request('DELETE', '/auth/session');
  const popup = await openPopup(extension);

  await expect(popup.getByText('You were signed out. Sign in again.')).toBeVisible();
});
