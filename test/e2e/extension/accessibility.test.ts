import { createTemplate, registerSecurityKey } from '@ebbkey/api/test/accounts';
import { expectNoAxeViolationsInBothSchemes } from '../../support/accessibility';
import { createSecret, openSecret } from '../../support/secrets';
import { chooseMenuItem, openPopup, readStorageText, waitForWindow } from './extension-browser';
import { expect, test } from './fixtures';
import { getButton, openRecentSecrets, openWebPage, readLink } from './steps';

test('Sign-in has no axe violation', async ({ signedOutExtension }) => {
  const popup = await openPopup(signedOutExtension);
  await popup.getByRole('heading', { name: 'Ebbkey' }).waitFor();

  await expectNoAxeViolationsInBothSchemes(popup);
});

test('the form with every field error has no axe violation', async ({ extension, owner, api }) => {
  await registerSecurityKey(api, owner);
  await createTemplate(owner, {
    name: 'Strict',
    protections: { pin: true, email: true, key: true },
  });
  const popup = await openPopup(extension);
  await popup.getByLabel('Strict').check();
  await getButton(popup, 'Create link').click();
  await expect(popup.getByRole('alert')).toHaveCount(4);

  await expectNoAxeViolationsInBothSchemes(popup);
});

test('the link with a warning has no axe violation', async ({ extension }) => {
  const page = await openWebPage(extension, '<input maxlength="10" value="hunter2">');
  await page.getByRole('textbox').selectText();
  const selectionWindow = await waitForWindow(extension, () => chooseMenuItem(extension, page));
  await readLink(selectionWindow);

  await expectNoAxeViolationsInBothSchemes(selectionWindow);
});

test('Recent secrets has no axe violation', async ({ extension, owner }) => {
  await openSecret(await createSecret(owner));
  await createSecret(owner);
  await createSecret(owner, { title: 'Router' });
  const popup = await openRecentSecrets(extension);
  await getButton(popup, 'Lock Router').click();
  await popup.getByText('Nobody has opened it').waitFor();

  await expectNoAxeViolationsInBothSchemes(popup);
});

test('Settings has no axe violation', async ({ extension }) => {
  const popup = await openPopup(extension);
  await getButton(popup, 'Settings').click();

  await expectNoAxeViolationsInBothSchemes(popup);
});

test('keeps the dark theme when the popup reopens', async ({ extension }) => {
  const popup = await openPopup(extension);
  await getButton(popup, 'Settings').click();
  await popup.getByLabel('Dark').check();
  await expect.poll(() => readStorageText(extension)).toContain('"dark"');
  await popup.reload();

  await expect(popup.locator('html')).toHaveCSS('color-scheme', 'dark');
});
