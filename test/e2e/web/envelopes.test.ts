import { clickAndDownload } from '../../support/page-output';
import { createEnvelope, DEFAULT_CONTENT, submitResponse } from '../../support/secrets';
import { createFileContent, CREDENTIALS } from '../recipient/secret-page';
import { finishEnvelope, startEnvelope } from './envelope-actions';
import { expect, test } from './fixtures';
import {
  answerDialog,
  expectHeading,
  getButton,
  getDetail,
  getField,
  getLink,
  getSection,
  openApp,
  readBrowserState,
} from './web-app';

test('a requested file is saved under a sanitised name', async ({ page, owner }) => {
  const content = createFileContent(1_000, '../a\u202Efdp.exe');
  await startEnvelope(page, owner, 'File');
  await (await finishEnvelope(page, owner)).sendResponse(content);

  await getButton(page, 'Approve').click();

  const download = await clickAndDownload(getButton(page, 'Save'));
  expect(download).toEqual({ fileName: 'afdp.exe', bytes: Buffer.from(content.bytes) });
});

test('a javascript: URL in a response is not a link', async ({ page, owner }) => {
  const credentials = { ...CREDENTIALS, url: 'javascript:alert(1)' };
  await startEnvelope(page, owner, 'Credentials');
  await (await finishEnvelope(page, owner)).sendResponse({ type: 'credentials', credentials });

  await getButton(page, 'Approve').click();

  await expect(getSection(page, 'Response')).toContainText(credentials.url);
  await expect(getSection(page, 'Response').getByRole('link')).toHaveCount(0);
});

test('View again works after a reload, and the last open asks before leaving', async ({
  page,
  owner,
}) => {
  await startEnvelope(page, owner);
  await getField(page, 'Maximum opens').fill('2');
  await (await finishEnvelope(page, owner)).sendResponse();
  await getButton(page, 'Approve').click();
  await expect(getDetail(page, 'Response')).toHaveText('1 open left');
  await page.reload();

  await getButton(page, 'View again').click();
  await expect(getSection(page, 'Response')).toContainText(DEFAULT_CONTENT.text);
  await getLink(page, 'Settings').click();

  await expect(page.getByRole('dialog')).toContainText('Leave without the response?');
});

test('leaving while a response is being opened asks first', async ({ page, owner }) => {
  await startEnvelope(page, owner);
  await (await finishEnvelope(page, owner)).sendResponse();
  await page.route('/access/*/open', () => undefined);
  await getButton(page, 'Approve').click();

  await getLink(page, 'Settings').click();

  await expect(page.getByRole('dialog')).toContainText('Leave without the response?');
});

test('a browser without the private key names the device that has it', async ({ page, owner }) => {
  const envelope = await createEnvelope(owner, { deviceName: 'iPhone' });
  await submitResponse(envelope);

  await openApp(page, owner, `/envelopes/${envelope.id}`);

  await expect(page.getByText('created the envelope (iPhone)')).toBeVisible();
  await expect(getButton(page, 'Approve')).toBeDisabled();
});

test('the navigation counts pending responses that the filter hides', async ({ page, owner }) => {
  await submitResponse(await createEnvelope(owner));

  await openApp(page, owner, '/envelopes?state=open');

  await expectHeading(page, 'No matching envelopes');
  await expect(getLink(page, 'Envelopes 1 pending')).toBeVisible();
});

test('deleting an envelope removes its private key', async ({ page, owner }) => {
  await startEnvelope(page, owner);
  await finishEnvelope(page, owner);
  expect(await readBrowserState(page)).toContain('privateKey');

  await getButton(page, 'Delete').click();
  await answerDialog(page, 'Delete envelope');

  await expectHeading(page, 'No envelopes yet');
  await expect.poll(() => readBrowserState(page)).not.toContain('privateKey');
});

test('a note of 501 characters is refused', async ({ page, owner }) => {
  await startEnvelope(page, owner);

  await getField(page, 'Note').fill('a'.repeat(501));

  await expect(page.getByRole('alert')).toHaveText('The note can be up to 500 characters');
});
