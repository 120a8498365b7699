import type { OpenedSecret } from '@ebbkey/client';
import { useEnvelope, useSession } from '@ebbkey/client/react';
import MailX from 'lucide-react-native/icons/mail-x';
import { useState, type ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { EmptyState, ErrorState, LoadingState } from '../../components/StateViews';
import type { ScreenProps } from '../../navigation/routes';
import { EnvelopeView } from './EnvelopeView';
import { ResponseView } from './ResponseView';

/** The envelope, or its response in its place. The response exists only in this component's state. */
export function EnvelopeDetailScreen({ route }: ScreenProps<'EnvelopeDetail'>): ReactNode {
  const { refreshAll } = useSession();
  const { item: envelope, errorMessage } = useEnvelope(route.params.envelopeId);
  const [response, setResponse] = useState<OpenedSecret | null>(null);

  function renderPlaceholder(): ReactNode {
    if (envelope === null) {
      return <EmptyState icon={MailX} title="Envelope not found" detail="It has been deleted." />;
    }
    if (errorMessage === null) return <LoadingState />;
    return <ErrorState message={errorMessage} onRetry={() => void refreshAll()} />;
  }

  if (response !== null) return <ResponseView response={response} />;
  if (envelope) return <EnvelopeView envelope={envelope} onOpened={setResponse} />;
  return <Screen title="Envelope">{renderPlaceholder()}</Screen>;
}
