import { subscribeMessageSchema, UNAUTHORIZED_CLOSE_CODE } from '@ebbkey/shared';
import type { WebSocket } from '@fastify/websocket';
import type { Subscriptions } from './subscriptions';

const SUBSCRIBE_TIMEOUT_MS = 10_000;
/** Not the unauthorized code: a client on a slow network should reconnect, not sign out. */
const SUBSCRIBE_TIMEOUT_CLOSE_CODE = 4408;
/** Below the 60 seconds after which common proxies close an idle connection. */
const PING_INTERVAL_MS = 30_000;

/** Subscribes `socket` with the session token in its first message, which keeps it out of URLs. */
export function acceptSocket(socket: WebSocket, subscriptions: Subscriptions): void {
  const timeout = setTimeout(
    () => socket.close(SUBSCRIBE_TIMEOUT_CLOSE_CODE),
    SUBSCRIBE_TIMEOUT_MS,
  );
  socket.once('close', () => clearTimeout(timeout));
  socket.once('message', (data: Buffer) => {
    clearTimeout(timeout);
    const sessionToken = parseSessionToken(data);
    if (sessionToken === null) socket.close(UNAUTHORIZED_CLOSE_CODE);
    else void subscriptions.addSubscriber({ socket, sessionToken });
  });
  startHeartbeat(socket);
}

function parseSessionToken(data: Buffer): string | null {
  try {
    return subscribeMessageSchema.parse(JSON.parse(data.toString())).sessionToken;
  } catch {
    return null;
  }
}

/** Terminates `socket` when a ping goes unanswered, as after a phone changes network. */
function startHeartbeat(socket: WebSocket): void {
  let isAwaitingPong = false;
  const interval = setInterval(() => {
    if (isAwaitingPong) socket.terminate();
    else socket.ping();
    isAwaitingPong = true;
  }, PING_INTERVAL_MS);
  socket.on('pong', () => {
    isAwaitingPong = false;
  });
  socket.once('close', () => clearInterval(interval));
}
