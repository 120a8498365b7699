import { RESPONSE_NOTIFICATION_TITLE, type KeyValueStore } from '@ebbkey/client';
import type { PermissionStatus, PushService } from '../services';
import { createTapBuffer } from './tap-buffer';

const DEVICE_TOKEN_KEY = 'ebbkey.v1.push.device-token';
const PERMISSION_REQUESTED_KEY = 'ebbkey.v1.push.permission-requested';

/** The device's local notifications. */
export interface NotificationCenter {
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  displayNotification: (notification: { id: string; title: string }) => Promise<void>;
  cancelNotifications: () => Promise<void>;
  /** `listener` also receives the tap that launched the app. */
  setTapListener: (listener: (notificationId: string) => void) => void;
}

/** Runs one task periodically while the app is in the background. */
export interface BackgroundScheduler {
  start: () => Promise<void>;
  stop: () => Promise<void>;
}

export interface PushDependencies {
  notificationCenter: NotificationCenter;
  createBackgroundScheduler: (task: () => Promise<void>) => BackgroundScheduler;
  /** Holds the service's state, because a background task may run in a new process. */
  store: KeyValueStore;
  listPendingEnvelopeIds: () => Promise<string[]>;
}

export function createPushService(dependencies: PushDependencies): PushService {
  const { notificationCenter, store } = dependencies;
  const scheduler = dependencies.createBackgroundScheduler(pollEnvelopes);
  const tapBuffer = createTapBuffer();
  notificationCenter.setTapListener(tapBuffer.emitTap);
  let lastOperation = Promise.resolve();

  /** A live update, a background poll and a sign-out can coincide, so they run one at a time. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  function register(deviceToken: string): Promise<void> {
    return enqueueOperation(async () => {
      await store.setItem(DEVICE_TOKEN_KEY, deviceToken);
      await scheduler.start();
    });
  }

  function unregister(): Promise<void> {
    return enqueueOperation(async () => {
      await store.removeItem(DEVICE_TOKEN_KEY);
      await Promise.all([scheduler.stop(), notificationCenter.cancelNotifications()]);
    });
  }

  function onEnvelopeUsed(envelopeId: string): Promise<void> {
    return enqueueOperation(async () => {
      const deviceToken = await store.getItem(DEVICE_TOKEN_KEY);
      if (deviceToken === null || !(await notificationCenter.hasPermission())) return;

      const notifiedKey = `ebbkey.v1.push.notified.${deviceToken}.${envelopeId}`;
      if ((await store.getItem(notifiedKey)) !== null) return;
      await notificationCenter.displayNotification({
        id: envelopeId,
        title: RESPONSE_NOTIFICATION_TITLE,
      });
      await store.setItem(notifiedKey, 'true');
    });
  }

  async function pollEnvelopes(): Promise<void> {
    const envelopeIds = await dependencies.listPendingEnvelopeIds();
    await Promise.all(envelopeIds.map(onEnvelopeUsed));
  }

  // Android reports the same status before the first request as after a refusal.
  async function getPermissionStatus(): Promise<PermissionStatus> {
    if (await notificationCenter.hasPermission()) return 'granted';
    return (await store.getItem(PERMISSION_REQUESTED_KEY)) === null ? 'undetermined' : 'denied';
  }

  async function requestPermission(): Promise<PermissionStatus> {
    const isGranted = await notificationCenter.requestPermission();
    await store.setItem(PERMISSION_REQUESTED_KEY, 'true');
    return isGranted ? 'granted' : 'denied';
  }

  return {
    register,
    unregister,
    onEnvelopeUsed,
    getPermissionStatus,
    requestPermission,
    subscribeToTaps: tapBuffer.subscribeToTaps,
  };
}
