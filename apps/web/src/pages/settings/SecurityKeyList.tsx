import { canEditItem, CONFIRMATIONS, formatDateTime } from '@ebbkey/client';
import { useAccount, useSession } from '@ebbkey/client/react';
import { Usb } from 'lucide-react';
import type { ReactNode } from 'react';
import { ItemRow } from '../../components/Section';
import { DeleteItemButton } from './ItemButtons';
import { SettingsList } from './SettingsList';

export function SecurityKeyList(): ReactNode {
  const { account, getNowMs } = useSession();
  const { user, securityKeys } = useAccount();
  return (
    <SettingsList
      icon={Usb}
      emptyTitle="No security keys yet"
      description="Add a key and give it to someone. A secret can then open only with that key."
      addLabel="Add key"
      rows={securityKeys.map((securityKey) => (
        <ItemRow
          key={securityKey.id}
          title={securityKey.name}
          badge={securityKey.isShared ? 'Shared' : null}
          description={`Added ${formatDateTime(securityKey.createdAt, getNowMs())}`}
        >
          {canEditItem(user, securityKey) && (
            <DeleteItemButton
              aria-label={`Remove ${securityKey.name}`}
              confirmation={CONFIRMATIONS.removeSecurityKey}
              onConfirm={() => account.deleteSecurityKey(securityKey.id)}
            />
          )}
        </ItemRow>
      ))}
    />
  );
}
