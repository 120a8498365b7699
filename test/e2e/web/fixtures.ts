import type { Page } from '@playwright/test';
import { expect, test as baseTest } from '../../support/fixtures';

export { expect };

export const test = baseTest.extend<{ recipientPage: Page }>({
  /** A private window, which shares no storage with `page`. */
  recipientPage: async ({ browser }, use) => {
    const context = await browser.newContext();
    await use(await context.newPage());
    await context.close();
  },
});
