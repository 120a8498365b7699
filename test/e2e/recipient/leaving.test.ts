import { clickAndDownload } from '../../support/page-output';
import { DEFAULT_CONTENT } from '../../support/secrets';
import { expect, test } from './fixtures';
import {
  reloadAndListDialogs,
  expectHeading,
  getButton,
  getValues,
  revealNewSecret,
  submitDigits,
} from './secret-page';

test.describe('a reload', () => {
  test('asks first after the last open', async ({ page, owner }) => {
    await revealNewSecret(page, owner);
    await expectHeading(page, 'This secret is gone');

    expect(await reloadAndListDialogs(page)).toEqual(['beforeunload']);
  });

  test('does not ask after a copy', async ({ page, owner }) => {
    await revealNewSecret(page, owner);
    await getButton(page, 'Copy').click();
    await expect(page.getByText('Copied')).toBeVisible();

    expect(await reloadAndListDialogs(page)).toEqual([]);
  });

  test('does not ask after a download', async ({ page, owner }) => {
    await revealNewSecret(page, owner);
    await clickAndDownload(getButton(page, 'Download'));

    expect(await reloadAndListDialogs(page)).toEqual([]);
  });

  test('does not ask while opens remain', async ({ page, owner }) => {
    await revealNewSecret(page, owner, { maxOpens: 2 });
    await expectHeading(page, '1 open left');

    expect(await reloadAndListDialogs(page)).toEqual([]);
  });
});

test.describe('Done, before anything was saved,', () => {
  test.beforeEach(async ({ page, owner }) => {
    await revealNewSecret(page, owner);
    await getButton(page, 'Done').click();
  });

  test('keeps the content if the dialog is dismissed', async ({ page }) => {
    await getButton(page, 'Keep it open').click();

    await expect(getButton(page, 'Done')).toBeFocused();
    await expect(getValues(page)).toHaveText(DEFAULT_CONTENT.text);
  });

  test('clears the content once confirmed', async ({ page }) => {
    await getButton(page, 'Close anyway').click();

    await expect(page.getByRole('heading', { level: 1 })).toHaveText('This secret is gone');
    expect(await page.content()).not.toContain(DEFAULT_CONTENT.text);
  });
});

test('Back restores neither the plaintext nor the PIN', async ({ page, owner }) => {
  const pin = '48219306';
  await revealNewSecret(page, owner, { pin, maxOpens: 2 });
  await submitDigits(page, 'PIN', pin);
  await expect(getValues(page)).toHaveText(DEFAULT_CONTENT.text);

  await page.goto('/health');
  await page.goBack();
  await getButton(page, 'Reveal secret').click();

  await expect(page.getByLabel('PIN')).toHaveValue('');
  expect(await page.content()).not.toMatch(new RegExp(`${pin}|${DEFAULT_CONTENT.text}`));
});

// Playwright turns the back/forward cache off, so the event that precedes caching is dispatched.
test('pagehide removes the plaintext from the document', async ({ page, owner }) => {
  await revealNewSecret(page, owner);
  await expect(getValues(page)).toHaveText(DEFAULT_CONTENT.text);

  const bodyText = await page.evaluate(() => {
    dispatchEvent(new PageTransitionEvent('pagehide', { persisted: true }));
    return document.body.textContent;
  });

  expect(bodyText).not.toContain(DEFAULT_CONTENT.text);
});
