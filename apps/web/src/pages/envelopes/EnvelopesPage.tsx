import {
  describeEnvelopeTiming,
  ENVELOPE_STATE_TEXTS,
  getEnvelopeState,
  getEnvelopeTitle,
} from '@ebbkey/client';
import { useClockValue, useEnvelopes } from '@ebbkey/client/react';
import { ENVELOPE_STATES, SECRET_TYPE_BY_REQUEST_KIND, type Envelope } from '@ebbkey/shared';
import { Mail } from 'lucide-react';
import { memo, type ReactNode } from 'react';
import { ClockText } from '../../components/ClockText';
import { EmptyState } from '../../components/EmptyState';
import { ListRow, RowSummary } from '../../components/ListRow';
import { NewItemLink } from '../../components/NewItemLink';
import { SECRET_TYPE_ICONS } from '../../components/secret-type-icons';
import { SplitView } from '../../components/SplitView';
import { StateFilter } from '../../components/StateFilter';
import { StatusName } from '../../components/StatusName';
import { useAppliedFilter } from '../../components/use-applied-filter';
import { useSearchParameter } from '../../components/use-search-parameter';
import { VirtualList } from '../../components/VirtualList';
import { NotificationBanner } from './NotificationBanner';

export function EnvelopesPage(): ReactNode {
  const envelopes = useEnvelopes();
  const [stateParameter, setStateParameter] = useSearchParameter('state');
  const state = ENVELOPE_STATES.find((candidate) => candidate === stateParameter);
  useAppliedFilter(envelopes, { state });

  return (
    <SplitView
      title="Envelopes"
      placeholder="Select an envelope to copy its link, or to approve its response."
      headerActions={
        <NewItemLink to="/envelopes/new" variant="secondary" isCompact>
          New envelope
        </NewItemLink>
      }
      filters={
        <>
          <StateFilter
            stateTexts={ENVELOPE_STATE_TEXTS}
            value={state}
            onChange={setStateParameter}
          />
          <NotificationBanner />
        </>
      }
    >
      <VirtualList
        key={state}
        label="Envelopes"
        list={envelopes}
        emptyState={
          <EmptyState
            icon={Mail}
            title={state === undefined ? 'No envelopes yet' : 'No matching envelopes'}
            description="Ask someone for a password, credentials or a file. They need no account."
          >
            <NewItemLink to="/envelopes/new" variant="secondary">
              Request a secret
            </NewItemLink>
          </EmptyState>
        }
        renderRow={(envelope, tabIndex) => <EnvelopeRow envelope={envelope} tabIndex={tabIndex} />}
      />
    </SplitView>
  );
}

interface EnvelopeRowProps {
  envelope: Envelope;
  tabIndex: number;
}

const EnvelopeRow = memo(function EnvelopeRow({ envelope, tabIndex }: EnvelopeRowProps) {
  const state = useClockValue((nowMs) => getEnvelopeState(envelope, nowMs));
  return (
    <ListRow
      id={envelope.id}
      icon={SECRET_TYPE_ICONS[SECRET_TYPE_BY_REQUEST_KIND[envelope.requestKind]]}
      title={getEnvelopeTitle(envelope)}
      tabIndex={tabIndex}
      isMuted={state === 'rejected' || state === 'expired'}
    >
      <RowSummary>
        <strong>
          <StatusName status={ENVELOPE_STATE_TEXTS[state]} />
        </strong>
        <ClockText format={(nowMs) => describeEnvelopeTiming(envelope, nowMs)} />
      </RowSummary>
    </ListRow>
  );
});
