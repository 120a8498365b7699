import { sendUpload } from '@ebbkey/api/test/uploads';
import type { Page } from '@playwright/test';
import { listSecrets } from '../../support/records';
import { encryptSecret, listResults, type TestUser } from '../../support/secrets';
import { recordRequests } from '../../support/traffic';
import { submitForm } from '../recipient/envelope-page';
import { getValues, revealLink, submitDigits } from '../recipient/secret-page';
import { finishEnvelope, startEnvelope } from './envelope-actions';
import { expect, test } from './fixtures';
import { chooseLargeFile } from './test-files';
import {
  answerDialog,
  createLink,
  expandSection,
  expectHeading,
  getButton,
  getDetail,
  getField,
  getLink,
  getLogEntries,
  getRadio,
  getRows,
  getSection,
  openApp,
  setPin,
  signIn,
  startTextSecret,
} from './web-app';

/** Submits the form, and continues from the link to the new secret's page. */
async function createLinkAndContinue(page: Page) {
  const created = await createLink(page);
  await getButton(page, 'Show QR').click();
  await getLink(page, 'Done').click();
  return created;
}

async function receivePassword(page: Page, recipientPage: Page, owner: TestUser) {
  await startEnvelope(page, owner);
  const { id, link } = await finishEnvelope(page, owner);
  await getLink(page, 'Secrets').click();
  await recipientPage.goto(link);
  await recipientPage.getByLabel('Password', { exact: true }).fill('hunter2');
  await submitForm(recipientPage);
  return id;
}

test('acceptance check 1: a new account creates a link, listed as 0/1 active', async ({
  page,
  api,
  owner,
}) => {
  await page.goto('/');
  await signIn(page, owner);
  await getLink(page, 'Create your first secret').click();
  await getField(page, 'Text or password').fill('hunter2');

  const { link } = await createLinkAndContinue(page);

  expect(link).toMatch(new RegExp(`^${api.origin}/s/[\\w-]{22}#[\\w-]{43}$`));
  await expect(getRows(page)).toHaveText([/Active.*0\/1/]);
});

test('acceptance check 2: a link opens once, and the app shows it exhausted', async ({
  page,
  recipientPage,
  owner,
}) => {
  await startTextSecret(page, owner, 'hunter2');
  const { link } = await createLinkAndContinue(page);

  await revealLink(recipientPage, link);
  await expect(getValues(recipientPage)).toHaveText('hunter2');
  recipientPage.on('dialog', (dialog) => dialog.accept());
  await recipientPage.reload();

  await expectHeading(recipientPage, 'Expired or already opened');
  await expect(getRows(page)).toHaveText([/Exhausted.*1\/1/]);
  await expect(page.getByText('The content was destroyed on')).toBeVisible();
});

test('acceptance check 3: a 22 MB file is refused and nothing is uploaded', async ({
  page,
  context,
  owner,
}) => {
  const requests = recordRequests(context);
  await openApp(page, owner, '/secrets/new');
  await getRadio(page, 'File').check();

  await chooseLargeFile(page, 22 * 1024 * 1024);
  await expect(page.getByRole('alert')).toHaveText('Files up to 21 MB');
  await getButton(page, 'Create link').click();

  await expect(page.locator('input[type=file]')).toBeFocused();
  expect(requests.filter(({ method }) => method === 'POST')).toEqual([]);
});

test('acceptance check 4: five wrong PINs lock the secret and fill the log', async ({
  page,
  recipientPage,
  owner,
}) => {
  await startTextSecret(page, owner);
  await setPin(page, '4821');
  const { link, id } = await createLinkAndContinue(page);

  for (let attempt = 1; attempt <= 5; attempt++) {
    await recipientPage.goto('about:blank');
    await revealLink(recipientPage, link);
    await submitDigits(recipientPage, 'PIN', '0000');
    await expect(getLogEntries(page).filter({ hasText: 'Wrong PIN' })).toHaveCount(attempt);
  }

  await expect(page.getByText('Locked after 5 wrong PINs')).toBeVisible();
  expect(await listResults({ id, owner })).toEqual(Array(5).fill('denied_pin'));
});

test('acceptance check 5: a 5-minute secret is expired after 6 minutes', async ({
  page,
  recipientPage,
  api,
  owner,
}) => {
  await startTextSecret(page, owner);
  await getRadio(page, '5 min').check();
  const { link } = await createLinkAndContinue(page);

  await api.advanceClock(6 * 60_000);
  await recipientPage.goto(link);
  await page.reload();

  await expectHeading(recipientPage, 'Expired or already opened');
  await expect(getDetail(page, 'State')).toHaveText('Expired');
});

test('acceptance check 6: an address outside the allow list is denied and logged', async ({
  page,
  recipientPage,
  owner,
}) => {
  await startTextSecret(page, owner);
  await expandSection(page, 'Allowed IP addresses');
  await getField(page, 'Allowed IP addresses').fill('10.0.0.0/8');
  const { link, id } = await createLinkAndContinue(page);

  await recipientPage.goto(link);

  await expectHeading(recipientPage, 'Access denied');
  await expect(getLogEntries(page)).toHaveText([/Address not allowed/]);
  expect(await listResults({ id, owner })).toEqual(['denied_ip']);
});

test('acceptance check 7: a locked link is denied, and opens once unlocked', async ({
  page,
  recipientPage,
  owner,
}) => {
  await startTextSecret(page, owner, 'hunter2');
  const { link } = await createLinkAndContinue(page);

  await getButton(page, 'Lock').click();
  await expect(getDetail(page, 'State')).toHaveText('Locked');
  await recipientPage.goto(link);
  await expectHeading(recipientPage, 'Access denied');

  await getButton(page, 'Unlock').click();
  await expect(getDetail(page, 'State')).toHaveText('Active');
  await recipientPage.reload();
  await getButton(recipientPage, 'Reveal secret').click();
  await expect(getValues(recipientPage)).toHaveText('hunter2');
});

test('acceptance check 9: a response notifies the owner, and shows after approval', async ({
  page,
  recipientPage,
  owner,
}) => {
  // Playwright cannot observe a system notification, so this records the constructor's calls.
  const notifications: unknown[] = [];
  await page.exposeFunction('recordNotification', (call: unknown) => notifications.push(call));
  await page.addInitScript(`window.Notification = class extends EventTarget {
    static permission = 'granted';
    constructor(title, options) { super(); recordNotification({ title, ...options }); }
  }`);
  const id = await receivePassword(page, recipientPage, owner);

  await getLink(page, 'View').click();
  await getButton(page, 'Approve').click();

  await expect(getSection(page, 'Response').locator('code')).toHaveText('hunter2');
  expect(notifications).toEqual([{ title: 'An envelope has a new response', tag: id }]);
});

test('acceptance check 9: a rejected response is gone', async ({ page, recipientPage, owner }) => {
  const id = await receivePassword(page, recipientPage, owner);

  await getLink(page, 'View').click();
  await getButton(page, 'Reject').click();
  await answerDialog(page, 'Reject response');

  await expect(getDetail(page, 'State')).toHaveText('Rejected');
  await expect(getButton(page, 'Approve')).toBeHidden();
  expect((await owner.request('POST', `/envelopes/${id}/approve`)).status).toBe(409);
});

test('acceptance check 10: the form and the API refuse 7 days under a 24-hour policy', async ({
  page,
  owner,
}) => {
  const expectedMessage = 'Your organisation allows a maximum expiry of 24 hours';
  await openApp(page, owner, '/organisation');
  await getField(page, 'New organisation’s name').fill('Acme');
  await getButton(page, 'Create').click();
  await getField(page, 'Maximum expiry in hours').fill('24');
  await getButton(page, 'Save policy').click();
  await expect(page.getByText('Policy saved')).toBeVisible();

  await getLink(page, 'New secret').click();
  await getField(page, 'Text or password').fill('hunter2');
  await getRadio(page, '7 days').check();
  await getButton(page, 'Create link').click();
  const upload = await encryptSecret({ expiresInSeconds: 7 * 86_400 });
  const response = await sendUpload(owner, '/secrets', upload);

  await expect(page.getByRole('alert')).toHaveText(expectedMessage);
  expect(response).toMatchObject({ status: 422, body: { message: expectedMessage } });
  expect(await listSecrets(owner)).toEqual([]);
});
