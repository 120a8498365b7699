import { createSecretOpener, type AccessTransport } from '@ebbkey/client/open';
import type { FileContent, SecretContent } from '@ebbkey/crypto';
import { MAX_CONTENT_BYTES } from '@ebbkey/shared';
import { computeSha256 } from '../../support/page-output';
import {
  approveEnvelope,
  createEnvelope,
  getBody,
  getEnvelope,
  submitResponse,
  webCrypto,
  type TestEnvelope,
} from '../../support/secrets';
import { recordRequests } from '../../support/traffic';
import { chooseFile, openNewEnvelope, submitForm } from './envelope-page';
import { expect, test } from './fixtures';
import {
  createFileContent,
  CREDENTIALS,
  CREDENTIALS_CONTENT,
  expectHeading,
  getButton,
} from './secret-page';

const PASSWORD = ' p🔑 t7#Lq0O\nsecond line ';

/** Approves the envelope and decrypts its response, as the owner's device does. */
async function decryptResponse(envelope: TestEnvelope): Promise<SecretContent> {
  const { request } = envelope.owner.api;
  const transport: AccessTransport = {
    postJson: async (path, body) => getBody(await request('POST', path, body), 200),
    download: async ({ path, downloadToken, onChunk }) => {
      const headers = { authorization: `Bearer ${downloadToken}` };
      onChunk((await request('GET', path, undefined, { headers })).bytes);
    },
  };
  const { id: secretId, linkKey } = await approveEnvelope(envelope);
  const result = await createSecretOpener({ transport, webCrypto, secretId, linkKey }).openSecret();
  if (result.status !== 'opened') throw new Error(`expected status opened, got ${result.status}`);
  return result.content;
}

test('a password reaches the owner unchanged', async ({ page, owner }) => {
  const envelope = await openNewEnvelope(page, owner, { requestKind: 'password' });

  await page.getByLabel('Password').fill(PASSWORD);
  await page.keyboard.press('Enter');

  await expectHeading(page, 'Sent securely');
  expect(await decryptResponse(envelope)).toEqual({ type: 'text', text: PASSWORD });
});

test('credentials reach the owner unchanged', async ({ page, owner }) => {
  const envelope = await openNewEnvelope(page, owner, { requestKind: 'credentials' });

  for (const [name, value] of Object.entries(CREDENTIALS)) await page.getByLabel(name).fill(value);
  await submitForm(page);

  await expectHeading(page, 'Sent securely');
  expect(await decryptResponse(envelope)).toEqual(CREDENTIALS_CONTENT);
});

test('a 21 MB file reaches the owner with an equal SHA-256', async ({ page, owner }) => {
  const envelope = await openNewEnvelope(page, owner, { requestKind: 'file' });
  const content = createFileContent(MAX_CONTENT_BYTES.file);

  await chooseFile(page, content);
  await submitForm(page);

  await expectHeading(page, 'Sent securely');
  const { fileName, bytes } = (await decryptResponse(envelope)) as FileContent;
  expect(fileName).toBe(content.fileName);
  expect(computeSha256(bytes)).toBe(computeSha256(content.bytes));
});

test('no request holds the password or the public key', async ({ page, owner }) => {
  const requests = recordRequests(page.context());
  const { link } = await openNewEnvelope(page, owner);
  await page.getByLabel('Password').fill(CREDENTIALS.password);
  await submitForm(page);
  await expectHeading(page, 'Sent securely');

  const requestText = JSON.stringify(requests);
  expect(requestText).toContain('sealedLinkKey');
  expect(requestText).not.toContain(CREDENTIALS.password);
  expect(requestText).not.toContain(new URL(link).hash.slice(1));
});

test('a file one byte over 21 MB is refused without an upload', async ({ page, owner }) => {
  await openNewEnvelope(page, owner, { requestKind: 'file' });
  const requests = recordRequests(page.context());

  await chooseFile(page, createFileContent(MAX_CONTENT_BYTES.file + 1));
  await expect(page.getByRole('alert')).toHaveText('Files up to 21 MB');
  await submitForm(page);

  await expect(page.getByRole('alert')).toHaveText('Files up to 21 MB');
  expect(requests).toEqual([]);
});

test('an empty form is not submitted', async ({ page, owner }) => {
  const envelope = await openNewEnvelope(page, owner, { requestKind: 'credentials' });

  await submitForm(page);

  await expect(page.getByRole('alert')).toHaveText('Fill in at least one field');
  expect(await getEnvelope(envelope)).toMatchObject({ state: 'open' });
});

test('Enter in a credentials field moves to the next one', async ({ page, owner }) => {
  await openNewEnvelope(page, owner, { requestKind: 'credentials' });

  await page.getByLabel('Username').fill('deploy');
  await page.keyboard.press('Enter');

  await expect(page.getByLabel('Password')).toBeFocused();
  await expect(page.getByLabel('Username')).toHaveValue('deploy');
});

test('no field has spell check, autocorrect, auto-capitalisation or autofill', async ({
  page,
  owner,
}) => {
  await openNewEnvelope(page, owner, { requestKind: 'credentials' });

  const selector = '[spellcheck=false][autocorrect=off][autocapitalize=off][autocomplete=off]';
  await expect(page.getByRole('textbox').and(page.locator(selector))).toHaveCount(4);
});

test('markup in the note stays text', async ({ page, owner }) => {
  const note = '<img src=x onerror=alert(1)>';

  await openNewEnvelope(page, owner, { note });

  await expect(page.getByText(note)).toBeVisible();
});

test('a network error keeps the input, which can be sent again', async ({
  isolatedPage: page,
  owner,
}) => {
  const envelope = await openNewEnvelope(page, owner);
  await page.getByLabel('Password').fill(PASSWORD);
  await page.context().setOffline(true);
  await submitForm(page);
  await expect(page.getByRole('alert')).toContainText('Can’t reach the server');

  await page.context().setOffline(false);
  await submitForm(page);

  await expectHeading(page, 'Sent securely');
  expect(await decryptResponse(envelope)).toEqual({ type: 'text', text: PASSWORD });
});

test('a retry after a lost response is confirmed', async ({ page, owner }) => {
  const { id } = await openNewEnvelope(page, owner);
  await page.route(`**/submissions/${id}`, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await page.getByLabel('Password').fill(PASSWORD);
  await submitForm(page);
  await expect(page.getByRole('alert')).toContainText('Can’t reach the server');

  await submitForm(page);

  await expectHeading(page, 'Sent securely');
});

test('a stalled upload times out and keeps the file', async ({ isolatedPage: page, owner }) => {
  await page.clock.install();
  const { id } = await openNewEnvelope(page, owner, { requestKind: 'file' });
  await chooseFile(page, createFileContent(1_000, 'lease.pdf'));
  await page.route(`**/submissions/${id}`, () => undefined);
  await Promise.all([page.waitForRequest(`**/submissions/${id}`), submitForm(page)]);

  await page.clock.fastForward(30_000);

  await expect(page.getByRole('alert')).toContainText('Can’t reach the server');
  await expect(page.getByText('lease.pdf')).toBeVisible();
});

test('the second of two submitters is told that nothing was sent', async ({ page, owner }) => {
  const envelope = await openNewEnvelope(page, owner);
  await page.getByLabel('Password').fill(PASSWORD);

  await submitResponse(envelope);
  await submitForm(page);

  await expect(page.getByRole('alert')).toContainText(
    'Your response wasn’t sent. This envelope was already submitted.',
  );
  await expect(page.getByLabel('Password')).toHaveValue(PASSWORD);
});

test('a submitted envelope says so on load', async ({ page, owner }) => {
  const envelope = await createEnvelope(owner);
  await submitResponse(envelope);

  await page.goto(envelope.link);

  await expectHeading(page, 'This envelope was already submitted');
});

test('an expired envelope is closed', async ({ page, api, owner }) => {
  const { link } = await createEnvelope(owner, { expiresInSeconds: 300 });
  await api.advanceClock(300_000);

  await page.goto(link);

  await expectHeading(page, 'This envelope is closed');
});

test('a failed load offers Retry', async ({ page, owner }) => {
  await page.route('**/check', (route) => route.abort(), { times: 1 });
  await page.goto((await createEnvelope(owner)).link);

  await getButton(page, 'Retry').click();

  await expectHeading(page, 'Send a password');
});
