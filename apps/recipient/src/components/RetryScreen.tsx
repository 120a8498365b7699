import { CloudOff } from 'lucide';
import type { ComponentChildren, VNode } from 'preact';
import { Button } from './Button';
import { Screen } from './Screen';

interface RetryScreenProps {
  message: string;
  isBusy: boolean;
  onRetry: () => void;
  children?: ComponentChildren;
}

/** Follows a failure that may be temporary: a network error, a 429 or a server error. */
export function RetryScreen({ message, isBusy, onRetry, children }: RetryScreenProps): VNode {
  return (
    <Screen
      icon={CloudOff}
      title="That didn’t get through"
      description={<span role="status">{isBusy ? 'Trying again…' : message}</span>}
      actions={
        <Button isBusy={isBusy} onClick={onRetry}>
          Retry
        </Button>
      }
    >
      {children}
    </Screen>
  );
}
