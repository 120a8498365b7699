import { fileURLToPath } from 'node:url';
import { SESSION_STORAGE_KEY } from '@ebbkey/client';
import { EXTENSION_ID } from '@ebbkey/shared';
import {
  chromium,
  type BrowserContext,
  type LaunchOptions,
  type Page,
  type Worker,
} from '@playwright/test';
import type { TestUser } from '../../support/secrets';

interface StorageArea {
  get: () => Promise<object>;
  set: (items: object) => Promise<void>;
  clear: () => Promise<void>;
}

/** The part of the extension API that these helpers call inside the service worker. */
declare const chrome: {
  contextMenus: { onClicked: { dispatch: (clickData: object, tab?: object) => void } };
  storage: Record<'local' | 'session', StorageArea>;
  tabs: { query: (filter: object) => Promise<{ url?: string }[]> };
};

const BUILD_DIRECTORY = fileURLToPath(
  new URL('../../../apps/extension/dist/chrome-mv3', import.meta.url),
);

export const EXTENSION_ORIGIN = `chrome-extension://${EXTENSION_ID}`;

export interface ExtensionBrowser {
  context: BrowserContext;
  worker: Worker;
}

/** Launches Chromium with the production build loaded, in a temporary profile. */
export async function launchExtensionBrowser({
  args = [],
  ...launchOptions
}: LaunchOptions): Promise<ExtensionBrowser> {
  const context = await chromium.launchPersistentContext('', {
    ...launchOptions,
    // The last switch enables the DevTools protocol's Extensions domain.
    args: [...args, `--load-extension=${BUILD_DIRECTORY}`, '--enable-unsafe-extension-debugging'],
    ignoreDefaultArgs: ['--disable-extensions'],
    reducedMotion: 'reduce',
  });
  const isExtensionWorker = (worker: Worker) => worker.url().startsWith(EXTENSION_ORIGIN);
  const worker =
    context.serviceWorkers().find(isExtensionWorker) ??
    (await context.waitForEvent('serviceworker', isExtensionWorker));
  return { context, worker };
}

/** Opens the popup's page in a tab, where it survives losing the focus. */
export async function openPopup({ context }: ExtensionBrowser): Promise<Page> {
  const popup = await context.newPage();
  await popup.goto(`${EXTENSION_ORIGIN}/popup.html`);
  return popup;
}

/** Presses the toolbar button, which grants `activeTab` for `page` as the context menu does. */
export async function grantActiveTab({ context }: ExtensionBrowser, page: Page): Promise<void> {
  const browser = context.browser();
  if (browser === null) throw new Error('context must belong to a browser');
  const session = await browser.newBrowserCDPSession();
  const { targetInfos } = await session.send('Target.getTargets', { filter: [{ type: 'tab' }] });
  const tab = targetInfos.find(({ url }) => url === page.url());
  if (tab === undefined) throw new Error(`no tab target has the URL ${page.url()}`);
  await session.send('Extensions.triggerAction', { id: EXTENSION_ID, targetId: tab.targetId });
  await session.detach();
}

/** No protocol can open the native menu, so this dispatches the event that its item fires. */
export async function chooseMenuItem(
  { worker }: ExtensionBrowser,
  page: Page,
  clickData: { frameId: number; selectionText?: string } = { frameId: 0 },
): Promise<void> {
  await worker.evaluate(
    async ({ pageUrl, clickData }) => {
      const tab = (await chrome.tabs.query({})).find(({ url }) => url === pageUrl);
      chrome.contextMenus.onClicked.dispatch(clickData, tab);
    },
    { pageUrl: page.url(), clickData },
  );
}

/** Resolves with the window that `action` makes the extension open. */
export async function waitForWindow(
  { context }: ExtensionBrowser,
  action: () => Promise<unknown>,
): Promise<Page> {
  const [page] = await Promise.all([context.waitForEvent('page'), action()]);
  return page;
}

/** Stores the session that a sign-in as `user` would store. */
export async function storeSession({ worker }: ExtensionBrowser, user: TestUser): Promise<void> {
  const { api, sessionToken, id, email } = user;
  const session = {
    instanceUrl: api.origin,
    sessionToken,
    user: { id, email, orgId: null, role: 'member' },
  };
  await worker.evaluate((items) => chrome.storage.local.set(items), {
    [SESSION_STORAGE_KEY]: JSON.stringify(session),
  });
}

export async function readStorageText({ worker }: ExtensionBrowser): Promise<string> {
  return JSON.stringify(
    await worker.evaluate(() =>
      Promise.all([chrome.storage.local.get(), chrome.storage.session.get()]),
    ),
  );
}

/** Returns the browser to its state after launch, which is much faster than a new launch. */
export async function resetExtensionBrowser({ context, worker }: ExtensionBrowser): Promise<void> {
  await context.unrouteAll({ behavior: 'ignoreErrors' });
  // The first page keeps the browser window open.
  await Promise.all(
    context
      .pages()
      .slice(1)
      .map((page) => page.close()),
  );
  await context.setOffline(false);
  await worker.evaluate(() =>
    Promise.all([chrome.storage.local.clear(), chrome.storage.session.clear()]),
  );
}
