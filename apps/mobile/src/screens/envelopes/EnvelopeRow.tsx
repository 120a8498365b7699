import {
  describeEnvelopeTiming,
  ENVELOPE_STATE_TEXTS,
  getEnvelopeState,
  getEnvelopeTitle,
} from '@ebbkey/client';
import { useClockValue } from '@ebbkey/client/react';
import { SECRET_TYPE_BY_REQUEST_KIND, type Envelope } from '@ebbkey/shared';
import type { ReactNode } from 'react';
import { ItemSummary } from '../../components/ItemSummary';
import { useRowStyles } from '../../components/Row';
import { SECRET_TYPE_ICONS } from '../../components/secret-type-icons';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../navigation/routes';

export function EnvelopeRow({ envelope }: { envelope: Envelope }): ReactNode {
  const navigation = useAppNavigation();
  const rowStyles = useRowStyles();
  const state = useClockValue((nowMs) => getEnvelopeState(envelope, nowMs));
  return (
    <Touchable
      onPress={() => navigation.navigate('EnvelopeDetail', { envelopeId: envelope.id })}
      style={[rowStyles.row, rowStyles.divider]}
    >
      <ItemSummary
        icon={SECRET_TYPE_ICONS[SECRET_TYPE_BY_REQUEST_KIND[envelope.requestKind]]}
        title={getEnvelopeTitle(envelope)}
        color={state === 'rejected' || state === 'expired' ? 'textMuted' : 'text'}
        status={ENVELOPE_STATE_TEXTS[state]}
        formatTiming={(nowMs) => describeEnvelopeTiming(envelope, nowMs)}
      />
    </Touchable>
  );
}
