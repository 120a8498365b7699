import {
  startInMemoryServer,
  type AccountRecord,
  type InMemoryServer,
} from '@ebbkey/test/in-memory-server/index';
import { createTestDevice, type TestDevice } from './test-device';

interface InMemoryContext {
  server: InMemoryServer;
  /** The server's records of the account that `device` signs in to. */
  account: AccountRecord;
  device: TestDevice;
}

/** Gives each test of the file a new server and device, through the returned object. */
export function setUpInMemoryContext() {
  const context = {} as InMemoryContext;

  beforeEach(async () => {
    context.server = await startInMemoryServer();
    context.account = context.server.getAccount();
    context.device = createTestDevice(context.server.origin);
  });

  afterEach(() => context.server.stop());

  return context;
}

/** Connects or disconnects the network, and has the device report the change. */
export function setConnected({ server, device }: InMemoryContext, isConnected: boolean) {
  server.network.setOffline(!isConnected);
  device.platform.emitConnectivity(isConnected);
}
