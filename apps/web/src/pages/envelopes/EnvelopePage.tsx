import { useEnvelope } from '@ebbkey/client/react';
import { MailX } from 'lucide-react';
import type { ReactNode } from 'react';
import { useLocation, useParams } from 'react-router';
import { EmptyState } from '../../components/EmptyState';
import { LoadStatus } from '../../components/LoadStatus';
import { Page } from '../../components/Page';
import { EnvelopeDetail } from './EnvelopeDetail';

export function EnvelopePage(): ReactNode {
  const { id = '' } = useParams();
  const { item: envelope, errorMessage } = useEnvelope(id);
  const backTo = { pathname: '..', search: useLocation().search };

  if (envelope) return <EnvelopeDetail envelope={envelope} backTo={backTo} />;
  return (
    <Page title="Envelope" backTo={backTo}>
      {envelope === null ? (
        <EmptyState
          icon={MailX}
          title="Envelope not found"
          description="It was deleted, or it belongs to another account."
        />
      ) : (
        <LoadStatus errorMessage={errorMessage} />
      )}
    </Page>
  );
}
