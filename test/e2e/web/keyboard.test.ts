import type { Locator, Page } from '@playwright/test';
import { readClipboard } from '../../support/page-output';
import { createSecret } from '../../support/secrets';
import { expect, test } from './fixtures';
import { getButton, getField, getLink, getRadio, getRows, openApp, readLink } from './web-app';

const MAX_TAB_COUNT = 15;

async function pressTabUntilFocused(page: Page, target: Locator): Promise<void> {
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await target.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
}

test('a secret is created and copied with the keyboard alone', async ({ page, context, owner }) => {
  await context.grantPermissions(['clipboard-write']);
  await openApp(page, owner);
  await pressTabUntilFocused(page, getLink(page, 'Create your first secret'));
  await page.keyboard.press('Enter');

  await pressTabUntilFocused(page, getField(page, 'Text or password'));
  await page.keyboard.type('hunter2');
  await pressTabUntilFocused(page, getRadio(page, '1 day'));
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.press('Control+Enter');
  await pressTabUntilFocused(page, getButton(page, 'Copy link'));
  await page.keyboard.press('Enter');

  await expect(page.getByText('One-time · 1 hour')).toBeVisible();
  await expect.poll(() => readClipboard(page)).toBe((await readLink(page)).link);
});

test('the arrow keys move between rows, also after a row is locked', async ({ page, owner }) => {
  for (const title of ['Third', 'Second', 'First']) await createSecret(owner, { title });
  await openApp(page, owner);
  await pressTabUntilFocused(page, getRows(page).first());

  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(getRows(page)).toHaveText([/Active/, /Locked/, /Active/]);
  await page.keyboard.press('ArrowDown');

  await expect(getRows(page).last()).toBeFocused();
});

test('Escape closes a dialog and returns the focus to its button', async ({ page, owner }) => {
  await openApp(page, owner);
  await getButton(page, 'Lock all').press('Enter');
  await expect(getButton(page, 'Cancel')).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getButton(page, 'Lock all')).toBeFocused();
});
