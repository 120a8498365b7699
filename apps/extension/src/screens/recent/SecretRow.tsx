import {
  describeSecretTiming,
  getLockAction,
  getSecretState,
  getSecretTitle,
  SECRET_STATE_TEXTS,
} from '@ebbkey/client';
import { useAction, useClockValue, useIsOffline, useSession } from '@ebbkey/client/react';
import type { Secret, SecretType } from '@ebbkey/shared';
import { File, KeyRound, List, QrCode, UserKey, type LucideIcon } from 'lucide-react';
import { useState, type MouseEvent, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { LockNotice, type LockAction } from './LockNotice';

const TYPE_ICONS: Record<SecretType, LucideIcon> = {
  text: KeyRound,
  credentials: UserKey,
  file: File,
  qr: QrCode,
  structured: List,
};

const LOCK_ACTION_LABELS: Record<LockAction, string> = { lock: 'Lock', unlock: 'Unlock' };

export function SecretRow({ secret }: { secret: Secret }): ReactNode {
  const { lockSecret, unlockSecret } = useSession().secrets;
  const isOffline = useIsOffline();
  const state = useClockValue((nowMs) => getSecretState(secret, nowMs));
  const timing = useClockValue((nowMs) => describeSecretTiming(secret, nowMs));
  const lockAction = useClockValue((nowMs) => getLockAction(secret, nowMs));
  const [requestedAction, setRequestedAction] = useState<LockAction | null>(null);
  const { runAction, isPending, errorMessage } = useAction();

  function handleClick({ detail: clickCount }: MouseEvent): void {
    // On a fast connection, the second click of a double click would undo the first.
    if (clickCount > 1) return;
    runAction(() => {
      setRequestedAction(lockAction);
      return lockAction === 'lock' ? lockSecret(secret.id) : unlockSecret(secret.id);
    });
  }

  const title = getSecretTitle(secret);
  const stateText = SECRET_STATE_TEXTS[state];
  const TypeIcon = TYPE_ICONS[secret.type];
  return (
    <li className="secret" data-state={state}>
      <div className="secret-row">
        <span className="secret-icon">
          <TypeIcon />
        </span>
        <div className="secret-text">
          <h2 title={title}>{title}</h2>
          <p className="caption">
            <strong data-color={stateText.color}>{stateText.name}</strong> {timing}
          </p>
        </div>
        <span className="secret-opens mono" title="Opens used">
          {secret.openCount}/{secret.maxOpens}
        </span>
        {lockAction !== null && (
          <Button
            aria-label={`${LOCK_ACTION_LABELS[lockAction]} ${title}`}
            isPending={isPending}
            disabled={isOffline}
            onClick={handleClick}
          >
            {!isPending && LOCK_ACTION_LABELS[lockAction]}
          </Button>
        )}
      </div>
      <LockNotice secret={secret} requestedAction={requestedAction} errorMessage={errorMessage} />
    </li>
  );
}
