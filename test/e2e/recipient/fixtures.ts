import { expect, test as baseTest } from '../../support/fixtures';
import { startStallingProxy, type StallingProxy } from './stalling-proxy';

export { expect };

export const test = baseTest.extend<{ stallingProxy: StallingProxy }>({
  // A new window costs more than most of these tests. The public pages store nothing, so a new tab
  // isolates a test as well.
  reuseContext: true,
  page: async ({ page: firstTab }, use) => {
    const context = firstTab.context();
    await use(await context.newPage());
    await context.clearPermissions();
    await context.setOffline(false);
  },
  stallingProxy: async ({ api }, use) => {
    const proxy = await startStallingProxy(api.origin);
    await use(proxy);
    proxy.stop();
  },
});
