import { decodeQrCode, readClipboard } from '../../support/page-output';
import { listSecrets } from '../../support/records';
import {
  denyClipboard,
  getValues,
  reloadAndListDialogs,
  revealLink,
} from '../recipient/secret-page';
import { expect, test } from './fixtures';
import {
  answerDialog,
  createLink,
  expectHeading,
  getButton,
  getField,
  getLink,
  readLink,
  setPin,
  startTextSecret,
} from './web-app';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });
test.beforeEach(({ page, owner }) => startTextSecret(page, owner, 'hunter2'));

test('Retry after a lost response gives a working link and no second secret', async ({
  page,
  recipientPage,
  owner,
}) => {
  await page.route(
    '/secrets',
    (route) => route.fetch().then(() => route.fulfill({ status: 504 })),
    { times: 1 },
  );
  await getButton(page, 'Create link').click();

  const { link } = await createLink(page, 'Retry');

  expect(await listSecrets(owner)).toHaveLength(1);
  await revealLink(recipientPage, link);
  await expect(getValues(recipientPage)).toHaveText('hunter2');
});

test('Cancel aborts the upload and keeps the form', async ({ page }) => {
  await page.route('/secrets', () => undefined);
  const upload = page.waitForRequest('/secrets');
  await getButton(page, 'Create link').click();
  const request = await upload;
  await expect(page.getByRole('progressbar')).toBeVisible();

  await getButton(page, 'Cancel').click();

  await expect.poll(() => request.failure()?.errorText).toBe('net::ERR_ABORTED');
  await expect(getField(page, 'Text or password')).toBeEditable();
  await expect(getField(page, 'Text or password')).toHaveValue('hunter2');
  await expect(page.getByRole('alert')).toBeHidden();
});

test('leaving a filled form asks first', async ({ page }) => {
  await getLink(page, 'Settings').click();

  await answerDialog(page, 'Keep editing');

  await expect(getField(page, 'Text or password')).toHaveValue('hunter2');
});

test('Copy link fills the clipboard, and Done then asks nothing', async ({ page }) => {
  const { link, id } = await createLink(page);

  await getButton(page, 'Copy link').click();
  await expect(getButton(page, 'Copied')).toBeVisible();
  await getLink(page, 'Done').click();

  await expect(page).toHaveURL(`/app/secrets/${id}`);
  expect(await readClipboard(page)).toBe(link);
});

test('Copy PIN copies the digits without their spaces', async ({ page }) => {
  await setPin(page, '004 213');
  await createLink(page);

  await getButton(page, 'Copy PIN').click();

  await expect.poll(() => readClipboard(page)).toBe('004213');
});

test('a refused clipboard write is reported, not confirmed', async ({ page, context }) => {
  await createLink(page);
  await context.clearPermissions();
  await denyClipboard(page);

  await getButton(page, 'Copy link').click();

  await expect(page.getByRole('alert')).toContainText('Not copied');
  await expect(getButton(page, 'Copied')).toBeHidden();
});

test('the QR code holds the link', async ({ page }) => {
  const { link } = await createLink(page);

  await getButton(page, 'Show QR').click();

  const png = await page.getByRole('img', { name: 'QR code of the link' }).screenshot();
  expect(decodeQrCode(png).toString()).toBe(link);
});

test('Done asks until the link has been copied', async ({ page }) => {
  const { link, id } = await createLink(page);

  await getLink(page, 'Done').click();
  await answerDialog(page, 'Stay');
  expect(await readLink(page)).toMatchObject({ link });

  await getLink(page, 'Done').click();
  await answerDialog(page, 'Leave anyway');
  await expect(page).toHaveURL(`/app/secrets/${id}`);
});

test('Back asks until the link has been copied', async ({ page }) => {
  await getLink(page, 'Settings').click();
  await answerDialog(page, 'Discard');
  await expectHeading(page, 'Settings');
  await getLink(page, 'New secret').click();
  await getField(page, 'Text or password').fill('hunter2');
  await createLink(page);

  await page.evaluate(() => history.back());

  await expect(page.getByRole('dialog')).toContainText('Leave without the link?');
});

test('a reload asks until the link has been copied', async ({ page }) => {
  await createLink(page);

  expect(await reloadAndListDialogs(page)).toEqual(['beforeunload']);
});
