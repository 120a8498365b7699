import { finished } from 'node:stream';
import type { onSendHookHandler } from 'fastify';

/**
 * Discards the rest of a request that is answered early, such as an oversized upload. Closing the
 * connection instead would reset it, and the client would never read the response. The server's
 * `requestTimeout` limits how long this takes.
 */
export const discardUnreadBody: onSendHookHandler = (request, reply, _payload, done) => {
  if (request.raw.complete || request.method === 'GET') {
    done();
    return;
  }
  request.raw.unpipe().resume();
  if (reply.raw.shouldKeepAlive) {
    // Fastify sets `Connection: close` when a JSON body exceeds `bodyLimit`.
    void reply.header('connection', 'keep-alive');
    done();
  } else {
    // The client asked to close the connection after the response, so the response has to wait.
    finished(request.raw, () => done());
  }
};
