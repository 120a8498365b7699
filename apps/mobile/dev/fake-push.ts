import type { KeyValueStore } from '@ebbkey/client';
import { createPushService } from '../src/push/push-service';
import type { PushService } from '../src/services';

export interface FakePush {
  service: PushService;
  /** The notifications on display, oldest first. */
  notifications: { id: string; title: string }[];
  /** The system setting. Assign it to simulate a change in the system's Settings app. */
  hasPermission: boolean;
  /** How the user answers the permission prompt. */
  acceptsPrompt: boolean;
  tapNotification: (envelopeId: string) => void;
}

/** The real push logic over an in-memory notification centre, with no background polling. */
export function createFakePush(store: KeyValueStore): FakePush {
  let tapListener: ((envelopeId: string) => void) | undefined;

  const fakePush: FakePush = {
    notifications: [],
    hasPermission: false,
    acceptsPrompt: true,
    tapNotification: (envelopeId) => tapListener?.(envelopeId),
    service: createPushService({
      store,
      listPendingEnvelopeIds: () => Promise.resolve([]),
      createBackgroundScheduler: () => ({
        start: () => Promise.resolve(),
        stop: () => Promise.resolve(),
      }),
      notificationCenter: {
        hasPermission: () => Promise.resolve(fakePush.hasPermission),
        requestPermission: () => {
          fakePush.hasPermission ||= fakePush.acceptsPrompt;
          return Promise.resolve(fakePush.hasPermission);
        },
        displayNotification: (notification) => {
          fakePush.notifications.push(notification);
          return Promise.resolve();
        },
        cancelNotifications: () => {
          fakePush.notifications = [];
          return Promise.resolve();
        },
        setTapListener: (listener) => {
          tapListener = listener;
        },
      },
    }),
  };
  return fakePush;
}
