import { useAccount, useSession } from '@ebbkey/client/react';
import { useEffect, type ReactNode } from 'react';
import { ErrorState, LoadingState } from './StateViews';

/** Renders `children` once the account is known, and reloads it in case an admin has changed it. */
export function RequireAccount({ children }: { children: ReactNode }): ReactNode {
  const { refreshAccount } = useSession().account;
  const { isLoaded, errorMessage } = useAccount();
  useEffect(() => void refreshAccount(), [refreshAccount]);

  if (isLoaded) return children;
  if (errorMessage === null) return <LoadingState />;
  return <ErrorState message={errorMessage} onRetry={() => void refreshAccount()} />;
}
