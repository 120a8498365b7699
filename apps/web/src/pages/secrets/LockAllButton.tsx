import { CONFIRMATIONS, describeLockedCount } from '@ebbkey/client';
import { useSession } from '@ebbkey/client/react';
import { Lock } from 'lucide-react';
import type { ReactNode } from 'react';
import { ConfirmButton } from '../../components/ConfirmButton';
import { showToast } from '../../components/toast-store';

export function LockAllButton(): ReactNode {
  const { secrets } = useSession();

  async function lockAllSecrets(): Promise<void> {
    const lockedCount = await secrets.lockAllSecrets();
    showToast({ tone: 'success', title: describeLockedCount(lockedCount) });
  }

  return (
    <ConfirmButton
      variant="quiet"
      isCompact
      icon={Lock}
      confirmation={CONFIRMATIONS.lockAllSecrets}
      isReversible
      onConfirm={lockAllSecrets}
    >
      Lock all
    </ConfirmButton>
  );
}
