import { ApiError, explainLockResult, getErrorMessage } from '@ebbkey/client';
import { useSession } from '@ebbkey/client/react';
import type { Secret } from '@ebbkey/shared';
import { createContext, useContext, useState, type ReactNode } from 'react';
import { showToast } from '../Toast';
import type { LockAction, LockFailure } from './lock-actions';
import { LockFailureSheet } from './LockFailureSheet';

interface Locking {
  /** The secrets whose request the server has not answered yet. */
  pendingIds: readonly string[];
  requestLockAction: (secret: Secret, action: LockAction) => void;
}

const LockContext = createContext<Locking | null>(null);

/** Sits above the navigator, so that a result is reported even after the user has left its screen. */
export function LockProvider({ children }: { children: ReactNode }): ReactNode {
  const { secrets, getNowMs } = useSession();
  const [pendingIds, setPendingIds] = useState<string[]>([]);
  const [failures, setFailures] = useState<LockFailure[]>([]);

  async function applyLockAction(id: string, action: LockAction): Promise<void> {
    if (action === 'unlock') {
      await secrets.unlockSecret(id);
      showToast({ title: 'Unlocked', detail: 'The link works again.' });
      return;
    }
    const lockedSecret = await secrets.lockSecret(id);
    const type = lockedSecret.openCount === 0 ? 'success' : 'warning';
    showToast({ ...explainLockResult(lockedSecret, getNowMs()), type });
  }

  function removeFailure(id: string): void {
    setFailures((current) => current.filter(({ secret }) => secret.id !== id));
  }

  function requestLockAction(secret: Secret, action: LockAction): void {
    if (pendingIds.includes(secret.id)) return;
    setPendingIds((current) => [...current, secret.id]);
    applyLockAction(secret.id, action)
      .then(() => removeFailure(secret.id))
      .catch((error: unknown) => {
        const isRetryable = error instanceof ApiError && error.isRetryable;
        const failure = { secret, action, message: getErrorMessage(error), isRetryable };
        removeFailure(secret.id);
        setFailures((current) => [failure, ...current]);
      })
      .finally(() => setPendingIds((current) => current.filter((id) => id !== secret.id)));
  }

  const [failure] = failures;
  return (
    <LockContext value={{ pendingIds, requestLockAction }}>
      {children}
      {failure && (
        <LockFailureSheet
          failure={failure}
          isRetrying={pendingIds.includes(failure.secret.id)}
          onRetry={() => requestLockAction(failure.secret, failure.action)}
          onClose={() => removeFailure(failure.secret.id)}
        />
      )}
    </LockContext>
  );
}

export function useLocking(): Locking {
  const locking = useContext(LockContext);
  if (locking === null) throw new Error('useLocking requires a LockProvider ancestor');
  return locking;
}
