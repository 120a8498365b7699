import { RESPONSE_NOTIFICATION_TITLE } from '@ebbkey/client';
import { useEffect, useRef } from 'react';
import { useNavigate } from 'react-router';
import { showSystemNotification } from '../browser/notifications';
import { showToast } from '../components/toast-store';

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
      showToast({ tone: 'warning', title: RESPONSE_NOTIFICATION_TITLE, path });
      showSystemNotification(RESPONSE_NOTIFICATION_TITLE, id, () => void navigate(path));
    }
  }, [pendingIds, navigate]);
}
