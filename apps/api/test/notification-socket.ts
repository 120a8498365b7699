import { once } from 'node:events';
import type { Notification } from '@ebbkey/shared';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import type { TestUser } from './api-client';

/** Connects to `/notifications` until the current test ends. */
export async function connectSocket(origin: string) {
  const socket = new WebSocket(`${origin}/notifications`);
  const notifications: Notification[] = [];
  socket.on('message', (data) => notifications.push(JSON.parse(data.toString())));
  const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  return { socket, notifications, closeCode };
}

/** Resolves once the server has confirmed the subscription with its first `refresh`. */
export async function subscribeUser(user: TestUser, origin = user.api.origin) {
  const connection = await connectSocket(origin);
  connection.socket.send(JSON.stringify({ sessionToken: user.sessionToken }));
  await once(connection.socket, 'message');
  return connection;
}
