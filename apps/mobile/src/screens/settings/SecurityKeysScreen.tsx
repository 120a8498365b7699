import { canEditItem, CONFIRMATIONS, formatDateTime } from '@ebbkey/client';
import { useAccount, useSession } from '@ebbkey/client/react';
import Usb from 'lucide-react-native/icons/usb';
import type { ReactNode } from 'react';
import { RemoveButton } from '../../components/ConfirmAction';
import { ListRow } from '../../components/ListRow';
import type { ScreenProps } from '../../navigation/routes';
import { ItemListScreen } from './ItemListScreen';

export function SecurityKeysScreen({ navigation }: ScreenProps<'SecurityKeys'>): ReactNode {
  const { account, getNowMs } = useSession();
  const { user, securityKeys } = useAccount();
  return (
    <ItemListScreen
      title="Security keys"
      icon={Usb}
      explanation="Register a hardware key or passkey. A secret can then require the recipient to hold it."
      addLabel="Add security key"
      onAdd={() => navigation.navigate('AddSecurityKey')}
    >
      {securityKeys.map((securityKey) => (
        <ListRow
          key={securityKey.id}
          title={securityKey.name}
          detail={`Added ${formatDateTime(securityKey.createdAt, getNowMs())}`}
          value={securityKey.isShared ? 'Shared' : undefined}
          trailing={
            canEditItem(user, securityKey) && (
              <RemoveButton
                label={`Remove ${securityKey.name}`}
                texts={CONFIRMATIONS.removeSecurityKey}
                onConfirm={() => account.deleteSecurityKey(securityKey.id)}
              />
            )
          }
        />
      ))}
    </ItemListScreen>
  );
}
