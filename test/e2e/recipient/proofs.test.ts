import { clickAndDownload, computeSha256 } from '../../support/page-output';
import { createSecret, DEFAULT_CONTENT, listResults } from '../../support/secrets';
import { expect, test } from './fixtures';
import {
  createFileContent,
  expectHeading,
  getButton,
  getValues,
  listEmailCodes,
  registerSecurityKey,
  revealLink,
  revealNewSecret,
  submitDigits,
  waitForEmailCode,
} from './secret-page';

test.describe('PIN', () => {
  test('the right PIN opens after a wrong one and a reload', async ({ page, owner }) => {
    const secret = await revealNewSecret(page, owner, { pin: '4821' });
    await submitDigits(page, 'PIN', '0000');
    await expectHeading(page, 'Access denied');

    await page.reload();
    await getButton(page, 'Reveal secret').click();
    await submitDigits(page, 'PIN', '4821');

    await expect(getValues(page)).toHaveText(DEFAULT_CONTENT.text);
    expect(await listResults(secret)).toEqual(['denied_pin', 'opened']);
  });

  test('leading zeros are kept and spaces are ignored', async ({ page, owner }) => {
    await revealNewSecret(page, owner, { pin: '0042' });

    await submitDigits(page, 'PIN', ' 00 42 ');

    await expect(getValues(page)).toHaveText(DEFAULT_CONTENT.text);
  });

  test('a malformed PIN is explained and uses no attempt', async ({ page, owner }) => {
    const secret = await revealNewSecret(page, owner, { pin: '4821' });

    await submitDigits(page, 'PIN', '48a');

    await expect(page.getByLabel('PIN')).toHaveAccessibleDescription('A PIN is 4 to 12 digits');
    expect(await listResults(secret)).toEqual([]);
  });

  test('the digits are masked until shown', async ({ page, owner }) => {
    await revealNewSecret(page, owner, { pin: '4821' });
    await expect(page.getByLabel('PIN')).toHaveCSS('-webkit-text-security', 'disc');

    await getButton(page, 'Show digits').click();

    await expect(page.getByLabel('PIN')).toHaveCSS('-webkit-text-security', 'none');
  });
});

test.describe('email code', () => {
  test('a code pasted with a space opens the secret', async ({ page, api, owner }) => {
    await revealNewSecret(page, owner, { emailCheck: owner.email });
    const emailCode = await waitForEmailCode(page, api, owner.email);

    await submitDigits(page, 'Email code', `${emailCode.slice(0, 3)} ${emailCode.slice(3)}`);

    await expect(getValues(page)).toHaveText(DEFAULT_CONTENT.text);
  });

  test('Try again after a wrong code keeps the accepted PIN', async ({ page, api, owner }) => {
    const secret = await revealNewSecret(page, owner, { pin: '4821', emailCheck: owner.email });
    await submitDigits(page, 'PIN', '4821');
    const emailCode = await waitForEmailCode(page, api, owner.email);
    await submitDigits(page, 'Email code', emailCode === '000000' ? '000001' : '000000');

    await getButton(page, 'Try again').click();
    await submitDigits(page, 'Email code', emailCode);

    await expect(getValues(page)).toHaveText(DEFAULT_CONTENT.text);
    expect(await listResults(secret)).toEqual(['denied_email', 'opened']);
  });

  test('Retry after the download token has expired asks for a new code', async ({
    page,
    api,
    owner,
    stallingProxy,
  }) => {
    const content = createFileContent(60_000);
    const secret = await createSecret(owner, { content, emailCheck: owner.email });
    await revealLink(page, stallingProxy.rewriteLink(secret.link));
    await submitDigits(page, 'Email code', await waitForEmailCode(page, api, owner.email));
    await expect(page.getByRole('progressbar')).toBeVisible();
    stallingProxy.dropConnections();
    await api.advanceClock(61 * 60_000);

    await getButton(page, 'Retry').click();
    await submitDigits(page, 'Email code', await waitForEmailCode(page, api, owner.email));

    await expect(getButton(page, 'Download')).toBeVisible();
    expect(await listResults(secret)).toEqual(['opened']);
  });

  test('Resend sends a new code after 30 seconds', async ({ isolatedPage: page, api, owner }) => {
    await page.clock.setFixedTime(0);
    await revealNewSecret(page, owner, { emailCheck: owner.email });
    await expect(getButton(page, 'Resend code in 30 s')).toBeDisabled();

    await api.advanceClock(30_000);
    await page.clock.setFixedTime(30_000);
    await getButton(page, 'Resend code').click();

    await expect(page.getByRole('status')).toContainText('We sent a new code');
    await expect(getButton(page, 'Resend code in 30 s')).toBeDisabled();
    expect(await listEmailCodes(api, owner.email)).toHaveLength(2);
  });
});

test.describe('security key', () => {
  test('Try again after an invalid signature gets a new challenge', async ({ page, owner }) => {
    const { keyId, authenticator } = await registerSecurityKey(page, owner);
    const secret = await revealNewSecret(page, owner, { requireKeyIds: [keyId] });
    await authenticator.setSignatureValid(false);
    await getButton(page, 'Use security key').click();
    await expectHeading(page, 'Access denied');

    await authenticator.setSignatureValid(true);
    await getButton(page, 'Try again').click();
    await getButton(page, 'Use security key').click();

    await expect(getValues(page)).toHaveText(DEFAULT_CONTENT.text);
    expect(await listResults(secret)).toEqual(['denied_key', 'opened']);
  });

  test('an unregistered key is explained and uses no attempt', async ({ page, owner }) => {
    const { keyId, authenticator } = await registerSecurityKey(page, owner);
    await authenticator.clearCredentials();
    const secret = await revealNewSecret(page, owner, { requireKeyIds: [keyId] });

    await getButton(page, 'Use security key').click();

    await expect(page.getByRole('alert')).toContainText('No matching security key');
    await expect(getButton(page, 'Use security key')).toBeEnabled();
    expect(await listResults(secret)).toEqual([]);
  });
});

test('a file with every protection opens after all three proofs', async ({ page, api, owner }) => {
  const { keyId } = await registerSecurityKey(page, owner);
  const content = createFileContent(300_000);
  const secret = await revealNewSecret(page, owner, {
    content,
    ipAllow: ['127.0.0.0/8', '::1/128'],
    pin: '4821',
    emailCheck: owner.email,
    requireKeyIds: [keyId],
  });

  await submitDigits(page, 'PIN', '4821');
  await submitDigits(page, 'Email code', await waitForEmailCode(page, api, owner.email));
  await getButton(page, 'Use security key').click();
  const { bytes } = await clickAndDownload(getButton(page, 'Download'));

  expect(computeSha256(bytes)).toBe(computeSha256(content.bytes));
  expect(await listResults(secret)).toEqual(['opened']);
});
