import { encodeUtf8 } from '@ebbkey/crypto';
import { MAX_CONTENT_BYTES } from '@ebbkey/shared';
import {
  clickAndDownload,
  decodeQrCode,
  generateTestBytes,
  readClipboard,
} from '../../support/page-output';
import { DEFAULT_CONTENT } from '../../support/secrets';
import { expect, test } from './fixtures';
import {
  CREDENTIALS,
  CREDENTIALS_CONTENT,
  denyClipboard,
  getButton,
  getValues,
  revealNewSecret,
} from './secret-page';

const MARKUP = '<img src=x onerror=alert(1)>';

test.describe('text', () => {
  for (const text of ['  a=b\n\tb=c \n', 'p🔑👩‍💻e\u0301', MARKUP]) {
    test(`${JSON.stringify(text)} is shown, copied and downloaded unchanged`, async ({
      page,
      owner,
    }) => {
      await revealNewSecret(page, owner, { content: { type: 'text', text } });

      await getButton(page, 'Copy').click();
      await expect(page.getByRole('status')).toHaveText('Copied');
      const download = await clickAndDownload(getButton(page, 'Download'));

      expect(await getValues(page).innerText()).toBe(text);
      expect(await readClipboard(page)).toBe(text);
      expect(download).toEqual({ fileName: 'secret.txt', bytes: Buffer.from(text) });
    });
  }

  test('256 KB without a space is shown in full', async ({ page, owner }) => {
    const text = 'x'.repeat(MAX_CONTENT_BYTES.text);

    await revealNewSecret(page, owner, { content: { type: 'text', text } });

    expect(await getValues(page).textContent()).toHaveLength(text.length);
    await expect(getButton(page, 'Copy')).toBeInViewport();
  });

  test('a refused clipboard write is reported, and the text stays selectable', async ({
    page,
    owner,
  }) => {
    await denyClipboard(page);
    await revealNewSecret(page, owner);

    await getButton(page, 'Copy').click();
    await expect(page.getByRole('status')).toContainText('blocked the clipboard');
    await getValues(page).click({ clickCount: 3 });

    expect(await page.evaluate(() => String(getSelection()))).toContain(DEFAULT_CONTENT.text);
  });
});

test.describe('credentials', () => {
  test('the password is absent from the document until it is shown', async ({ page, owner }) => {
    await revealNewSecret(page, owner, { content: CREDENTIALS_CONTENT });
    await expect(page.getByRole('term')).toHaveText(['Username', 'Password', 'URL', 'Note']);
    expect(await page.content()).not.toContain(CREDENTIALS.password);

    await getButton(page, 'Show Password').click();

    await expect(getValues(page)).toHaveText(Object.values(CREDENTIALS));
  });

  test('each field has its own Copy, which works while masked', async ({ page, owner }) => {
    await revealNewSecret(page, owner, { content: CREDENTIALS_CONTENT });

    for (const [name, expectedValue] of Object.entries(CREDENTIALS)) {
      await page.getByRole('button', { name: `Copy ${name}` }).click();
      await expect.poll(() => readClipboard(page)).toBe(expectedValue);
    }
  });

  test('an https URL is a link that opens a new tab without a referrer', async ({
    page,
    owner,
  }) => {
    await revealNewSecret(page, owner, { content: CREDENTIALS_CONTENT });

    await expect(page.getByRole('link')).toHaveAttribute('href', CREDENTIALS.url);
    await expect(page.getByRole('link')).toHaveAttribute('target', '_blank');
    await expect(page.getByRole('link')).toHaveAttribute('rel', 'noreferrer');
  });

  test('markup and a javascript: URL stay text', async ({ page, owner }) => {
    const credentials = {
      username: MARKUP,
      password: '',
      url: 'javascript:alert(1)',
      note: MARKUP,
    };
    await revealNewSecret(page, owner, { content: { type: 'credentials', credentials } });

    await expect(getValues(page)).toHaveText([MARKUP, credentials.url, MARKUP]);
    await expect(page.locator('a, img')).toHaveCount(0);
  });
});

test.describe('structured data', () => {
  const entries = [
    { key: 'db_Host', value: 'primary' },
    { key: MARKUP, value: '' },
    { key: 'db_Host', value: 'replica' },
  ];

  test.beforeEach(async ({ page, owner }) => {
    await revealNewSecret(page, owner, { content: { type: 'structured', entries } });
  });

  test('keys keep their order, case and duplicates', async ({ page }) => {
    await expect(getValues(page)).toHaveText(entries.map(({ value }) => value));
    expect(await page.getByRole('term').allInnerTexts()).toEqual(entries.map(({ key }) => key));
  });

  test('Copy takes the value of its own row', async ({ page }) => {
    await getButton(page, 'Copy db_Host').last().click();

    await expect.poll(() => readClipboard(page)).toBe('replica');
  });

  test('Download saves every entry as JSON', async ({ page }) => {
    const { bytes } = await clickAndDownload(getButton(page, 'Download'));

    expect(JSON.parse(bytes.toString())).toEqual(entries);
  });
});

test.describe('QR code', () => {
  const wifiText = 'WIFI:T:WPA;S:Café guest;P:t7#Lq0O;;';
  test.use({ viewport: { width: 390, height: 844 }, deviceScaleFactor: 3, colorScheme: 'dark' });

  for (const bytes of [encodeUtf8(wifiText), generateTestBytes(MAX_CONTENT_BYTES.qr)]) {
    test(`${bytes.length} bytes decode from a phone's screen and from the download`, async ({
      isolatedPage: page,
      owner,
    }) => {
      await revealNewSecret(page, owner, { content: { type: 'qr', bytes } });

      const screenshot = await page.getByRole('img', { name: 'QR code' }).screenshot();
      const download = await clickAndDownload(getButton(page, 'Download'));

      expect(decodeQrCode(screenshot)).toEqual(Buffer.from(bytes));
      expect(decodeQrCode(download.bytes)).toEqual(Buffer.from(bytes));
    });
  }

  test('a code that holds text can be copied', async ({ isolatedPage: page, owner }) => {
    await revealNewSecret(page, owner, { content: { type: 'qr', bytes: encodeUtf8(wifiText) } });

    await getButton(page, 'Copy Contents').click();

    await expect.poll(() => readClipboard(page)).toBe(wifiText);
  });
});
