import { useIsOffline, type ListResult } from '@ebbkey/client/react';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { LoadStatus } from './LoadStatus';
import { LoadingMessage } from './Spinner';

interface ListStatusProps {
  list: ListResult<unknown>;
  emptyState?: ReactNode;
}

/** What follows a list's rows: progress, a failure, the empty state or the next page's button. */
export function ListStatus({ list, emptyState }: ListStatusProps): ReactNode {
  const { items, status, nextCursor, errorMessage, loadNextPage } = list;
  const isOffline = useIsOffline();
  const isEmpty = items.length === 0;

  // The offline banner already explains why the rows may be outdated.
  if (isOffline && !isEmpty) return null;
  if (status === 'loading') return isEmpty && <LoadingMessage />;
  if (errorMessage !== null) return <LoadStatus errorMessage={errorMessage} />;
  if (nextCursor === null) return isEmpty && emptyState;
  return (
    <Button isCompact isPending={status === 'loading_more'} onClick={() => void loadNextPage()}>
      Show more
    </Button>
  );
}
