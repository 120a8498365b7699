import { randomUUID } from 'node:crypto';
import { startApiProcess, type ApiProcess } from '@ebbkey/test/support/api-process';
import { signInTestUser, type TestUser } from '@ebbkey/test/support/secrets';
import { createTestDevice, type TestDevice } from './test-device';

interface ApiContext {
  api: ApiProcess;
  /** A second session of the account that `device` signs in to. */
  user: TestUser;
  device: TestDevice;
}

/** Starts the real API for the file, and gives each test a new account and device. */
export function setUpApiContext() {
  const context = {} as ApiContext;
  beforeAll(async () => {
    context.api = await startApiProcess();
  });
  afterAll(() => context.api.stop());
  beforeEach(async () => {
    const accountName = randomUUID();
    context.user = await signInTestUser(context.api, accountName);
    context.device = createTestDevice(context.api.origin, accountName);
  });
  return context;
}
