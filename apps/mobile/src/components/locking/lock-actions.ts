import type { Secret } from '@ebbkey/shared';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';

export const LOCK_ACTIONS = {
  lock: { label: 'Lock', pendingLabel: 'Locking…', failureTitle: 'Not locked', icon: Lock },
  unlock: {
    label: 'Unlock',
    pendingLabel: 'Unlocking…',
    failureTitle: 'Not unlocked',
    icon: LockOpen,
  },
};
export type LockAction = keyof typeof LOCK_ACTIONS;

export interface LockFailure {
  secret: Secret;
  action: LockAction;
  message: string;
  /** False once the server has refused for good, as when the secret is already exhausted. */
  isRetryable: boolean;
}
