import { MEMBERSHIP_EXPLANATION } from '@ebbkey/client';
import { useAccount, useAction, useIsOffline, useSession } from '@ebbkey/client/react';
import type { InvitationPreview } from '@ebbkey/shared';
import { Building2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/Notice';
import { showToast } from '../../components/toast-store';
import text from '../../styles/text.module.css';

export interface PreviewedInvitation extends InvitationPreview {
  /** The invitation's link or token. */
  invitationText: string;
}

interface InvitationPromptProps extends PreviewedInvitation {
  /** Called after the user has accepted or declined. */
  onClose: () => void;
}

export function InvitationPrompt(props: InvitationPromptProps): ReactNode {
  const { invitationText, organisationName, onClose } = props;
  const { organisation } = useSession();
  const { user } = useAccount();
  const isOffline = useIsOffline();
  const { runAction, isPending, errorMessage } = useAction();

  async function acceptInvitation(): Promise<void> {
    await organisation.acceptInvitation(invitationText);
    showToast({ tone: 'success', title: `You joined ${organisationName}` });
    onClose();
  }

  return (
    <EmptyState
      icon={Building2}
      title={`Join ${organisationName}?`}
      description={MEMBERSHIP_EXPLANATION}
    >
      <ErrorNotice title="Not joined" message={errorMessage} />
      <Button
        variant="primary"
        disabled={isOffline}
        isPending={isPending}
        onClick={() => runAction(acceptInvitation)}
      >
        Accept invitation
      </Button>
      <Button variant="quiet" onClick={onClose}>
        Not now
      </Button>
      {user.email !== null && <span className={text.caption}>Signed in as {user.email}</span>}
    </EmptyState>
  );
}
