import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { listPendingEnvelopeIds } from '../session/stored-session';
import { useClient, useSession } from './context';

/** The envelopes that await approval, whatever the list's filter; `null` until they have loaded. */
export function usePendingEnvelopeIds(): string[] | null {
  const { secureStore } = useClient().platform;
  const { envelopes, refreshCountStore } = useSession();
  const changedEnvelopes = useStore(envelopes.itemStore);
  const refreshCount = useStore(refreshCountStore);
  const [pendingIds, setPendingIds] = useState<string[] | null>(null);

  useEffect(() => {
    let isCurrent = true;
    listPendingEnvelopeIds(secureStore).then(
      (ids) => {
        if (isCurrent) setPendingIds(ids);
      },
      // The envelope list reports the same failure, and the next refresh tries again.
      (error: unknown) => console.warn('listPendingEnvelopeIds failed', error),
    );
    return () => {
      isCurrent = false;
    };
  }, [secureStore, changedEnvelopes, refreshCount]);
  return pendingIds;
}
