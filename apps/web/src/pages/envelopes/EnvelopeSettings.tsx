import { describeApprovedResponse, ENVELOPE_STATE_TEXTS, formatDateTime } from '@ebbkey/client';
import { useSession } from '@ebbkey/client/react';
import type { Envelope, EnvelopeState } from '@ebbkey/shared';
import type { ReactNode } from 'react';
import { DetailRow, Section } from '../../components/Section';
import { StatusName } from '../../components/StatusName';
import text from '../../styles/text.module.css';

interface EnvelopeSettingsProps {
  envelope: Envelope;
  state: EnvelopeState;
}

export function EnvelopeSettings({ envelope, state }: EnvelopeSettingsProps): ReactNode {
  const { note, createdAt, submittedAt, expiresAt, deviceName } = envelope;
  const nowMs = useSession().getNowMs();

  return (
    <>
      {note !== '' && (
        <Section title="Note">
          <p className={text.multiline}>{note}</p>
        </Section>
      )}
      <Section title="Details">
        <dl>
          <DetailRow name="State">
            <StatusName status={ENVELOPE_STATE_TEXTS[state]} />
          </DetailRow>
          {state === 'approved' && (
            <DetailRow name="Response">{describeApprovedResponse(envelope)}</DetailRow>
          )}
          <DetailRow name="Created">
            {formatDateTime(createdAt, nowMs)} · {deviceName}
          </DetailRow>
          {submittedAt !== null && (
            <DetailRow name="Submitted">{formatDateTime(submittedAt, nowMs)}</DetailRow>
          )}
          {state !== 'approved' && state !== 'rejected' && (
            <DetailRow name="Expires">{formatDateTime(expiresAt, nowMs)}</DetailRow>
          )}
        </dl>
      </Section>
    </>
  );
}
