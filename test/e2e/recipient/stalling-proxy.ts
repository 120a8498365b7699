import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

/** A reverse proxy to the API. Its first file download stops after half of the body. */
export interface StallingProxy {
  /** Returns `link` with the proxy's origin. */
  rewriteLink: (link: string) => string;
  dropConnections: () => void;
  stop: () => void;
}

export async function startStallingProxy(apiOrigin: string): Promise<StallingProxy> {
  const server = createStallingServer(apiOrigin).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    rewriteLink: (link) => link.replace(apiOrigin, `http://127.0.0.1:${port}`),
    dropConnections: () => server.closeAllConnections(),
    stop: () => server.close().closeAllConnections(),
  };
}

function createStallingServer(apiOrigin: string) {
  let hasStalled = false;
  return createServer((request, response) => {
    const { method, url: path, headers } = request;
    const apiRequest = sendRequest(
      apiOrigin,
      { method, path, headers, family: 4 },
      async (apiResponse) => {
        const body = await buffer(apiResponse);
        response.writeHead(Number(apiResponse.statusCode), apiResponse.headers);
        if (path?.endsWith('/body') && !hasStalled) {
          hasStalled = true;
          response.write(body.subarray(0, body.length / 2));
        } else {
          response.end(body);
        }
      },
    );
    request.pipe(apiRequest);
  });
}
