import { createOrganisation, listSecrets } from '../../support/records';
import { chooseMenuItem, waitForWindow } from './extension-browser';
import { expect, test } from './fixtures';
import {
  abortSecretRequests,
  decryptLink,
  getButton,
  holdRequest,
  LINK_PATTERN,
  openWebPage,
  readLink,
  startSignIn,
} from './steps';

const TEXTAREA_HTML = '<textarea>hunter2</textarea>';

test('replaces only the selected part of a textarea, exactly', async ({ extension, owner }) => {
  const text = '  a=b\n\tp🔑👩‍💻e\u0301 \n';
  const page = await openWebPage(extension, `<textarea>[${text}]</textarea>`);
  const field = page.getByRole('textbox');
  await field.focus();
  await field.evaluate((textarea: HTMLTextAreaElement) =>
    textarea.setSelectionRange(1, textarea.value.length - 1),
  );
  await chooseMenuItem(extension, page);

  await expect(field).toHaveValue(new RegExp(`^\\[${LINK_PATTERN.source}\\]$`));
  expect(await decryptLink(owner, await field.inputValue())).toBe(text);
});

test('fires a trusted input event', async ({ extension }) => {
  const page = await openWebPage(
    extension,
    '<input value="hunter2" oninput="document.title = event.isTrusted">',
  );
  await page.getByRole('textbox').selectText();
  await chooseMenuItem(extension, page);

  await expect(page).toHaveTitle('true');
});

test('restores the text on undo', async ({ extension }) => {
  const page = await openWebPage(extension, TEXTAREA_HTML);
  const field = page.getByRole('textbox');
  await field.selectText();
  await chooseMenuItem(extension, page);
  await expect(field).toHaveValue(LINK_PATTERN);
  await field.press('ControlOrMeta+z');

  await expect(field).toHaveValue('hunter2');
});

const EDITORS = {
  'line breaks': '<div contenteditable>a=<b>b</b><div><br></div><div>&nbsp; c=d</div></div>',
  paragraphs:
    '<div contenteditable style="white-space: pre-wrap"><p>a=b</p><p><br></p><p>  c=d</p></div>',
  'a shadow root':
    '<div><template shadowrootmode="open"><pre contenteditable>a=b\n\n  c=d</pre></template></div>',
};

for (const [description, html] of Object.entries(EDITORS)) {
  test(`keeps the lines of a rich text editor with ${description}`, async ({
    extension,
    owner,
  }) => {
    const page = await openWebPage(extension, html);
    const editor = page.locator('[contenteditable]');
    await editor.press('ControlOrMeta+a');
    await chooseMenuItem(extension, page);

    await expect(editor).toHaveText(new RegExp(`^${LINK_PATTERN.source}$`));
    expect(await decryptLink(owner, await editor.innerText())).toBe('a=b\n\n  c=d');
  });
}

test('keeps the next line separate after a triple click', async ({ extension }) => {
  const page = await openWebPage(extension, '<div contenteditable><p>hunter2</p><p>Bye</p></div>');
  await page.getByText('hunter2').click({ clickCount: 3 });
  await chooseMenuItem(extension, page);

  await expect(page.locator('p')).toHaveText([new RegExp(`^${LINK_PATTERN.source}$`), 'Bye']);
});

test('offers Copy for text that is not editable, whatever its style', async ({
  extension,
  owner,
}) => {
  const page = await openWebPage(
    extension,
    '<pre style="text-transform: uppercase">  a=b\n\tb=c \n</pre>',
  );
  await page.locator('pre').selectText();
  const selectionWindow = await waitForWindow(extension, () => chooseMenuItem(extension, page));

  await expect(getButton(selectionWindow, 'Copy link')).toBeVisible();
  expect(await decryptLink(owner, await readLink(selectionWindow))).toBe('  a=b\n\tb=c \n');
});

for (const attribute of ['maxlength="40"', 'type="password"', 'readonly']) {
  test(`leaves an input with ${attribute} unchanged and offers Copy`, async ({
    extension,
    owner,
  }) => {
    const page = await openWebPage(extension, `<input ${attribute} value="hunter2">`);
    await page.locator('input').selectText();
    const selectionWindow = await waitForWindow(extension, () => chooseMenuItem(extension, page));

    expect(await decryptLink(owner, await readLink(selectionWindow))).toBe('hunter2');
    await expect(page.locator('input')).toHaveValue('hunter2');
  });
}

test('asks the user to check text from a frame that it cannot read', async ({
  extension,
  owner,
}) => {
  const page = await openWebPage(extension, '');
  const selectionWindow = await waitForWindow(extension, () =>
    chooseMenuItem(extension, page, { frameId: 999_999, selectionText: 'a=b c=d' }),
  );

  await expect(selectionWindow.getByText('Check the text first')).toBeVisible();
  await expect(selectionWindow.getByLabel('Text or password')).toHaveValue('a=b c=d');
  expect(await listSecrets(owner)).toEqual([]);
});

test('leaves the selection and reports the error when creation fails', async ({ extension }) => {
  await abortSecretRequests(extension, 'POST');
  const page = await openWebPage(extension, TEXTAREA_HTML);
  await page.getByRole('textbox').selectText();
  const selectionWindow = await waitForWindow(extension, () => chooseMenuItem(extension, page));

  await expect(selectionWindow.getByRole('alert')).toHaveText(
    /Your text is unchanged.*Can’t reach the server/,
  );
  await expect(page.getByRole('textbox')).toHaveValue('hunter2');
  expect(await page.evaluate(() => String(getSelection()))).toBe('hunter2');
});

test('leaves text that was typed during creation, and offers Copy', async ({
  extension,
  owner,
}) => {
  const page = await openWebPage(extension, TEXTAREA_HTML);
  const field = page.getByRole('textbox');
  await field.selectText();
  const route = await holdRequest(extension, 'POST', () => chooseMenuItem(extension, page));
  await field.fill('goodbye');
  await field.selectText();
  const selectionWindow = await waitForWindow(extension, () => route.continue());

  await expect(selectionWindow.getByText('The selection changed')).toBeVisible();
  await expect(field).toHaveValue('goodbye');
  expect(await decryptLink(owner, await readLink(selectionWindow))).toBe('hunter2');
});

test('asks for the PIN that the policy requires, then inserts', async ({ extension, owner }) => {
  await createOrganisation(owner, { requiredProtection: 'pin' });
  const page = await openWebPage(extension, TEXTAREA_HTML);
  const field = page.getByRole('textbox');
  await field.selectText();
  const selectionWindow = await waitForWindow(extension, () => chooseMenuItem(extension, page));
  await selectionWindow.getByLabel('PIN').fill('00 42');
  await getButton(selectionWindow, 'Create & insert').click();

  await expect(field).toHaveValue(LINK_PATTERN);
  expect(await listSecrets(owner)).toMatchObject([{ hasPin: true }]);
  expect(await decryptLink(owner, await field.inputValue(), '0042')).toBe('hunter2');
});

test('keeps the selection through a sign-in', async ({ signedOutExtension: extension, api }) => {
  const page = await openWebPage(extension, TEXTAREA_HTML);
  await page.getByRole('textbox').selectText();
  const selectionWindow = await waitForWindow(extension, () => chooseMenuItem(extension, page));
  await getButton(await startSignIn(extension, selectionWindow, api.origin), 'Sign in').click();
  await getButton(selectionWindow, 'Create & insert').click();

  await expect(page.getByRole('textbox')).toHaveValue(LINK_PATTERN);
});
