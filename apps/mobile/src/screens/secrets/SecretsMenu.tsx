import { CONFIRMATIONS, describeLockedCount } from '@ebbkey/client';
import { useIsOffline, useSession } from '@ebbkey/client/react';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import History from 'lucide-react-native/icons/history';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { showToast } from '../../components/Toast';
import { useAppNavigation } from '../../navigation/routes';

export function SecretsMenu(): ReactNode {
  const navigation = useAppNavigation();
  const { secrets } = useSession();
  const isOffline = useIsOffline();
  const [isOpen, setIsOpen] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  function openMenu(): void {
    setIsConfirming(false);
    setIsOpen(true);
  }

  function openDeletedSecrets(): void {
    setIsOpen(false);
    navigation.navigate('DeletedSecrets');
  }

  async function lockAllSecrets(): Promise<void> {
    const lockedCount = await secrets.lockAllSecrets();
    showToast({ title: describeLockedCount(lockedCount) });
  }

  const menu = (
    <>
      <ListRow
        title="Lock all"
        detail="Stop every active link at once"
        leading={<Icon icon={Lock} />}
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <ListRow
        title="Deleted secrets"
        detail="Access logs are kept for 30 days"
        leading={<Icon icon={History} />}
        onPress={openDeletedSecrets}
      />
      <Section>
        <Button label="Close" variant="secondary" onPress={() => setIsOpen(false)} />
      </Section>
    </>
  );

  return (
    <>
      <IconButton icon={EllipsisVertical} label="More options" onPress={openMenu} />
      <ConfirmSheet
        {...CONFIRMATIONS.lockAllSecrets}
        isOpen={isOpen}
        menu={isConfirming ? undefined : menu}
        onConfirm={lockAllSecrets}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
