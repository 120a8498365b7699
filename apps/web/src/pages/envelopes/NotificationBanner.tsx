import { BellOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useNotificationPermission } from '../../browser/notifications';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';

export function NotificationBanner(): ReactNode {
  const [status, requestPermission] = useNotificationPermission();
  if (status === 'granted') return null;

  const action = status === 'default' && (
    <Button isCompact onClick={requestPermission}>
      Turn on
    </Button>
  );
  return (
    <Notice icon={BellOff} title="Notifications are off" action={action}>
      Responses still appear in this list.
    </Notice>
  );
}
