import { MAX_CONTENT_BYTES } from '@ebbkey/shared';
import { clickAndDownload, decodeQrCode } from '../../support/page-output';
import { CREDENTIALS, getValues, revealLink } from '../recipient/secret-page';
import { expect, test } from './fixtures';
import { chooseLargeFile, createBlankPng, createQrPng, transferFiles } from './test-files';
import { chooseFile, createLink, getButton, getField, getRadio, openApp } from './web-app';

test.beforeEach(async ({ page, owner }) => {
  await openApp(page, owner, '/secrets/new');
  await getButton(page, 'Create link').waitFor();
});

test('text arrives with identical code points', async ({ page, recipientPage }) => {
  const text = '  a=b\n\tp🔑👩‍💻e\u0301 \n';
  await getField(page, 'Text or password').fill(text);

  await revealLink(recipientPage, (await createLink(page)).link);

  expect(await getValues(recipientPage).textContent()).toBe(text);
});

test('credentials arrive with each field', async ({ page, recipientPage }) => {
  await getRadio(page, 'Credentials').check();
  await getField(page, 'Username').fill(CREDENTIALS.username);
  await getField(page, 'Password').fill(CREDENTIALS.password);
  await getField(page, 'URL').fill(CREDENTIALS.url);
  await getField(page, 'Note').fill(CREDENTIALS.note);

  await revealLink(recipientPage, (await createLink(page)).link);
  await getButton(recipientPage, 'Show Password').click();

  await expect(getValues(recipientPage)).toHaveText(Object.values(CREDENTIALS));
});

test('a password keeps pasted line breaks, and Enter adds none', async ({ page }) => {
  const privateKey = 'first line\nsecond line';
  await getRadio(page, 'Credentials').check();

  await getField(page, 'Password').fill(privateKey);
  await page.keyboard.press('Enter');

  await expect(getField(page, 'Password')).toHaveValue(privateKey);
});

test('key–value rows keep their order and duplicate keys, without a removed row', async ({
  page,
  recipientPage,
}) => {
  await getRadio(page, 'Key–value data').check();
  for (const [index, value] of ['first', 'removed', 'last'].entries()) {
    await getField(page, `Key ${index + 1}`).fill('HOST');
    await getField(page, `Value ${index + 1}`).fill(value);
    await getButton(page, 'Add row').click();
  }
  await getButton(page, 'Remove row 2').click();

  await revealLink(recipientPage, (await createLink(page)).link);

  await expect(getValues(recipientPage)).toHaveText(['first', 'last']);
});

test('a file of exactly 21 MB arrives whole', async ({ page, recipientPage }) => {
  await getRadio(page, 'File').check();
  await chooseLargeFile(page, MAX_CONTENT_BYTES.file);

  await revealLink(recipientPage, (await createLink(page)).link);

  const { bytes } = await clickAndDownload(getButton(recipientPage, 'Download'));
  expect(bytes.equals(Buffer.alloc(MAX_CONTENT_BYTES.file))).toBe(true);
});

test('a file dropped on the text form becomes the secret', async ({ page, recipientPage }) => {
  const bytes = Buffer.from([0, 255, 13, 10]);
  await transferFiles(page, 'drop', { 'data.bin': bytes });

  await revealLink(recipientPage, (await createLink(page)).link);

  const download = await clickAndDownload(getButton(recipientPage, 'Download'));
  expect(download).toEqual({ fileName: 'data.bin', bytes });
});

test('dropping several files takes none of them, and says why', async ({ page }) => {
  await transferFiles(page, 'drop', { 'a.txt': Buffer.from('a'), 'b.txt': Buffer.from('b') });

  await expect(page.getByText('One file at a time')).toBeVisible();
  await expect(getRadio(page, 'Text')).toBeChecked();
});

test('a pasted QR image arrives as the same code', async ({ page, recipientPage }) => {
  const text = 'WIFI:S:Café;P:hunter2;;';
  await getRadio(page, 'QR code').check();
  await transferFiles(page, 'paste', { 'image.png': createQrPng(text) });
  await expect(page.getByText('QR code found')).toBeVisible();

  await revealLink(recipientPage, (await createLink(page)).link);

  const { bytes } = await clickAndDownload(getButton(recipientPage, 'Download'));
  expect(decodeQrCode(bytes).toString()).toBe(text);
});

test('an image without a QR code is refused', async ({ page }) => {
  await getRadio(page, 'QR code').check();

  await chooseFile(page, 'blank.png', createBlankPng());

  await expect(page.getByRole('alert')).toHaveText('No QR code was found in that image');
});

test('Generate password replaces only its own earlier password', async ({ page }) => {
  const field = getField(page, 'Text or password');
  await field.fill('Router');
  await getButton(page, 'Generate password').click();
  const firstValue = await field.inputValue();

  await getButton(page, 'Generate password').click();

  await expect(field).not.toHaveValue(firstValue);
  await expect(field).toHaveValue(/^Router\n\S{20}$/);
});

test('no content field allows spell check, autocorrect or autofill', async ({ page }) => {
  const protectedFields = page.locator(
    '[spellcheck=false][autocorrect=off][autocapitalize=off][autocomplete=off]:visible',
  );
  const fieldCounts = { Text: 1, Credentials: 4, 'Key–value data': 2 };

  for (const [typeName, fieldCount] of Object.entries(fieldCounts)) {
    await getRadio(page, typeName).check();
    await expect(page.getByRole('textbox')).toHaveCount(fieldCount);
    await expect(protectedFields).toHaveCount(fieldCount);
  }
});
