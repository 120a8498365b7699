import { CONFIRMATIONS, describeRevokedSessions, getMemberName } from '@ebbkey/client';
import { useAccount, useSession } from '@ebbkey/client/react';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { Button } from '../../components/Button';
import { ConfirmButton } from '../../components/ConfirmButton';
import { ItemRow, Section } from '../../components/Section';
import { showToast } from '../../components/toast-store';

export function AccountSection(): ReactNode {
  const session = useSession();
  const { user } = useAccount();
  const navigate = useNavigate();

  function signOut(): void {
    // The next sign-in continues at the current URL, and should start on Secrets.
    void navigate('/');
    void session.signOut();
  }

  async function signOutOtherDevices(): Promise<void> {
    const { revokedCount } = await session.signOutOtherDevices();
    showToast({ tone: 'success', title: describeRevokedSessions(revokedCount) });
  }

  async function deleteAccount(): Promise<void> {
    await session.deleteAccount();
    await navigate('/');
  }

  return (
    <Section title="Account">
      <ul>
        <ItemRow title={getMemberName(user)} description={`Signed in to ${location.host}`}>
          <Button isCompact onClick={signOut}>
            Sign out
          </Button>
        </ItemRow>
        <ItemRow title="Other devices" description="For a lost phone or a shared computer.">
          <ConfirmButton
            isCompact
            confirmation={CONFIRMATIONS.signOutOtherDevices}
            isReversible
            onConfirm={signOutOtherDevices}
          >
            Sign out other devices
          </ConfirmButton>
        </ItemRow>
        <ItemRow title="Your data" description="Destroy your secrets and close the account.">
          <ConfirmButton
            variant="danger"
            isCompact
            confirmation={CONFIRMATIONS.deleteAccount}
            onConfirm={deleteAccount}
          >
            Delete account
          </ConfirmButton>
        </ItemRow>
      </ul>
    </Section>
  );
}
