import type { Route } from '@playwright/test';
import { createSecret, getSecret, openSecret } from '../../support/secrets';
import { recordRequests } from '../../support/traffic';
import { expect, test } from './fixtures';
import {
  answerDialog,
  getButton,
  getDetail,
  getLink,
  getLogEntries,
  getRows,
  openApp,
} from './web-app';

test('Locked shows only after the server has confirmed', async ({ page, owner }) => {
  const { id } = await createSecret(owner);
  await openApp(page, owner, `/secrets/${id}`);
  const lockRoute = new Promise<Route>((resolve) => {
    void page.route(`/secrets/${id}`, (route, request) =>
      request.method() === 'PATCH' ? resolve(route) : route.continue(),
    );
  });

  await getButton(page, 'Lock').click();
  await expect(getButton(page, 'Lock')).toBeDisabled();
  await expect(getDetail(page, 'State')).toHaveText('Active');

  await (await lockRoute).continue();
  await expect(getDetail(page, 'State')).toHaveText('Locked');
});

test('a failed lock shows an alert and leaves the secret active', async ({ page, owner }) => {
  const { id } = await createSecret(owner);
  await openApp(page, owner, `/secrets/${id}`);
  await page.route(`/secrets/${id}`, (route) => route.fulfill({ status: 503 }));

  await getButton(page, 'Lock').click();

  await expect(page.getByRole('alert')).toContainText('Not locked');
  await expect(getDetail(page, 'State')).toHaveText('Active');
});

test('the second click of a double click does not unlock', async ({ page, context, owner }) => {
  const requests = recordRequests(context);
  const { id } = await createSecret(owner);
  await openApp(page, owner, `/secrets/${id}`);
  await getButton(page, 'Lock').click();
  await expect(getButton(page, 'Unlock')).toBeEnabled();

  await getButton(page, 'Unlock').dispatchEvent('click', { detail: 2 });

  await expect(getButton(page, 'Unlock')).toBeEnabled();
  expect(requests.filter(({ method }) => method === 'PATCH')).toHaveLength(1);
});

test('locking from a row says that the secret had already been opened', async ({ page, owner }) => {
  const secret = await createSecret(owner, { title: 'Lease', maxOpens: 3 });
  await openSecret(secret);
  await openApp(page, owner);

  await getRows(page).hover();
  await getButton(page, 'Lock Lease').click();

  await expect(page.getByText('It was already opened on')).toBeVisible();
  expect(await getSecret(secret)).toMatchObject({ state: 'locked' });
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true, isMobile: true, viewport: { width: 390, height: 844 } });

  test('one tap locks a secret from its row', async ({ page, owner }) => {
    await createSecret(owner, { title: 'Lease' });
    await openApp(page, owner);

    await getButton(page, 'Lock Lease').tap();

    await expect(getRows(page)).toHaveText([/Locked/]);
  });
});

test('a lock that arrives after the last open says that it was too late', async ({
  page,
  owner,
}) => {
  const secret = await createSecret(owner);
  await openApp(page, owner, `/secrets/${secret.id}`);
  await page.route(`/secrets/${secret.id}`, async (route, request) => {
    if (request.method() === 'PATCH') await openSecret(secret);
    await route.continue();
  });

  await getButton(page, 'Lock').click();

  await expect(page.getByRole('alert')).toContainText('Too late to lock. It was already opened on');
});

test('Lock all locks every active secret after confirmation', async ({ page, owner }) => {
  await openSecret(await createSecret(owner));
  await createSecret(owner);
  await createSecret(owner);
  await openApp(page, owner);

  await getButton(page, 'Lock all').click();
  await answerDialog(page, 'Lock all');

  await expect(page.getByText('Locked 2 secrets')).toBeVisible();
  await expect(getRows(page)).toHaveText([/Locked/, /Locked/, /Exhausted/]);
});

test('a deleted secret’s log stays reachable', async ({ page, owner }) => {
  const secret = await createSecret(owner);
  await openSecret(secret);
  await openApp(page, owner, `/secrets/${secret.id}`);
  await getButton(page, 'Delete').click();
  await answerDialog(page, 'Delete secret');
  await expect(page).toHaveURL('/app/secrets');

  await getLink(page, 'Deleted secrets').click();
  await getRows(page, 'Deleted secrets').click();

  await expect(getLogEntries(page)).toHaveText([/Opened/]);
});
