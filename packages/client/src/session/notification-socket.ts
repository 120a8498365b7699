import { notificationSchema, UNAUTHORIZED_CLOSE_CODE, type Notification } from '@ebbkey/shared';
import type { ClientPlatform, NotificationSocket, Unsubscribe } from '../platform';

const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

export interface NotificationSocketOptions {
  createWebSocket: ClientPlatform['createWebSocket'];
  instanceUrl: string;
  sessionToken: string;
  onNotification: (notification: Notification) => void;
  onUnauthorized: () => void;
}

/** Keeps a socket to `/notifications` open, with exponential backoff, until unsubscribed. */
export function connectNotificationSocket(options: NotificationSocketOptions): Unsubscribe {
  const { createWebSocket, instanceUrl, sessionToken, onNotification, onUnauthorized } = options;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let currentSocket = openSocket();

  function openSocket(): NotificationSocket {
    const socket = createWebSocket(`${instanceUrl.replace(/^http/, 'ws')}/notifications`);
    socket.onopen = () => socket.send(JSON.stringify({ sessionToken }));
    socket.onmessage = ({ data }) => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      const notification = notificationSchema.safeParse(JSON.parse(String(data))).data;
      if (notification !== undefined) onNotification(notification);
    };
    socket.onclose = ({ code }) => {
      if (code === UNAUTHORIZED_CLOSE_CODE) onUnauthorized();
      else scheduleReconnect();
    };
    return socket;
  }

  function scheduleReconnect(): void {
    reconnectTimer = setTimeout(() => {
      currentSocket = openSocket();
    }, reconnectDelayMs);
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  return () => {
    clearTimeout(reconnectTimer);
    currentSocket.onmessage = null;
    currentSocket.onclose = null;
    currentSocket.close();
  };
}
