import { encodeBase64Url } from '@ebbkey/crypto';
import { dumpDatabase } from '../../support/database';
import {
  createSecret,
  DEFAULT_CONTENT,
  getSecret,
  listResults,
  setSecretState,
} from '../../support/secrets';
import { recordRequests } from '../../support/traffic';
import { expect, test } from './fixtures';
import {
  reloadAndListDialogs,
  expectHeading,
  getButton,
  getValues,
  revealLink,
  revealNewSecret,
  submitDigits,
} from './secret-page';

test('acceptance check 2: a one-time link shows its text once', async ({ page, owner }) => {
  const secret = await revealNewSecret(page, owner, { maxOpens: 1 });
  await expect(getValues(page)).toHaveText(DEFAULT_CONTENT.text);
  await expectHeading(page, 'This secret is gone');

  await reloadAndListDialogs(page);

  await expectHeading(page, 'Expired or already opened');
  expect(await getSecret(secret)).toMatchObject({ state: 'exhausted', openCount: 1 });
});

test('acceptance check 4: five wrong PINs lock the secret', async ({ page, owner }) => {
  const secret = await revealNewSecret(page, owner, { pin: '4821' });

  for (let attemptCount = 1; attemptCount <= 5; attemptCount++) {
    if (attemptCount > 1) await getButton(page, 'Try again').click();
    await submitDigits(page, 'PIN', '0000');
    await expectHeading(page, 'Access denied');
  }

  expect(await getSecret(secret)).toMatchObject({ state: 'locked', lockReason: 'pin_attempts' });
  expect(await listResults(secret)).toEqual(Array(5).fill('denied_pin'));
});

test('acceptance check 5: a 5-minute secret is denied after 6 minutes', async ({
  page,
  api,
  owner,
}) => {
  const secret = await createSecret(owner, { expiresInSeconds: 5 * 60 });

  await api.advanceClock(6 * 60_000);
  await page.goto(secret.link);

  await expectHeading(page, 'Expired or already opened');
  expect(await getSecret(secret)).toMatchObject({ state: 'expired', openCount: 0 });
});

test('acceptance check 6: an address outside the allow list is denied', async ({ page, owner }) => {
  const secret = await createSecret(owner, { ipAllow: ['10.0.0.0/8'] });

  await page.goto(secret.link);

  await expectHeading(page, 'Access denied');
  expect(await listResults(secret)).toEqual(['denied_ip']);
});

test('acceptance check 7: a locked link opens only after it is unlocked', async ({
  page,
  owner,
}) => {
  const secret = await createSecret(owner);
  await setSecretState(secret, 'locked');
  await page.goto(secret.link);
  await expectHeading(page, 'Access denied');

  await setSecretState(secret, 'active');
  await getButton(page, 'Try again').click();
  await getButton(page, 'Reveal secret').click();

  await expect(getValues(page)).toHaveText(DEFAULT_CONTENT.text);
});

test('acceptance check 8: no record, request or log holds the key, the PIN or the text', async ({
  page,
  api,
  owner,
}) => {
  const pin = '482193067715';
  const secret = await createSecret(owner, { pin, maxOpens: 2 });
  const requests = recordRequests(page.context());
  await revealLink(page, secret.link);
  await submitDigits(page, 'PIN', pin);
  await expect(getValues(page)).toHaveText(DEFAULT_CONTENT.text);

  const databaseText = await dumpDatabase(api.databaseUrl);
  const requestText = JSON.stringify(requests);
  expect(databaseText.includes(secret.ciphertextBody.toString('hex'))).toBe(true);
  expect(requestText).toContain(secret.accessToken);
  await expect.poll(() => api.getLogText()).toContain('/access/:id/open');

  const serverText = databaseText + requestText + api.getLogText();
  const secretBytes = [secret.linkKey, Buffer.from(pin), Buffer.from(DEFAULT_CONTENT.text)];
  const forbiddenTexts = [
    pin,
    DEFAULT_CONTENT.text,
    ...secretBytes.map(encodeBase64Url),
    ...secretBytes.map((bytes) => Buffer.from(bytes).toString('hex')),
  ];
  expect(forbiddenTexts.filter((text) => serverText.includes(text))).toEqual([]);
});
