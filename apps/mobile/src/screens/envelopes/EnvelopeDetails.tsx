import { describeApprovedResponse, ENVELOPE_STATE_TEXTS, formatDateTime } from '@ebbkey/client';
import { useSession } from '@ebbkey/client/react';
import type { Envelope, EnvelopeState } from '@ebbkey/shared';
import type { ReactNode } from 'react';
import { DetailRow } from '../../components/DetailRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';

export function EnvelopeDetails({
  envelope,
  state,
}: {
  envelope: Envelope;
  state: EnvelopeState;
}): ReactNode {
  const { note, createdAt, submittedAt, expiresAt, deviceName } = envelope;
  const nowMs = useSession().getNowMs();
  return (
    <>
      {note !== '' && (
        <Section label="Note">
          <Text>{note}</Text>
        </Section>
      )}
      <Section label="Details" hasRows>
        <DetailRow label="State" value={ENVELOPE_STATE_TEXTS[state].name} />
        {state === 'approved' && (
          <DetailRow label="Response" value={describeApprovedResponse(envelope)} />
        )}
        <DetailRow label="Created" value={`${formatDateTime(createdAt, nowMs)} · ${deviceName}`} />
        {submittedAt !== null && (
          <DetailRow label="Submitted" value={formatDateTime(submittedAt, nowMs)} />
        )}
        {state !== 'approved' && state !== 'rejected' && (
          <DetailRow label="Expires" value={formatDateTime(expiresAt, nowMs)} />
        )}
      </Section>
    </>
  );
}
