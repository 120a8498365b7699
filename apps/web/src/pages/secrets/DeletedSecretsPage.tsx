import { formatShortId, formatTimeAgo } from '@ebbkey/client';
import { useDeletedSecrets } from '@ebbkey/client/react';
import { History } from 'lucide-react';
import type { ReactNode } from 'react';
import { ClockText } from '../../components/ClockText';
import { EmptyState } from '../../components/EmptyState';
import { ListRow, RowSummary } from '../../components/ListRow';
import { SplitView } from '../../components/SplitView';
import { VirtualList } from '../../components/VirtualList';

export function DeletedSecretsPage(): ReactNode {
  return (
    <SplitView
      title="Deleted secrets"
      backTo="/secrets"
      placeholder="Select a deleted secret to see its access log."
    >
      <VirtualList
        label="Deleted secrets"
        list={useDeletedSecrets()}
        emptyState={
          <EmptyState
            icon={History}
            title="No deleted secrets"
            description="When you delete a secret, its access log stays here for 30 days."
          />
        }
        renderRow={({ id, deletedAt }, tabIndex) => (
          <ListRow
            id={id}
            icon={History}
            title={`Secret · ${formatShortId(id)}`}
            tabIndex={tabIndex}
          >
            <RowSummary>
              <ClockText format={(nowMs) => `Deleted ${formatTimeAgo(deletedAt, nowMs)}`} />
            </RowSummary>
          </ListRow>
        )}
      />
    </SplitView>
  );
}
