import { useSession } from '@ebbkey/client/react';
import { formatCount } from '@ebbkey/shared';
import { Lock } from 'lucide-react';
import type { ReactNode } from 'react';
import { ConfirmButton } from '../../components/ConfirmButton';
import { showToast } from '../../components/toast-store';

export function LockAllButton(): ReactNode {
  const { secrets } = useSession();

  async function lockAllSecrets(): Promise<void> {
    const lockedCount = await secrets.lockAllSecrets();
    const title =
      lockedCount === 0
        ? 'No active secrets to lock'
        : `Locked ${formatCount(lockedCount, 'secret')}`;
    showToast({ tone: 'success', title });
  }

  return (
    <ConfirmButton
      variant="quiet"
      isCompact
      icon={Lock}
      confirmation={{
        title: 'Lock all active secrets?',
        message: 'None of your links will open until you unlock them, one by one.',
        confirmLabel: 'Lock all',
        isReversible: true,
      }}
      failureTitle="Not locked"
      onConfirm={lockAllSecrets}
    >
      Lock all
    </ConfirmButton>
  );
}
