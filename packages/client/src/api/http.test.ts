import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createConnectionStore } from '../stores/connection';
import { createRequestSender } from './http';

async function connectToServer(handleRequest: RequestListener) {
  const server = createServer(handleRequest);
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  const instanceUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const connectionStore = createConnectionStore();
  return { connectionStore, sendRequest: createRequestSender({ instanceUrl, connectionStore }) };
}

describe('createRequestSender', () => {
  it('rejects with the code and message of the server', async () => {
    const body = { code: 'policy_violation', message: 'Your organisation requires a PIN' };
    const { sendRequest } = await connectToServer((_request, response) =>
      response.writeHead(422).end(JSON.stringify(body)),
    );

    await expect(sendRequest('GET', '/')).rejects.toMatchObject({ status: 422, ...body });
  });

  it('names the status of a proxy error page', async () => {
    const { sendRequest } = await connectToServer((_request, response) =>
      response.writeHead(502).end('<html>Bad Gateway</html>'),
    );

    await expect(sendRequest('GET', '/')).rejects.toThrow('error 502');
  });

  it('rejects with a timeout when the server never answers', async () => {
    const { sendRequest } = await connectToServer(() => undefined);

    await expect(sendRequest('GET', '/', { timeoutMs: 20 })).rejects.toMatchObject({
      code: 'timeout',
    });
  });

  it('records a dropped connection as offline', async () => {
    const { sendRequest, connectionStore } = await connectToServer((request) => request.destroy());

    await expect(sendRequest('GET', '/')).rejects.toMatchObject({ code: 'network_error' });

    expect(connectionStore.getState().isOffline).toBe(true);
  });

  it('records the offset of a device clock that is 10 minutes slow', async () => {
    const { sendRequest, connectionStore } = await connectToServer((_request, response) =>
      response.writeHead(204, { date: new Date(Date.now() + 600_000).toUTCString() }).end(),
    );

    await sendRequest('GET', '/');

    expect(Math.round(connectionStore.getState().clockOffsetMs / 60_000)).toBe(10);
  });
});
