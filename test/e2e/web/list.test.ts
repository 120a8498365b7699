import { createLabel } from '../../support/records';
import { createSecret, setSecretState } from '../../support/secrets';
import { expect, test } from './fixtures';
import { expectHeading, getButton, getLink, getRadio, getRows, openApp } from './web-app';

test('a secret created on another device appears without a reload', async ({ page, owner }) => {
  await openApp(page, owner);
  await expectHeading(page, 'No secrets yet');

  await createSecret(owner, { title: 'From the phone' });

  await expect(getRows(page)).toHaveText([/From the phone/]);
});

test('search finds a title in any letter case', async ({ page, owner }) => {
  await createSecret(owner, { title: 'Staging database' });
  await createSecret(owner, { title: 'Guest Wi-Fi' });
  await openApp(page, owner);

  await page.getByRole('searchbox').fill(' DATAB ');

  await expect(getRows(page)).toHaveText([/Staging database/]);
});

test('the state and label filters combine, and survive a reload', async ({ page, owner }) => {
  const labelIds = [(await createLabel(owner, { name: 'Work' })).id];
  await createSecret(owner, { title: 'Only labelled', labelIds });
  await setSecretState(await createSecret(owner, { title: 'Only locked' }), 'locked');
  await setSecretState(await createSecret(owner, { title: 'Both', labelIds }), 'locked');
  await openApp(page, owner);

  await getRadio(page, 'Locked').check();
  await page.getByLabel('Label').selectOption('Work');
  await expect(getRows(page)).toHaveText([/Both/]);
  await page.reload();

  await expect(getRows(page)).toHaveText([/Both/]);
});

test('Back, Forward and reload restore the selected secret', async ({ page, owner }) => {
  await createSecret(owner, { title: 'Older' });
  await createSecret(owner, { title: 'Newer' });
  await openApp(page, owner);
  await getRows(page).filter({ hasText: 'Older' }).click();
  await getRows(page).filter({ hasText: 'Newer' }).click();

  await page.goBack();
  await expectHeading(page, 'Older');
  await page.reload();
  await expectHeading(page, 'Older');
  await page.goForward();
  await expectHeading(page, 'Newer');
});

test('a long list loads as it scrolls, and renders only the rows in view', async ({
  page,
  owner,
}) => {
  await createSecret(owner, { title: 'Oldest' });
  await Promise.all(Array.from({ length: 80 }, () => createSecret(owner)));
  await openApp(page, owner);
  await getRows(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    expect(await getRows(page).last().innerText()).toContain('Oldest');
  }).toPass();

  expect(await getRows(page).count()).toBeLessThan(30);
});

test('a list that fails to load offers Retry', async ({ page, owner }) => {
  await createSecret(owner);
  await page.routeWebSocket('/notifications', () => undefined);
  await page.route('/secrets?*', (route) => route.fulfill({ status: 503 }));
  await openApp(page, owner);
  await expect(page.getByRole('alert')).toContainText('Couldn’t load');

  await page.unroute('/secrets?*');
  await getButton(page, 'Retry').click();

  await expect(getRows(page)).toHaveCount(1);
});

test('at phone width, the list and the detail show one at a time', async ({ page, owner }) => {
  await createSecret(owner, { title: 'Lease' });
  await page.setViewportSize({ width: 390, height: 844 });
  await openApp(page, owner);

  await getRows(page).click();
  await expect(page.getByRole('heading', { name: 'Lease' })).toBeFocused();
  await expect(getRows(page)).toBeHidden();

  await getLink(page, 'Back').click();
  await expect(getRows(page)).toBeVisible();
});
