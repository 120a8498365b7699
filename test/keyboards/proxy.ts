import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/** Serves `listener` on loopback until the current test ends. Returns the origin. */
export async function startServer(listener: RequestListener): Promise<string> {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** Forwards every request to `apiOrigin`, but replaces the response to the first POST with 504. */
export function startTimeoutProxy(apiOrigin: string): Promise<string> {
  let postCount = 0;
  return startServer(async (request, response) => {
    const isPost = request.method === 'POST';
    const apiResponse = await fetch(`${apiOrigin}${request.url}`, {
      method: request.method,
      headers: {
        authorization: request.headers.authorization ?? '',
        'content-type': 'application/json',
      },
      body: isPost ? await text(request) : undefined,
    });
    const body = await apiResponse.text();
    if (isPost) postCount += 1;
    if (isPost && postCount === 1) response.writeHead(504).end();
    else response.writeHead(apiResponse.status).end(body);
  });
}
