import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationCenter } from '../push/push-service';

const ANDROID_CHANNEL = {
  id: 'envelope-responses',
  name: 'Envelope responses',
  importance: AndroidImportance.HIGH,
};

export const notificationCenter: NotificationCenter = {
  hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
  requestPermission: async () => isAuthorized(await notifee.requestPermission()),

  async displayNotification({ id, title }) {
    const channelId = await notifee.createChannel(ANDROID_CHANNEL);
    await notifee.displayNotification({
      id,
      title,
      // Without a press action, a tap does not open the app.
      android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
      ios: { sound: 'default' },
    });
  },

  cancelNotifications: () => notifee.cancelAllNotifications(),

  setTapListener(listener) {
    function handleEvent({ type, detail }: Event): void {
      const notificationId = detail.notification?.id;
      if (type === EventType.PRESS && notificationId) listener(notificationId);
    }
    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent((event) => {
      handleEvent(event);
      return Promise.resolve();
    });
    // iOS reports the tap that launched the app as a foreground event.
    if (Platform.OS === 'android') {
      void notifee.getInitialNotification().then((detail) => {
        if (detail) handleEvent({ type: EventType.PRESS, detail });
      });
    }
  },
};

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}
