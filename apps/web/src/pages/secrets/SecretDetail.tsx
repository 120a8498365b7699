import {
  CONFIRMATIONS,
  explainLockResult,
  explainSecretState,
  getLockAction,
  getSecretState,
  getSecretTitle,
} from '@ebbkey/client';
import { useAction, useClockValue, useIsOffline, useSession } from '@ebbkey/client/react';
import type { Secret } from '@ebbkey/shared';
import { Flame, Lock, LockOpen } from 'lucide-react';
import type { ReactNode } from 'react';
import { useNavigate, type To } from 'react-router';
import { Button } from '../../components/Button';
import { ConfirmButton } from '../../components/ConfirmButton';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { showToast } from '../../components/toast-store';
import { AccessLog } from './AccessLog';
import { SecretSettings } from './SecretSettings';

export function SecretDetail({ secret, backTo }: { secret: Secret; backTo: To }): ReactNode {
  const { secrets } = useSession();
  const navigate = useNavigate();
  const isOffline = useIsOffline();
  const lockAction = useClockValue((nowMs) => getLockAction(secret, nowMs));
  const lockRequest = useAction();
  const unlockRequest = useAction();

  function toggleLock(): void {
    if (lockAction === 'lock') {
      unlockRequest.clearError();
      lockRequest.runAction(() => secrets.lockSecret(secret.id));
    } else {
      lockRequest.clearError();
      unlockRequest.runAction(() => secrets.unlockSecret(secret.id));
    }
  }

  async function deleteSecret(): Promise<void> {
    await secrets.deleteSecret(secret.id);
    showToast({ tone: 'success', title: 'Secret deleted' });
    await navigate(backTo, { replace: true });
  }

  const actions = (
    <>
      {lockAction !== null && (
        <Button
          variant="primary"
          icon={lockAction === 'lock' ? Lock : LockOpen}
          disabled={isOffline}
          isPending={lockRequest.isPending || unlockRequest.isPending}
          onClick={({ detail: clickCount }) => {
            // On a fast network, the second click of a double click would undo the lock.
            if (clickCount <= 1) toggleLock();
          }}
        >
          {lockAction === 'lock' ? 'Lock' : 'Unlock'}
        </Button>
      )}
      <ConfirmButton
        variant="danger"
        confirmation={CONFIRMATIONS.deleteSecret}
        onConfirm={deleteSecret}
      >
        Delete
      </ConfirmButton>
    </>
  );

  return (
    <Page title={getSecretTitle(secret)} backTo={backTo} actions={actions}>
      {/* A request whose response was lost may still have succeeded, as a later refresh shows. */}
      {secret.state === 'locked' ? (
        <ErrorNotice title="Not unlocked" message={unlockRequest.errorMessage} />
      ) : (
        <ErrorNotice title="Not locked" message={lockRequest.errorMessage} />
      )}
      <StateNotice secret={secret} />
      <SecretSettings secret={secret} />
      <AccessLog secretId={secret.id} />
    </Page>
  );
}

/** Says why a secret is locked and whether it was opened first, or when it was destroyed. */
function StateNotice({ secret }: { secret: Secret }): ReactNode {
  const state = useClockValue((nowMs) => getSecretState(secret, nowMs));
  const nowMs = useSession().getNowMs();
  const explanation = explainSecretState(secret, nowMs);

  if (explanation === null) return null;
  return state === 'locked' ? (
    <Notice tone="warning" icon={Lock} title={explanation.title}>
      <p>{explanation.detail}</p>
      <p>{explainLockResult(secret, nowMs).detail}</p>
    </Notice>
  ) : (
    <Notice icon={Flame} title={explanation.title}>
      {explanation.detail}
    </Notice>
  );
}
