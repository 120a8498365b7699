import {
  canViewResponseAgain,
  CONFIRMATIONS,
  describeMissingKey,
  getEnvelopeState,
  REQUEST_KIND_NAMES,
  type OpenedSecret,
} from '@ebbkey/client';
import {
  useAction,
  useClockValue,
  useEnvelopeLink,
  useIsOffline,
  useSession,
} from '@ebbkey/client/react';
import type { Envelope } from '@ebbkey/shared';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmButton } from '../../components/ConfirmAction';
import { ErrorText } from '../../components/ErrorText';
import { LeaveGuard } from '../../components/LeaveGuard';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toast';
import { useCloseScreen } from '../../navigation/use-close-screen';
import { useServices } from '../../services-context';
import { EnvelopeDetails } from './EnvelopeDetails';

interface EnvelopeViewProps {
  envelope: Envelope;
  onOpened: (response: OpenedSecret) => void;
}

export function EnvelopeView({ envelope, onOpened }: EnvelopeViewProps): ReactNode {
  const closeScreen = useCloseScreen();
  const { shareSheet } = useServices();
  const { envelopes } = useSession();
  const isOffline = useIsOffline();
  const state = useClockValue((nowMs) => getEnvelopeState(envelope, nowMs));
  const { item: link, errorMessage: keyError } = useEnvelopeLink(envelope.id);
  const { runAction, isPending, errorMessage } = useAction();
  const hasPrivateKey = typeof link === 'string';
  const isSubmitted = state === 'submitted';
  const canOpenResponse = isSubmitted || canViewResponseAgain(envelope);

  async function deleteEnvelope(): Promise<void> {
    await envelopes.deleteEnvelope(envelope.id);
    showToast({ title: 'Envelope deleted' });
    closeScreen();
  }

  const footer = (
    <>
      <ErrorText message={errorMessage ?? keyError} />
      {state === 'open' && hasPrivateKey && (
        <Button
          label="Share link"
          icon={Share}
          onPress={() => runAction(() => shareSheet.shareText(link))}
        />
      )}
      {canOpenResponse && (
        <Button
          label={isSubmitted ? 'Approve' : 'View again'}
          isPending={isPending}
          isDisabled={isOffline || !hasPrivateKey}
          onPress={() => runAction(() => envelopes.openResponse(envelope).then(onOpened))}
        />
      )}
      {isSubmitted ? (
        <ConfirmButton
          key="reject"
          label="Reject"
          texts={CONFIRMATIONS.rejectResponse}
          onConfirm={() => envelopes.rejectEnvelope(envelope.id)}
        />
      ) : (
        <ConfirmButton
          key="delete"
          label="Delete"
          texts={CONFIRMATIONS.deleteEnvelope}
          onConfirm={deleteEnvelope}
        />
      )}
    </>
  );

  return (
    <Screen title={`${REQUEST_KIND_NAMES[envelope.requestKind]} request`} footer={footer}>
      {link === null && (state === 'open' || canOpenResponse) && (
        <Banner
          icon={KeyRound}
          color="warning"
          title="The key isn’t on this phone"
          detail={describeMissingKey(envelope)}
        />
      )}
      {isSubmitted && hasPrivateKey && (
        <Banner
          icon={MailOpen}
          color="warning"
          title="A response is waiting"
          detail="Approve to decrypt it on this phone. Rejecting destroys it unread."
        />
      )}
      <EnvelopeDetails envelope={envelope} state={state} />
      <LeaveGuard isActive={isPending && state !== 'open'} texts={CONFIRMATIONS.leaveResponse} />
    </Screen>
  );
}
