import { MAX_CONTENT_BYTES } from '@ebbkey/shared';
import { clickAndDownload, computeSha256 } from '../../support/page-output';
import { createSecret, getSecret, setSecretState, type TestSecret } from '../../support/secrets';
import { recordRequests } from '../../support/traffic';
import { expect, test } from './fixtures';
import {
  createFileContent,
  expectHeading,
  getButton,
  revealLink,
  revealNewSecret,
} from './secret-page';

test('a 21 MB file with a 255-character name is saved with an equal SHA-256', async ({
  page,
  owner,
}) => {
  const content = createFileContent(MAX_CONTENT_BYTES.file, `${'n'.repeat(251)}.pdf`);
  await revealNewSecret(page, owner, { content });

  const { bytes } = await clickAndDownload(getButton(page, 'Download'));

  expect(computeSha256(bytes)).toBe(computeSha256(content.bytes));
  await expect(page.getByText(content.fileName)).toBeVisible();
});

test('a zero-byte file is saved with its name', async ({ page, owner }) => {
  await revealNewSecret(page, owner, { content: createFileContent(0, 'empty.log') });

  const download = await clickAndDownload(getButton(page, 'Download'));

  expect(download).toEqual({ fileName: 'empty.log', bytes: Buffer.alloc(0) });
});

test('a file name loses its path and direction marks', async ({ page, owner }) => {
  await revealNewSecret(page, owner, { content: createFileContent(1, '../a\u202Efdp.exe') });

  const { fileName } = await clickAndDownload(getButton(page, 'Download'));

  expect(fileName).toBe('afdp.exe');
  await expect(page.getByText('afdp.exe', { exact: true })).toBeVisible();
});

test('an HTML file is named as text and saved as application/octet-stream', async ({
  page,
  owner,
}) => {
  const content = { ...createFileContent(1, '<b>résumé.html'), mimeType: 'text/html' };
  await revealNewSecret(page, owner, { content });
  const blobTypes = await page.evaluateHandle(() => {
    const types: string[] = [];
    const { createObjectURL } = URL;
    URL.createObjectURL = (blob) => {
      types.push((blob as Blob).type);
      return createObjectURL(blob);
    };
    return types;
  });

  await clickAndDownload(getButton(page, 'Download'));

  expect(await blobTypes.jsonValue()).toEqual(['application/octet-stream']);
  await expect(page.getByText('<b>résumé.html')).toBeVisible();
});

test.describe('a one-time file whose connection drops halfway', () => {
  const content = createFileContent(2_000_000);
  let secret: TestSecret;

  test.beforeEach(async ({ page, owner, stallingProxy }) => {
    secret = await createSecret(owner, { content });
    await revealLink(page, stallingProxy.rewriteLink(secret.link));
    await expect(page.getByRole('progressbar')).toBeVisible();
    stallingProxy.dropConnections();
    await expect(page.getByText('Can’t reach the server')).toBeVisible();
  });

  test('uses no open, and Retry resumes it from the last byte received', async ({ page }) => {
    expect(await getSecret(secret)).toMatchObject({ state: 'active', openCount: 0 });
    const receivedBytes = await page
      .getByRole('progressbar')
      .evaluate((bar: HTMLProgressElement) => bar.value);
    const requests = recordRequests(page.context());

    await getButton(page, 'Retry').click();
    const { bytes } = await clickAndDownload(getButton(page, 'Download'));

    expect(requests[0]?.headers.range).toBe(`bytes=${receivedBytes}-`);
    expect(computeSha256(bytes)).toBe(computeSha256(content.bytes));
    expect(await getSecret(secret)).toMatchObject({ state: 'exhausted', openCount: 1 });
  });

  test('starts again if Retry comes after the download token has expired', async ({
    page,
    api,
  }) => {
    await api.advanceClock(61 * 60_000);

    await getButton(page, 'Retry').click();
    const { bytes } = await clickAndDownload(getButton(page, 'Download'));

    expect(computeSha256(bytes)).toBe(computeSha256(content.bytes));
  });

  test('is denied if the owner locks it before Retry', async ({ page }) => {
    await setSecretState(secret, 'locked');

    await getButton(page, 'Retry').click();

    await expectHeading(page, 'Access denied');
    expect(await getSecret(secret)).toMatchObject({ openCount: 0 });
  });
});
