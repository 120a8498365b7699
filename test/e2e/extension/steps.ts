import { decodeBase64Url, decryptContent, deriveAccessToken } from '@ebbkey/crypto';
import { parseLink } from '@ebbkey/shared';
import type { Page, Route } from '@playwright/test';
import { getBody, openSecret, webCrypto, type TestUser } from '../../support/secrets';
import { getButton } from '../recipient/secret-page';
import {
  grantActiveTab,
  openPopup,
  waitForWindow,
  type ExtensionBrowser,
} from './extension-browser';

export const LINK_PATTERN = /http:\/\/localhost:\d+\/s\/[\w-]{22}#[\w-]{43}/;

export { getButton };

export function readLink(page: Page): Promise<string> {
  return page.getByRole('status', { name: 'Link' }).innerText();
}

/** Resolves with the sign-in window. */
export async function startSignIn(extension: ExtensionBrowser, popup: Page, address: string) {
  await enterInstanceAddress(popup, address);
  return waitForWindow(extension, () => getButton(popup, 'Continue').click());
}

export async function enterInstanceAddress(popup: Page, address: string): Promise<void> {
  // A build with EBBKEY_INSTANCE_URL offers its default instance first.
  const companyButton = getButton(popup, 'Company instance');
  await popup.getByRole('heading', { name: 'Ebbkey' }).waitFor();
  if (await companyButton.isVisible()) await companyButton.click();
  await popup.getByLabel('Instance address').fill(address);
}

export async function openRecentSecrets(extension: ExtensionBrowser): Promise<Page> {
  const popup = await openPopup(extension);
  await getButton(popup, 'Recent').click();
  return popup;
}

/** Opens a web page on which the extension has `activeTab`. Playwright serves it. */
export async function openWebPage(extension: ExtensionBrowser, body: string): Promise<Page> {
  const page = await extension.context.newPage();
  await page.route('**', (route) =>
    route.fulfill({ contentType: 'text/html; charset=utf-8', body }),
  );
  await page.goto('http://chat.localhost/');
  await grantActiveTab(extension, page);
  return page;
}

/** Opens `link` as a recipient and resolves with its decrypted text. */
export async function decryptLink(owner: TestUser, link: string, pin?: string): Promise<string> {
  const parsedLink = parseLink('secret', link);
  if (parsedLink.status !== 'valid') throw new Error(`expected a valid link, got "${link}"`);
  const { id, key: linkKey } = parsedLink;
  const accessToken = await deriveAccessToken(webCrypto, linkKey);
  const released = getBody(await openSecret({ id, owner, accessToken, linkKey }, { pin }), 200);
  const content = await decryptContent(webCrypto, linkKey, {
    header: decodeBase64Url(released.ciphertextHeader),
    body: decodeBase64Url(released.ciphertextBody),
  });
  if (content.type !== 'text') throw new Error(`expected type text, got ${content.type}`);
  return content.text;
}

/** Makes each request with `method` to the secrets routes fail as a lost connection does. */
export async function abortSecretRequests({ context }: ExtensionBrowser, method: string) {
  await context.route(/\/secrets/, (route) =>
    route.request().method() === method ? route.abort() : route.fallback(),
  );
}

/** Runs `action`, and resolves with its request to the secrets routes before that is sent. */
export function holdRequest(
  { context }: ExtensionBrowser,
  method: string,
  action: () => Promise<void>,
): Promise<Route> {
  return new Promise((resolve, reject) => {
    context
      .route(/\/secrets/, (route) =>
        route.request().method() === method ? resolve(route) : route.fallback(),
      )
      .then(action)
      .catch(reject);
  });
}
