// Actions and locators of the web app, shared by this directory's tests.
import { SESSION_STORAGE_KEY } from '@ebbkey/client';
import { expect, type Locator, type Page } from '@playwright/test';
import { getBody, type TestUser } from '../../support/secrets';
import { getButton } from '../recipient/secret-page';

export { expectHeading, getButton } from '../recipient/secret-page';

/** Stores the session of `user` in the browser, and loads `path` of the web app. */
export async function openApp(page: Page, user: TestUser, path = '/secrets'): Promise<void> {
  const { origin } = user.api;
  const account = getBody(await user.request('GET', '/account'), 200);
  const session = { instanceUrl: origin, sessionToken: user.sessionToken, user: account.user };
  await page.goto(`${origin}/app/favicon.svg`);
  await page.evaluate(({ key, json }) => localStorage.setItem(key, json), {
    key: SESSION_STORAGE_KEY,
    json: JSON.stringify(session),
  });
  await page.goto(`${origin}/app${path}`);
}

/** Signs in from the sign-in page, through the test-account page. */
export async function signIn(page: Page, user: TestUser, buttonName = 'Continue with Google') {
  await getButton(page, buttonName).click();
  await page.getByLabel('Account name').fill(user.email.replace('@example.test', ''));
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('navigation', { name: 'Main' })).toBeVisible();
}

export function getLink(page: Page, name: string): Locator {
  return page.getByRole('link', { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function getRadio(page: Page, name: string): Locator {
  return page.getByRole('radio', { name, exact: true });
}

export function getCheckbox(page: Page, name: string): Locator {
  return page.getByRole('checkbox', { name, exact: true });
}

export function getRows(page: Page, listName = 'Secrets'): Locator {
  return page.getByRole('list', { name: listName, exact: true }).getByRole('link');
}

export function getSection(page: Page, name: string): Locator {
  return page.getByRole('region', { name, exact: true });
}

export function getLogEntries(page: Page): Locator {
  return getSection(page, 'Access log').getByRole('listitem');
}

/** The value beside `name` in a list of settings. */
export function getDetail(page: Page, name: string): Locator {
  return page.locator(`dt:text-is("${name}") + dd`);
}

export async function expandSection(page: Page, title: string): Promise<void> {
  await page.locator('summary', { hasText: title }).click();
}

export async function answerDialog(page: Page, name: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

/** Opens the form for a new secret, and types `text` as its content. */
export async function startTextSecret(page: Page, user: TestUser, text = 'hunter2'): Promise<void> {
  await openApp(page, user, '/secrets/new');
  await getField(page, 'Text or password').fill(text);
}

export async function setPin(page: Page, pin: string): Promise<void> {
  await expandSection(page, 'Protection');
  await getCheckbox(page, 'PIN').check();
  await getField(page, 'PIN digits').fill(pin);
}

export async function chooseFile(page: Page, name: string, buffer: Buffer): Promise<void> {
  await page.locator('input[type=file]').setInputFiles({ name, mimeType: '', buffer });
}

/** Waits for the page that shows a new link, and returns the link and its parts. */
export async function readLink(page: Page) {
  const link = await page.locator('code', { hasText: '#' }).innerText();
  const { pathname, hash } = new URL(link);
  return { link, id: pathname.slice('/s/'.length), key: hash.slice(1) };
}

export async function createLink(page: Page, buttonName = 'Create link') {
  await getButton(page, buttonName).click();
  return readLink(page);
}

/** Everything that the origin has stored, and the current history entry, as one string. */
export function readBrowserState(page: Page): Promise<string> {
  return page.evaluate(() =>
    JSON.stringify([localStorage, sessionStorage, document.cookie, history.state, location.href]),
  );
}
