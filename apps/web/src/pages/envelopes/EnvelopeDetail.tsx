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
import { KeyRound, MailOpen } from 'lucide-react';
import type { ReactNode } from 'react';
import type { To } from 'react-router';
import { useSensitiveState } from '../../browser/use-sensitive-state';
import { Button } from '../../components/Button';
import { CopyButton } from '../../components/CopyButton';
import { LeaveGuard } from '../../components/LeaveGuard';
import { LinkText } from '../../components/LinkReady';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Section } from '../../components/Section';
import { DeleteEnvelopeButton, RejectButton } from './EnvelopeButtons';
import { EnvelopeSettings } from './EnvelopeSettings';
import { PrivateKeyNotice } from './PrivateKeyNotice';
import { ResponseView } from './ResponseView';

export function EnvelopeDetail({
  envelope,
  backTo,
}: {
  envelope: Envelope;
  backTo: To;
}): ReactNode {
  const { envelopes } = useSession();
  const isOffline = useIsOffline();
  const state = useClockValue((nowMs) => getEnvelopeState(envelope, nowMs));
  const { item: link, errorMessage: keyError } = useEnvelopeLink(envelope.id);
  const [response, setResponse] = useSensitiveState<OpenedSecret>();
  const { runAction, isPending, errorMessage } = useAction();

  const canOpenResponse =
    response === null && (state === 'submitted' || canViewResponseAgain(envelope));
  const isKeyMissing = link === null && (state === 'open' || canOpenResponse);

  const actions = (
    <>
      {state === 'open' && link && (
        <CopyButton variant="primary" value={link}>
          Copy link
        </CopyButton>
      )}
      {canOpenResponse && (
        <Button
          variant="primary"
          disabled={isOffline || !link}
          isPending={isPending}
          onClick={() => runAction(() => envelopes.openResponse(envelope).then(setResponse))}
        >
          {state === 'submitted' ? 'Approve' : 'View again'}
        </Button>
      )}
      {state === 'submitted' ? (
        <RejectButton envelopeId={envelope.id} />
      ) : (
        <DeleteEnvelopeButton envelopeId={envelope.id} listPath={backTo} />
      )}
    </>
  );

  return (
    <Page
      title={`${REQUEST_KIND_NAMES[envelope.requestKind]} request`}
      backTo={backTo}
      actions={actions}
    >
      <ErrorNotice title="The response can’t be shown" message={errorMessage ?? keyError} />
      {isKeyMissing && (
        <Notice tone="warning" icon={KeyRound} title="The key is on another device">
          {describeMissingKey(envelope)}
        </Notice>
      )}
      {state === 'submitted' && link && (
        <Notice tone="warning" icon={MailOpen} title="A response is waiting">
          Approve to decrypt it in this browser. Rejecting destroys it unread.
        </Notice>
      )}
      {response === null ? (
        <LeaveGuard isActive={isPending} confirmation={CONFIRMATIONS.leaveResponse} />
      ) : (
        <ResponseView response={response} />
      )}
      {state === 'open' && link && (
        <Section title="Link">
          <LinkText link={link} />
          <PrivateKeyNotice />
        </Section>
      )}
      <EnvelopeSettings envelope={envelope} state={state} />
    </Page>
  );
}
