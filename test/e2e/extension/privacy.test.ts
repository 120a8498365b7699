import { createTemplate } from '@ebbkey/api/test/accounts';
import { recordRequests } from '../../support/traffic';
import { chooseMenuItem, EXTENSION_ORIGIN, openPopup, readStorageText } from './extension-browser';
import { expect, test } from './fixtures';
import { getButton, LINK_PATTERN, openWebPage, readLink } from './steps';

test('sends only to the instance, and neither sends nor stores a key, PIN or plaintext', async ({
  extension,
  owner,
  api,
}) => {
  const [selectedText, typedText, pin] = ['selected-plaintext', 'typed-plaintext', '482193750164'];
  await createTemplate(owner, {
    name: 'Guarded',
    protections: { pin: true, email: false, key: false },
  });
  const page = await openWebPage(extension, `<input value="${selectedText}">`);
  const requests = recordRequests(extension.context);

  const field = page.getByRole('textbox');
  await field.selectText();
  await chooseMenuItem(extension, page);
  await expect(field).toHaveValue(LINK_PATTERN);
  const popup = await openPopup(extension);
  await popup.getByLabel('Text or password').fill(typedText);
  await popup.getByLabel('Guarded').check();
  await popup.getByLabel('PIN').fill(pin);
  await getButton(popup, 'Create link').click();
  const links = [await field.inputValue(), await readLink(popup)];

  const networkRequests = requests.filter(({ url }) => !url.startsWith(EXTENSION_ORIGIN));
  expect(networkRequests.filter(({ body }) => body.includes('ciphertextBody'))).toHaveLength(2);
  expect(new Set(networkRequests.map(({ url }) => new URL(url).origin))).toEqual(
    new Set([api.origin]),
  );
  const recordedText = JSON.stringify(requests) + (await readStorageText(extension));
  const linkKeys = links.map((link) => new URL(link).hash.slice(1));
  for (const value of [selectedText, typedText, pin, ...linkKeys]) {
    expect(recordedText).not.toContain(value);
  }
});

test('holds five permissions and access to no host', async ({ extensionBrowser }) => {
  expect(await extensionBrowser.worker.evaluate('chrome.permissions.getAll()')).toEqual({
    origins: [],
    permissions: ['activeTab', 'contextMenus', 'identity', 'storage', 'scripting'],
  });
});
