import { useState } from 'react';

export type PermissionStatus = NotificationPermission | 'unsupported';

/** Safari on iOS defines `Notification` only for a site that was added to the Home Screen. */
function getPermissionStatus(): PermissionStatus {
  return 'Notification' in window ? Notification.permission : 'unsupported';
}

export function useNotificationPermission(): [PermissionStatus, () => void] {
  const [status, setStatus] = useState(getPermissionStatus);
  return [status, () => void Notification.requestPermission().then(setStatus)];
}

/** The browser shows one notification per `tag`, however many tabs ask for it. */
export function showSystemNotification(title: string, tag: string, onClick: () => void): void {
  if (getPermissionStatus() !== 'granted') return;
  try {
    const notification = new Notification(title, { tag });
    notification.addEventListener('click', () => {
      window.focus();
      notification.close();
      onClick();
    });
  } catch (error) {
    // Chrome on Android grants the permission, but shows notifications only for a service worker.
    console.warn('the Notification constructor failed', error);
  }
}
