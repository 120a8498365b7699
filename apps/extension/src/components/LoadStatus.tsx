import { useAction, useSession } from '@ebbkey/client/react';
import { CloudOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { Spinner } from './Spinner';

/** Stands where data is missing: a spinner or, given `errorMessage`, the failure with a retry. */
export function LoadStatus({ errorMessage }: { errorMessage: string | null }): ReactNode {
  const { refreshAll } = useSession();
  const { runAction, isPending } = useAction();
  if (errorMessage === null) {
    return (
      <div className="empty-state" role="status">
        <Spinner />
        <p>Loading…</p>
      </div>
    );
  }
  return (
    <div className="empty-state">
      <CloudOff />
      <h2>This didn’t load</h2>
      <p role="alert">{errorMessage}</p>
      <Button isPending={isPending} onClick={() => runAction(refreshAll)}>
        Try again
      </Button>
    </div>
  );
}
