import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import type { PermissionStatus } from '../services';
import { useServices } from '../services-context';

interface NotificationPermission {
  /** `null` until the system has answered. */
  status: PermissionStatus | null;
  /** Prompts if the system still allows it, and otherwise opens the system settings. */
  changePermission: () => void;
}

export function useNotificationPermission(): NotificationPermission {
  const { push, system } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useFocusEffect(
    useCallback(() => {
      const refreshStatus = (): void => void push.getPermissionStatus().then(setStatus);
      refreshStatus();
      // The user may be returning from the system settings.
      const subscription = AppState.addEventListener('change', refreshStatus);
      return () => subscription.remove();
    }, [push]),
  );

  function changePermission(): void {
    if (status === 'undetermined') void push.requestPermission().then(setStatus);
    else void system.openAppSettings();
  }

  return { status, changePermission };
}
