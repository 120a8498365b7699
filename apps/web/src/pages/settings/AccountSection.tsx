import { useAccount, useSession } from '@ebbkey/client/react';
import { formatCount } from '@ebbkey/shared';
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
    const title =
      revokedCount === 0
        ? 'No other device was signed in'
        : `Signed out ${formatCount(revokedCount, 'other device')}`;
    showToast({ tone: 'success', title });
  }

  async function deleteAccount(): Promise<void> {
    await session.deleteAccount();
    await navigate('/');
  }

  return (
    <Section title="Account">
      <ul>
        <ItemRow
          title={user.email ?? 'No email address'}
          description={`Signed in to ${location.host}`}
        >
          <Button isCompact onClick={signOut}>
            Sign out
          </Button>
        </ItemRow>
        <ItemRow title="Other devices" description="For a lost phone or a shared computer.">
          <ConfirmButton
            isCompact
            confirmation={{
              title: 'Sign out other devices?',
              message: 'Every other phone, browser and extension will have to sign in again.',
              confirmLabel: 'Sign them out',
              isReversible: true,
            }}
            failureTitle="Not signed out"
            onConfirm={signOutOtherDevices}
          >
            Sign out other devices
          </ConfirmButton>
        </ItemRow>
        <ItemRow title="Your data" description="Destroy your secrets and close the account.">
          <ConfirmButton
            variant="danger"
            isCompact
            confirmation={{
              title: 'Delete your account?',
              message:
                'All your secrets, envelopes and access logs are destroyed, and every link stops working. This can’t be undone.',
              confirmLabel: 'Delete account',
            }}
            failureTitle="Not deleted"
            onConfirm={deleteAccount}
          >
            Delete account
          </ConfirmButton>
        </ItemRow>
      </ul>
    </Section>
  );
}
