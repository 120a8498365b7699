import { createSecret, DEFAULT_CONTENT, getSecret, openSecret } from '../../support/secrets';
import { expect, test } from './fixtures';
import {
  corruptCiphertext,
  createFileContent,
  expectHeading,
  getButton,
  getValues,
  revealLink,
  revealNewSecret,
} from './secret-page';

test('the first step summarises the secret', async ({ isolatedPage: page, owner }) => {
  const { link } = await createSecret(owner, {
    content: createFileContent(14_400),
    maxOpens: 3,
  });

  await page.goto(link);

  await expect(page.getByRole('definition')).toHaveText(['File · 14 KB', '3 times', /^In /]);
});

test('the time left follows the server’s clock, not the device’s', async ({ page, owner }) => {
  const { link, secret } = await createSecret(owner, { expiresInSeconds: 5 * 3_600 });
  await page.clock.setFixedTime('2020-01-01T00:00:00Z');
  // Other tests advance the API's injected clock, which its Date header does not follow.
  await page.route('**/check', async (route) => {
    const headers = { date: new Date(secret.createdAt).toUTCString() };
    await route.fulfill({ response: await route.fetch(), headers });
  });

  await page.goto(link);

  await expect(page.getByRole('definition').last()).toHaveText('In 5 hours');
});

test('Reveal works while check is unanswered', async ({ page, owner }) => {
  await page.route('**/check', () => undefined);

  await revealNewSecret(page, owner);

  await expect(getValues(page)).toHaveText(DEFAULT_CONTENT.text);
});

test('a double click on Reveal uses one open', async ({ page, owner }) => {
  const secret = await createSecret(owner, { maxOpens: 3 });
  await page.goto(secret.link);

  await getButton(page, 'Reveal secret').dblclick();

  await expectHeading(page, '2 opens left');
  expect(await getSecret(secret)).toMatchObject({ openCount: 1 });
});

test('the second click of a slow double click does not press Done', async ({ page, owner }) => {
  await revealNewSecret(page, owner, { maxOpens: 2 });

  await getButton(page, 'Done').hover();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });

  await expect(getValues(page)).toHaveText(DEFAULT_CONTENT.text);
});

test('a secret that someone else opened after the page loaded is gone', async ({ page, owner }) => {
  const secret = await createSecret(owner);
  await page.goto(secret.link);
  await expect(page.getByText('Once', { exact: true })).toBeVisible();

  await openSecret(secret);
  await getButton(page, 'Reveal secret').click();

  await expectHeading(page, 'Expired or already opened');
});

for (const status of [429, 503]) {
  test(`status ${status} shows the server's message and offers Retry`, async ({ page, owner }) => {
    const json = { code: 'temporary', message: 'Wait a moment.' };
    await page.route('**/open', (route) => route.fulfill({ status, json }), { times: 1 });
    await revealNewSecret(page, owner);
    await expect(page.getByText(json.message)).toBeVisible();

    await getButton(page, 'Retry').click();

    await expect(getValues(page)).toHaveText(DEFAULT_CONTENT.text);
  });
}

test('Retry after a failed check returns to Reveal without using an open', async ({
  page,
  owner,
}) => {
  const secret = await createSecret(owner);
  await page.route('**/check', (route) => route.abort(), { times: 1 });
  await page.goto(secret.link);

  await getButton(page, 'Retry').click();

  await expect(getButton(page, 'Reveal secret')).toBeVisible();
  expect(await getSecret(secret)).toMatchObject({ openCount: 0 });
});

test('a stalled request times out into Retry', async ({ isolatedPage: page, owner }) => {
  const { link } = await createSecret(owner);
  await page.clock.install();
  await page.route('**/open', () => undefined);
  await Promise.all([page.waitForRequest('**/open'), revealLink(page, link)]);

  await page.clock.fastForward(30_000);

  await expect(page.getByText('Can’t reach the server')).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeVisible();
});

test('ciphertext that was changed in transit shows no content', async ({ page, owner }) => {
  await corruptCiphertext(page);

  await revealNewSecret(page, owner);

  await expectHeading(page, 'This secret can’t be decrypted');
  await expect(getValues(page)).toHaveCount(0);
});
