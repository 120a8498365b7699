import type { BrowserContext, Page } from '@playwright/test';
import { expect, test as baseTest } from '../../support/fixtures';
import { recordPageErrors } from '../../support/traffic';
import { startStallingProxy, type StallingProxy } from './stalling-proxy';

export { expect };

interface TestFixtures {
  /** In a context of its own, for a test that changes the clock, the network or `test.use`. */
  isolatedPage: Page;
  stallingProxy: StallingProxy;
}

export const test = baseTest.extend<TestFixtures, { sharedContext: BrowserContext }>({
  sharedContext: [
    async ({ browser, api }, use) => {
      const context = await browser.newContext({ baseURL: api.origin, reducedMotion: 'reduce' });
      // This tab keeps the window open between tests.
      await context.newPage();
      await use(context);
      await context.close();
    },
    { scope: 'worker' },
  ],
  // A tab costs half as much as a context, and suffices because the public pages store nothing.
  page: async ({ sharedContext }, use) => {
    const page = await sharedContext.newPage();
    const pageErrors = recordPageErrors(page);
    await use(page);
    await page.close();
    await sharedContext.clearPermissions();
    expect(pageErrors, 'uncaught exceptions and CSP violations').toEqual([]);
  },
  isolatedPage: async ({ context }, use) => use(await context.newPage()),
  stallingProxy: async ({ api }, use) => {
    const proxy = await startStallingProxy(api.origin);
    await use(proxy);
    proxy.stop();
  },
});
