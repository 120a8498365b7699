import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from './context';

/** The envelopes that await approval, whatever the list's filter; `null` until they have loaded. */
export function usePendingEnvelopeIds(): string[] | null {
  return useStore(
    useSession().envelopes.pending.store,
    useShallow(({ status, items }) => (status === 'loading' ? null : items.map(({ id }) => id))),
  );
}
