import { listPendingEnvelopeIds } from '@ebbkey/client';
import { useClient, useSession } from '@ebbkey/client/react';
import { useEffect, useRef, useState } from 'react';
import { useNavigate } from 'react-router';
import { useStore } from 'zustand';
import { showSystemNotification } from '../browser/notifications';
import { showToast } from '../components/toast-store';

const NOTIFICATION_TITLE = 'An envelope has a new response';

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

/** Announces, once each, the responses that arrive while the app is open. */
export function useResponseNotifications(pendingIds: string[] | null): void {
  const navigate = useNavigate();
  const knownIdsRef = useRef<string[] | null>(null);

  useEffect(() => {
    const knownIds = knownIdsRef.current;
    knownIdsRef.current = pendingIds;
    if (knownIds === null || pendingIds === null) return;
    for (const id of pendingIds.filter((pendingId) => !knownIds.includes(pendingId))) {
      const path = `/envelopes/${id}`;
      showToast({ tone: 'warning', title: NOTIFICATION_TITLE, path });
      showSystemNotification(NOTIFICATION_TITLE, id, () => void navigate(path));
    }
  }, [pendingIds, navigate]);
}
