import { explainLockResult, explainSecretState, getSecretState } from '@ebbkey/client';
import { useSession } from '@ebbkey/client/react';
import type { Secret } from '@ebbkey/shared';
import { Lock } from 'lucide-react';
import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';

export type LockAction = 'lock' | 'unlock';

interface LockNoticeProps {
  secret: Secret;
  /** The last change that the user asked for in this row, and why it failed. */
  requestedAction: LockAction | null;
  errorMessage: string | null;
}

/** Reports the result of Lock or Unlock, and explains a lock that the owner did not ask for. */
export function LockNotice({ secret, requestedAction, errorMessage }: LockNoticeProps): ReactNode {
  const nowMs = useSession().getNowMs();
  const state = getSecretState(secret, nowMs);

  if (state !== 'locked') {
    if (requestedAction !== 'lock' || errorMessage === null) return null;
    const title = state === 'active' ? 'Not locked. The link may still open.' : 'Not locked';
    return <Notice ref={scrollIntoView} severity="danger" title={title} detail={errorMessage} />;
  }
  if (requestedAction === 'unlock' && errorMessage !== null) {
    return (
      <Notice ref={scrollIntoView} severity="danger" title="Still locked" detail={errorMessage} />
    );
  }
  if (secret.lockReason !== 'owner') {
    const explanation = explainSecretState(secret, nowMs);
    return explanation && <Notice severity="warning" icon={<Lock />} {...explanation} />;
  }
  if (requestedAction !== 'lock') return null;
  const lockResult = explainLockResult(secret, nowMs);
  return <Notice ref={scrollIntoView} severity="warning" icon={<Lock />} {...lockResult} />;
}

/** Under the last visible row, a result would otherwise appear outside the scrollport. */
function scrollIntoView(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'nearest' });
}
