import { getLockAction } from '@ebbkey/client';
import { useClockValue, useIsOffline } from '@ebbkey/client/react';
import type { Secret } from '@ebbkey/shared';
import type { ReactNode } from 'react';
import { LOCK_ACTIONS } from '../../components/locking/lock-actions';
import { useLocking } from '../../components/locking/LockProvider';
import { useAppNavigation } from '../../navigation/routes';
import { SecretSummary } from './SecretSummary';
import { SwipeableRow } from './SwipeableRow';

export function SecretRow({ secret }: { secret: Secret }): ReactNode {
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const { pendingIds, requestLockAction } = useLocking();
  const lockAction = useClockValue((nowMs) => getLockAction(secret, nowMs));
  const isPending = pendingIds.includes(secret.id);
  const action = lockAction && {
    ...LOCK_ACTIONS[lockAction],
    onPress: () => requestLockAction(secret, lockAction),
  };

  return (
    <SwipeableRow
      itemId={secret.id}
      action={isOffline ? null : action}
      onPress={() => navigation.navigate('SecretDetail', { secretId: secret.id })}
    >
      <SecretSummary secret={secret} pendingLabel={isPending ? action?.pendingLabel : undefined} />
    </SwipeableRow>
  );
}
