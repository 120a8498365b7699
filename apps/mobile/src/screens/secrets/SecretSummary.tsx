import {
  describeSecretTiming,
  getSecretState,
  getSecretTitle,
  isDestroyed,
  SECRET_STATE_TEXTS,
} from '@ebbkey/client';
import { useClockValue } from '@ebbkey/client/react';
import type { Secret } from '@ebbkey/shared';
import type { ReactNode } from 'react';
import { ItemSummary } from '../../components/ItemSummary';
import { LabelTags } from '../../components/LabelTags';
import { SECRET_TYPE_ICONS } from '../../components/secret-type-icons';
import { Text } from '../../components/Text';
import { useLabels } from '../../components/use-labels';

interface SecretSummaryProps {
  secret: Secret;
  /** Replaces the state while the server has yet to confirm a change. */
  pendingLabel?: string;
}

/** The content of a row in the Secrets list. */
export function SecretSummary({ secret, pendingLabel }: SecretSummaryProps): ReactNode {
  const { openCount, maxOpens } = secret;
  const labels = useLabels(secret.labelIds);
  const state = useClockValue((nowMs) => getSecretState(secret, nowMs));
  const color = isDestroyed(state) ? 'textMuted' : 'text';

  return (
    <>
      <ItemSummary
        icon={SECRET_TYPE_ICONS[secret.type]}
        title={getSecretTitle(secret)}
        color={color}
        status={
          pendingLabel ? { name: pendingLabel, color: 'textMuted' } : SECRET_STATE_TEXTS[state]
        }
        formatTiming={(nowMs) => describeSecretTiming(secret, nowMs)}
      >
        <LabelTags labels={labels} />
      </ItemSummary>
      <Text
        variant="monoCaption"
        color={color}
        aria-label={`${openCount} of ${maxOpens} opens used`}
      >
        {`${openCount}/${maxOpens}`}
      </Text>
    </>
  );
}
