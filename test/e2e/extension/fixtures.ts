import type { Page } from '@playwright/test';
import { expect, test as baseTest } from '../../support/fixtures';
import {
  launchExtensionBrowser,
  resetExtensionBrowser,
  storeSession,
  type ExtensionBrowser,
} from './extension-browser';
import { recordPageErrors } from '../../support/traffic';

export { expect };

interface TestFixtures {
  signedOutExtension: ExtensionBrowser;
  /** Signed in as `owner`. */
  extension: ExtensionBrowser;
}

export const test = baseTest.extend<TestFixtures, { extensionBrowser: ExtensionBrowser }>({
  extensionBrowser: [
    async ({ launchOptions }, use) => {
      const extensionBrowser = await launchExtensionBrowser(launchOptions);
      await use(extensionBrowser);
      await extensionBrowser.context.close();
    },
    { scope: 'worker' },
  ],
  signedOutExtension: async ({ extensionBrowser }, use) => {
    const errorsByPage: string[][] = [];
    const recordErrors = (page: Page) => errorsByPage.push(recordPageErrors(page));
    extensionBrowser.context.on('page', recordErrors);
    await use(extensionBrowser);
    extensionBrowser.context.off('page', recordErrors);
    await resetExtensionBrowser(extensionBrowser);
    expect(errorsByPage.flat(), 'uncaught exceptions and CSP violations').toEqual([]);
  },
  extension: async ({ signedOutExtension, owner }, use) => {
    await storeSession(signedOutExtension, owner);
    await use(signedOutExtension);
  },
});
