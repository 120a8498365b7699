import type { ClientPlatform, Unsubscribe } from '../platform';
import { createChangeQueue } from './change-queue';
import { connectNotificationSocket } from './notification-socket';
import type { Session } from './session';

const OFFLINE_RETRY_INTERVAL_MS = 5_000;

/** Loads the session's data and keeps it current until unsubscribed. */
export function startLiveUpdates(platform: ClientPlatform, session: Session): Unsubscribe {
  const { connectionStore, refreshAll } = session;
  const enqueueChange = {
    secret: createChangeQueue({ refreshItem: session.secrets.refreshItem, refreshAll }),
    envelope: createChangeQueue({ refreshItem: session.envelopes.refreshItem, refreshAll }),
  };

  function connectSocket(): Unsubscribe {
    return connectNotificationSocket({
      createWebSocket: platform.createWebSocket,
      instanceUrl: session.instanceUrl,
      sessionToken: session.sessionToken,
      onNotification: (notification) => {
        if (notification.type === 'refresh') void refreshAll();
        else enqueueChange[notification.type](notification.id);
      },
      // The request gets a 401, which ends the session.
      onUnauthorized: () => void session.account.refreshAccount(),
    });
  }

  let disconnectSocket = connectSocket();
  let hasNetwork = true;
  const unsubscribeFromConnectivity = platform.subscribeToConnectivity((isConnected) => {
    hasNetwork = isConnected;
    if (!isConnected) {
      connectionStore.setState({ isOffline: true });
      return;
    }
    // A socket from an earlier network can look open although nothing reaches it.
    disconnectSocket();
    disconnectSocket = connectSocket();
    void refreshAll();
  });
  const retryTimer = setInterval(() => {
    // A response that was in flight when the network was lost has cleared `isOffline`.
    if (!hasNetwork || connectionStore.getState().isOffline) void refreshAll();
  }, OFFLINE_RETRY_INTERVAL_MS);
  void refreshAll();

  return () => {
    disconnectSocket();
    unsubscribeFromConnectivity();
    clearInterval(retryTimer);
  };
}
