import { CONFIRMATIONS, describeRevokedSessions, getMemberName } from '@ebbkey/client';
import { useAccount, useSession } from '@ebbkey/client/react';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ConfirmAction } from '../../components/ConfirmAction';
import { DetailRow } from '../../components/DetailRow';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { showToast } from '../../components/Toast';

export function AccountScreen(): ReactNode {
  const session = useSession();
  const { user } = useAccount();

  async function signOutOtherDevices(): Promise<void> {
    const { revokedCount } = await session.signOutOtherDevices();
    showToast({ title: describeRevokedSessions(revokedCount) });
  }

  return (
    <Screen
      title="Account"
      footer={
        <Button
          label="Sign out"
          variant="secondary"
          icon={LogOut}
          onPress={() => void session.signOut()}
        />
      }
    >
      <DetailRow label="Email" value={getMemberName(user)} />
      <DetailRow label="Instance" value={session.instanceUrl} isMonospace />
      <Section label="Security" hasRows>
        <ConfirmAction
          texts={CONFIRMATIONS.signOutOtherDevices}
          onConfirm={signOutOtherDevices}
          renderTrigger={(triggerProps) => (
            <ListRow
              title="Sign out other devices"
              detail="For a lost phone or a shared computer"
              leading={<Icon icon={MonitorSmartphone} />}
              {...triggerProps}
            />
          )}
        />
        <ConfirmAction
          texts={CONFIRMATIONS.deleteAccount}
          onConfirm={session.deleteAccount}
          renderTrigger={(triggerProps) => (
            <ListRow
              title="Delete account"
              titleColor="danger"
              detail="Destroys all your secrets"
              leading={<Icon icon={Trash} color="danger" />}
              {...triggerProps}
            />
          )}
        />
      </Section>
    </Screen>
  );
}
