import { exitWithError } from '../src/startup-error';
import { assertDatabaseServerReachable } from './test-database';

/** Reports an unusable database once, instead of once per test file. */
export async function setup(): Promise<void> {
  try {
    await assertDatabaseServerReachable();
  } catch (error) {
    exitWithError(error);
  }
}
