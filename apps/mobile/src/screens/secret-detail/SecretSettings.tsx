import { describeSecretExpiry, describeSecretProtections, formatDateTime } from '@ebbkey/client';
import { useAccount, useClockValue } from '@ebbkey/client/react';
import type { Secret } from '@ebbkey/shared';
import type { ReactNode } from 'react';
import { DetailRow } from '../../components/DetailRow';
import { Section } from '../../components/Section';
import { useLabels } from '../../components/use-labels';

/** On a narrow phone, the app bar cuts off a title of more characters than this. */
const APP_BAR_TITLE_LENGTH = 20;

export function SecretSettings({ secret }: { secret: Secret }): ReactNode {
  const { title, emailCheck, requireKeyIds, ipAllow } = secret;
  const { securityKeys } = useAccount();
  const labels = useLabels(secret.labelIds);
  const expiry = useClockValue((nowMs) => describeSecretExpiry(secret, nowMs));
  const creationTime = useClockValue((nowMs) => formatDateTime(secret.createdAt, nowMs));
  const keyNames = requireKeyIds.map(
    (keyId) => securityKeys.find(({ id }) => id === keyId)?.name ?? 'Removed key',
  );

  return (
    <Section label="Settings" hasRows>
      {title !== null && title.length > APP_BAR_TITLE_LENGTH && (
        <DetailRow label="Title" value={title} />
      )}
      <DetailRow label="Opens" value={`${secret.openCount} of ${secret.maxOpens}`} />
      <DetailRow label="Created" value={creationTime} />
      <DetailRow label="Expires" value={expiry} />
      <DetailRow label="Protection" value={describeSecretProtections(secret)} />
      {emailCheck !== null && <DetailRow label="Code sent to" value={emailCheck} />}
      {keyNames.length > 0 && <DetailRow label="Security keys" value={keyNames.join('\n')} />}
      <DetailRow
        label="Allowed IP addresses"
        value={ipAllow.join('\n') || 'Any'}
        isMonospace={ipAllow.length > 0}
      />
      {labels.length > 0 && (
        <DetailRow label="Labels" value={labels.map(({ name }) => name).join(', ')} />
      )}
    </Section>
  );
}
