import { expect, test as baseTest } from '@playwright/test';
import { startApiProcess, type ApiProcess } from './api-process';
import { signInTestUser, type TestUser } from './secrets';
import { recordPageErrors } from './traffic';

export { expect };

interface TestFixtures {
  /** A new signed-in user for each test. */
  owner: TestUser;
}

interface WorkerFixtures {
  /** Shared by a worker's tests, which run in sequence. An earlier one may have moved its clock. */
  api: ApiProcess;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  api: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, use) => {
      const api = await startApiProcess();
      await use(api);
      await api.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ api }, use) => use(api.origin),
  owner: async ({ api }, use) => use(await signInTestUser(api)),
  context: async ({ context }, use) => {
    const errorsByPage: string[][] = [];
    context.on('page', (page) => errorsByPage.push(recordPageErrors(page)));
    await use(context);
    expect(errorsByPage.flat(), 'uncaught exceptions and CSP violations').toEqual([]);
  },
});
