import { createSecret, getSecret, openSecret, setSecretState } from '../../support/secrets';
import { expect, test } from './fixtures';
import { abortSecretRequests, getButton, holdRequest, openRecentSecrets } from './steps';

test('shows Locked only after the server has confirmed', async ({ extension, owner }) => {
  const secret = await createSecret(owner, { title: 'Router' });
  const popup = await openRecentSecrets(extension);
  const route = await holdRequest(extension, 'PATCH', () =>
    getButton(popup, 'Lock Router').click(),
  );
  await expect(popup.getByRole('listitem')).toContainText('Active');
  await route.continue();

  await expect(popup.getByRole('listitem').getByRole('status')).toHaveText(
    /Locked.*Nobody has opened it/,
  );
  expect((await openSecret(secret)).status).toBe(403);
});

test('says that a locked secret was already opened', async ({ extension, owner }) => {
  await openSecret(await createSecret(owner, { title: 'Router', maxOpens: 3 }));
  const popup = await openRecentSecrets(extension);
  await getButton(popup, 'Lock Router').click();

  await expect(popup.getByRole('listitem')).toContainText('It was already opened on');
});

test('says that a lock came after the last open', async ({ extension, owner }) => {
  const secret = await createSecret(owner, { title: 'Router' });
  const popup = await openRecentSecrets(extension);
  const route = await holdRequest(extension, 'PATCH', () =>
    getButton(popup, 'Lock Router').click(),
  );
  await openSecret(secret);
  await route.continue();

  await expect(popup.getByRole('alert')).toContainText('Too late to lock. It was already opened');
});

test('warns that the link may still open when a lock fails', async ({ extension, owner }) => {
  await createSecret(owner, { title: 'Router' });
  await abortSecretRequests(extension, 'PATCH');
  const popup = await openRecentSecrets(extension);
  await getButton(popup, 'Lock Router').click();

  await expect(popup.getByRole('alert')).toContainText('Not locked. The link may still open.');
  await expect(popup.getByRole('listitem')).toContainText('Active');
});

test('unlocks a secret', async ({ extension, owner }) => {
  const secret = await createSecret(owner, { title: 'Router' });
  await setSecretState(secret, 'locked');
  const popup = await openRecentSecrets(extension);
  await getButton(popup, 'Unlock Router').click();

  await expect(popup.getByRole('listitem')).toContainText('Active');
  expect(await getSecret(secret)).toMatchObject({ state: 'active' });
});

test('shows an open without a reload', async ({ extension, owner }) => {
  const secret = await createSecret(owner);
  const popup = await openRecentSecrets(extension);
  await expect(popup.getByRole('listitem')).toContainText('0/1');
  await openSecret(secret);

  await expect(popup.getByRole('listitem')).toHaveText(/Exhausted.*1\/1/);
});

test('shows cached secrets with Lock disabled while offline', async ({ extension, owner }) => {
  await createSecret(owner, { title: 'Router' });
  const popup = await openRecentSecrets(extension);
  await popup.getByText('Router').waitFor();
  await extension.context.setOffline(true);
  await popup.reload();
  await getButton(popup, 'Recent').click();

  await expect(popup.getByRole('banner')).toContainText('Offline');
  await expect(getButton(popup, 'Lock Router')).toBeDisabled();
});
