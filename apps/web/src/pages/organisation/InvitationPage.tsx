import { useAction, useSession } from '@ebbkey/client/react';
import type { InvitationPreview } from '@ebbkey/shared';
import { MailX } from 'lucide-react';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useLocation, useNavigate } from 'react-router';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { LoadingMessage } from '../../components/Spinner';
import { InvitationPrompt } from './InvitationPrompt';

/** The target of an invitation email's link. Opening it joins nothing. */
export function InvitationPage(): ReactNode {
  const { hash } = useLocation();
  return (
    <Page title="Invitation">
      <LinkedInvitation key={hash} invitationText={hash} />
    </Page>
  );
}

function LinkedInvitation({ invitationText }: { invitationText: string }): ReactNode {
  const { previewInvitation } = useSession().organisation;
  const navigate = useNavigate();
  const [preview, setPreview] = useState<InvitationPreview | null>(null);
  const { runAction, errorMessage } = useAction();
  const loadPreview = useCallback(() => {
    runAction(() => previewInvitation(invitationText).then(setPreview));
  }, [invitationText, previewInvitation, runAction]);
  useEffect(() => loadPreview(), [loadPreview]);

  if (errorMessage !== null) {
    return (
      <EmptyState icon={MailX} title="This invitation can’t be opened" description={errorMessage}>
        <Button onClick={loadPreview}>Retry</Button>
      </EmptyState>
    );
  }
  if (preview === null) return <LoadingMessage />;
  return (
    <InvitationPrompt
      {...preview}
      invitationText={invitationText}
      onClose={() => void navigate('/organisation', { replace: true })}
    />
  );
}
