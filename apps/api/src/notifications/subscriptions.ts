import { UNAUTHORIZED_CLOSE_CODE, type Notification } from '@ebbkey/shared';
import type { WebSocket } from '@fastify/websocket';
import { authenticate } from '../auth/authenticate';
import type { ChannelMessage } from '../db/notifications';
import type { ApiDependencies } from '../dependencies';

const TRY_AGAIN_LATER_CLOSE_CODE = 1013;

interface Subscriber {
  socket: WebSocket;
  sessionToken: string;
}

/** The authenticated WebSockets of this process. */
export interface Subscriptions {
  addSubscriber: (subscriber: Subscriber) => Promise<void>;
  deliverMessage: (message: ChannelMessage) => void;
  /** For when messages, including revocations, may have been missed. */
  refreshAll: () => void;
}

export function createSubscriptions({ database, clock }: ApiDependencies): Subscriptions {
  const subscribersByUserId = new Map<string, Set<Subscriber>>();

  /** Returns the user's id, or closes the socket and returns `null`. */
  async function authenticateOrClose({ socket, sessionToken }: Subscriber): Promise<string | null> {
    try {
      const session = await authenticate(database, sessionToken, clock.now());
      if (session !== null) return session.userId;
      socket.close(UNAUTHORIZED_CLOSE_CODE);
    } catch {
      socket.close(TRY_AGAIN_LATER_CLOSE_CODE);
    }
    return null;
  }

  async function refreshSubscriber(subscriber: Subscriber): Promise<void> {
    const userId = await authenticateOrClose(subscriber);
    if (userId !== null) sendNotification(subscriber, { type: 'refresh' });
  }

  async function addSubscriber(subscriber: Subscriber): Promise<void> {
    const { socket } = subscriber;
    const userId = await authenticateOrClose(subscriber);
    if (userId === null || socket.readyState !== socket.OPEN) return;

    const subscribers = subscribersByUserId.get(userId) ?? new Set();
    subscribersByUserId.set(userId, subscribers.add(subscriber));
    socket.once('close', () => {
      subscribers.delete(subscriber);
      if (subscribers.size === 0) subscribersByUserId.delete(userId);
    });
    // Authenticates again, because a revocation may have been delivered before the lines above.
    await refreshSubscriber(subscriber);
  }

  function deliverMessage(message: ChannelMessage): void {
    for (const subscriber of subscribersByUserId.get(message.userId) ?? []) {
      switch (message.type) {
        case 'secret':
          sendNotification(subscriber, { type: 'secret', id: message.id });
          // An approved envelope shows the state of its secret.
          if (message.envelopeId !== null) {
            sendNotification(subscriber, { type: 'envelope', id: message.envelopeId });
          }
          break;
        case 'envelope':
          sendNotification(subscriber, { type: 'envelope', id: message.id });
          break;
        case 'refresh':
          sendNotification(subscriber, { type: 'refresh' });
          break;
        case 'sessions_revoked':
          void authenticateOrClose(subscriber);
      }
    }
  }

  function refreshAll(): void {
    for (const subscribers of subscribersByUserId.values()) {
      for (const subscriber of subscribers) void refreshSubscriber(subscriber);
    }
  }

  return { addSubscriber, deliverMessage, refreshAll };
}

function sendNotification({ socket }: Subscriber, notification: Notification): void {
  socket.send(JSON.stringify(notification));
}
