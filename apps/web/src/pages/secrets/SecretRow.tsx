import {
  describeSecretTiming,
  explainLockResult,
  getErrorMessage,
  getSecretState,
  getSecretTitle,
  isDestroyed,
  SECRET_STATE_TEXTS,
} from '@ebbkey/client';
import { useAction, useClockValue, useIsOffline, useSession } from '@ebbkey/client/react';
import type { Secret } from '@ebbkey/shared';
import { Lock } from 'lucide-react';
import { memo, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ClockText } from '../../components/ClockText';
import { LabelChips, useLabels } from '../../components/Labels';
import { ListRow, RowSummary } from '../../components/ListRow';
import { SECRET_TYPE_ICONS } from '../../components/secret-type-icons';
import { StatusName } from '../../components/StatusName';
import { showToast } from '../../components/toast-store';
import text from '../../styles/text.module.css';

interface SecretRowProps {
  secret: Secret;
  tabIndex: number;
}

export const SecretRow = memo(function SecretRow({ secret, tabIndex }: SecretRowProps) {
  const state = useClockValue((nowMs) => getSecretState(secret, nowMs));
  const labels = useLabels(secret.labelIds);
  const isOffline = useIsOffline();

  return (
    <ListRow
      id={secret.id}
      icon={SECRET_TYPE_ICONS[secret.type]}
      title={getSecretTitle(secret)}
      tabIndex={tabIndex}
      isMuted={isDestroyed(state)}
      counter={
        <>
          {secret.openCount}/{secret.maxOpens} <span className={text.visuallyHidden}>opens</span>
        </>
      }
      quickAction={
        state === 'active' && !isOffline && <RowLockButton secret={secret} tabIndex={tabIndex} />
      }
    >
      <RowSummary>
        <strong>
          <StatusName status={SECRET_STATE_TEXTS[state]} />
        </strong>
        <ClockText format={(nowMs) => describeSecretTiming(secret, nowMs)} />
      </RowSummary>
      {labels.length > 0 && <LabelChips labels={labels} />}
    </ListRow>
  );
});

function RowLockButton({ secret, tabIndex }: SecretRowProps): ReactNode {
  const { secrets, getNowMs } = useSession();
  const { runAction, isPending } = useAction();
  const title = getSecretTitle(secret);

  // The row may be unmounted before the server answers, so a toast reports either result.
  async function lockSecret(): Promise<void> {
    try {
      const lockedSecret = await secrets.lockSecret(secret.id);
      const tone = lockedSecret.openCount === 0 ? 'success' : 'warning';
      const result = explainLockResult(lockedSecret, getNowMs());
      showToast({ tone, title: `${result.title}: ${title}`, detail: result.detail });
    } catch (error) {
      showToast({ tone: 'danger', title: `Not locked: ${title}`, detail: getErrorMessage(error) });
    }
  }

  return (
    <Button
      isCompact
      icon={Lock}
      aria-label={`Lock ${title}`}
      tabIndex={tabIndex}
      isPending={isPending}
      onClick={() => runAction(lockSecret)}
    >
      Lock
    </Button>
  );
}
