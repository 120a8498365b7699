import { getLockAction } from '@ebbkey/client';
import { useClockValue, useIsOffline } from '@ebbkey/client/react';
import type { Secret } from '@ebbkey/shared';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { LOCK_ACTIONS } from '../../components/locking/lock-actions';
import { useLocking } from '../../components/locking/LockProvider';

/** Lock or Unlock; nothing if the secret allows neither. */
export function LockButton({ secret }: { secret: Secret }): ReactNode {
  const isOffline = useIsOffline();
  const { pendingIds, requestLockAction } = useLocking();
  const action = useClockValue((nowMs) => getLockAction(secret, nowMs));
  if (action === null) return null;

  const { label, pendingLabel, icon } = LOCK_ACTIONS[action];
  const isPending = pendingIds.includes(secret.id);
  return (
    <Button
      label={isPending ? pendingLabel : label}
      icon={icon}
      isPending={isPending}
      isDisabled={isOffline}
      onPress={() => requestLockAction(secret, action)}
    />
  );
}
