import { createSecret } from '../../support/secrets';
import { expect, test } from './fixtures';
import { getButton, getRows, openApp } from './web-app';

test.beforeEach(async ({ page, owner }) => {
  const { id } = await createSecret(owner, { title: 'Lease', expiresInSeconds: 3_600 });
  await openApp(page, owner, `/secrets/${id}`);
  await expect(getRows(page)).toHaveCount(1);
});

test('create, lock and delete are disabled until the connection returns', async ({
  page,
  context,
}) => {
  await context.setOffline(true);

  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  for (const name of ['New secret', 'Lock', 'Lock all', 'Delete']) {
    await expect(getButton(page, name)).toBeDisabled();
  }

  await context.setOffline(false);
  await expect(getButton(page, 'Lock')).toBeEnabled();
});

test('a cached row past expiresAt shows as expired', async ({ page }) => {
  const isApiUrl = (url: URL) => !url.pathname.startsWith('/app');
  await page.route(isApiUrl, (route) => route.abort());
  await page.clock.setSystemTime(Date.now() + 30 * 86_400_000);

  await page.reload();

  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(getRows(page)).toHaveText([/Lease.*Expired/]);
});
