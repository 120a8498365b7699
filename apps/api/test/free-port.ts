// `PUBLIC_URL` includes the port, so a test server needs its port before it listens.
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** Occupies a free port until `releasePort`, so that no concurrent test is assigned it. */
export async function reservePort() {
  const server = createServer((socket) => socket.destroy()).unref();
  await once(server.listen(0, '127.0.0.1'), 'listening');

  async function releasePort(): Promise<void> {
    await once(server.close(), 'close');
  }

  return { port: (server.address() as AddressInfo).port, releasePort };
}

/** For a server in another process, which cannot release a reservation. */
export async function findFreePort(): Promise<number> {
  const { port, releasePort } = await reservePort();
  await releasePort();
  return port;
}
