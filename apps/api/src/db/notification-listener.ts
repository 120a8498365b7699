import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { createConnectionOptions } from './database';
import { NOTIFICATION_CHANNEL, type ChannelMessage } from './notifications';

const RECONNECT_DELAY_MS = 1_000;
/** Keeps a healthy connection below its socket timeout, which then ends only a broken one. */
const HEARTBEAT_INTERVAL_MS = 10_000;

export interface ListenerHandlers {
  onMessage: (message: ChannelMessage) => void;
  /** Called after every connection. Messages sent while disconnected are lost. */
  onConnect: () => void;
  onError: (error: unknown) => void;
}

/**
 * Listens on a connection outside the pool, and reconnects until the returned function is called.
 * Resolves once the first attempt has succeeded or failed.
 */
export function startNotificationListener(
  databaseUrl: string,
  handlers: ListenerHandlers,
): Promise<() => Promise<void>> {
  const abortController = new AbortController();
  const { signal } = abortController;

  return new Promise((resolve) => {
    const loop = listenUntilAborted(databaseUrl, signal, {
      ...handlers,
      onConnect() {
        handlers.onConnect();
        resolve(stopListener);
      },
      onError(error) {
        handlers.onError(error);
        resolve(stopListener);
      },
    });

    async function stopListener(): Promise<void> {
      abortController.abort();
      await loop;
    }
  });
}

async function listenUntilAborted(
  databaseUrl: string,
  signal: AbortSignal,
  handlers: ListenerHandlers,
): Promise<void> {
  while (!signal.aborted) {
    await listenUntilDisconnected(databaseUrl, signal, handlers).catch((error: unknown) => {
      if (!signal.aborted) handlers.onError(error);
    });
    await sleep(RECONNECT_DELAY_MS, undefined, { signal }).catch(() => undefined);
  }
}

async function listenUntilDisconnected(
  databaseUrl: string,
  signal: AbortSignal,
  { onMessage, onConnect }: ListenerHandlers,
): Promise<never> {
  const client = new pg.Client(createConnectionOptions(databaseUrl));
  const disconnection = new AbortController();
  client.on('error', (error) => disconnection.abort(error));
  client.on('notification', ({ payload }) => {
    if (payload) onMessage(JSON.parse(payload) as ChannelMessage);
  });
  try {
    await client.connect();
    await client.query(`listen ${NOTIFICATION_CHANNEL}`);
    onConnect();
    const sleepOptions = { signal: AbortSignal.any([signal, disconnection.signal]) };
    for (;;) {
      await sleep(HEARTBEAT_INTERVAL_MS, undefined, sleepOptions);
      await client.query('select 1');
    }
  } finally {
    await client.end();
  }
}
