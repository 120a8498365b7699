import { useAccount } from '@ebbkey/client/react';
import type { ReactNode } from 'react';
import { LoadStatus } from './LoadStatus';

/** Renders `children` once the policy, templates, labels and security keys have loaded. */
export function RequireAccount({ children }: { children: ReactNode }): ReactNode {
  const { isLoaded, errorMessage } = useAccount();
  return isLoaded ? children : <LoadStatus errorMessage={errorMessage} />;
}
