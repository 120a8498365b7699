import { useAction, useIsOffline, useSession } from '@ebbkey/client/react';
import { WifiOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { Notice } from './Notice';
import { LoadingMessage } from './Spinner';

/** Stands in for data that has not arrived: progress while `errorMessage` is `null`, else Retry. */
export function LoadStatus({ errorMessage }: { errorMessage: string | null }): ReactNode {
  const { refreshAll } = useSession();
  const isOffline = useIsOffline();
  const { runAction, isPending } = useAction();

  if (errorMessage === null) return <LoadingMessage />;
  if (isOffline) {
    return (
      <Notice icon={WifiOff} title="Not available offline">
        It will load when you’re connected again.
      </Notice>
    );
  }
  const retryButton = (
    <Button isCompact isPending={isPending} onClick={() => runAction(refreshAll)}>
      Retry
    </Button>
  );
  return (
    <Notice tone="danger" title="Couldn’t load" action={retryButton}>
      {errorMessage}
    </Notice>
  );
}
