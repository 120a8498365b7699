import {
  describeSecretExpiry,
  describeSecretProtections,
  formatDateTime,
  getSecretState,
  SECRET_STATE_TEXTS,
} from '@ebbkey/client';
import { useAccount, useClockValue } from '@ebbkey/client/react';
import { formatFileSize, SECRET_TYPE_NAMES, type Secret } from '@ebbkey/shared';
import type { ReactNode } from 'react';
import { ClockText } from '../../components/ClockText';
import { LabelChips, useLabels } from '../../components/Labels';
import { DetailRow, Section } from '../../components/Section';
import { StatusName } from '../../components/StatusName';

export function SecretSettings({ secret }: { secret: Secret }): ReactNode {
  const { type, emailCheck, requireKeyIds, ipAllow } = secret;
  const state = useClockValue((nowMs) => getSecretState(secret, nowMs));
  const labels = useLabels(secret.labelIds);
  const { securityKeys } = useAccount();
  const keyNames = requireKeyIds.map(
    (keyId) => securityKeys.find(({ id }) => id === keyId)?.name ?? 'Removed key',
  );

  return (
    <Section title="Settings">
      <dl>
        <DetailRow name="State">
          <StatusName status={SECRET_STATE_TEXTS[state]} />
        </DetailRow>
        <DetailRow name="Opens">
          {secret.openCount} of {secret.maxOpens}
        </DetailRow>
        <DetailRow name="Expires">
          <ClockText format={(nowMs) => describeSecretExpiry(secret, nowMs)} />
        </DetailRow>
        <DetailRow name="Protection">{describeSecretProtections(secret)}</DetailRow>
        {emailCheck !== null && <DetailRow name="Recipient">{emailCheck}</DetailRow>}
        {keyNames.length > 0 && <DetailRow name="Security keys">{keyNames.join(', ')}</DetailRow>}
        <DetailRow name="Allowed IP addresses">
          {ipAllow.length === 0 ? 'Any' : <code>{ipAllow.join(', ')}</code>}
        </DetailRow>
        <DetailRow name="Type">
          {SECRET_TYPE_NAMES[type]}
          {type === 'file' && ` · ${formatFileSize(secret.sizeBytes)}`}
        </DetailRow>
        <DetailRow name="Created">
          <ClockText format={(nowMs) => formatDateTime(secret.createdAt, nowMs)} />
        </DetailRow>
        {labels.length > 0 && (
          <DetailRow name="Labels">
            <LabelChips labels={labels} />
          </DetailRow>
        )}
      </dl>
    </Section>
  );
}
