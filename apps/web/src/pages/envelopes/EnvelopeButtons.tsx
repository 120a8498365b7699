import { CONFIRMATIONS } from '@ebbkey/client';
import { useSession } from '@ebbkey/client/react';
import type { ReactNode } from 'react';
import { useNavigate, type To } from 'react-router';
import { ConfirmButton } from '../../components/ConfirmButton';
import { showToast } from '../../components/toast-store';

export function RejectButton({ envelopeId }: { envelopeId: string }): ReactNode {
  const { envelopes } = useSession();
  return (
    <ConfirmButton
      variant="danger"
      confirmation={CONFIRMATIONS.rejectResponse}
      onConfirm={() => envelopes.rejectEnvelope(envelopeId)}
    >
      Reject
    </ConfirmButton>
  );
}

interface DeleteEnvelopeButtonProps {
  envelopeId: string;
  listPath: To;
}

export function DeleteEnvelopeButton({
  envelopeId,
  listPath,
}: DeleteEnvelopeButtonProps): ReactNode {
  const { envelopes } = useSession();
  const navigate = useNavigate();

  async function deleteEnvelope(): Promise<void> {
    await envelopes.deleteEnvelope(envelopeId);
    showToast({ tone: 'success', title: 'Envelope deleted' });
    await navigate(listPath, { replace: true });
  }

  return (
    <ConfirmButton
      variant="danger"
      confirmation={CONFIRMATIONS.deleteEnvelope}
      onConfirm={deleteEnvelope}
    >
      Delete
    </ConfirmButton>
  );
}
