import type { Client, Session, Unsubscribe } from '@ebbkey/client';
import type { Envelope } from '@ebbkey/shared';
import type { PushService } from '../services';
import { watchSession } from '../watch-session';

/** Registers `push` while signed in, and reports each response that the live updates bring. */
export function connectPushService(client: Client, push: PushService): Unsubscribe {
  let stopWatchingEnvelopes: Unsubscribe | undefined;

  const stopWatchingSession = watchSession(client, (session) => {
    stopWatchingEnvelopes?.();
    if (session === null) {
      push.unregister().catch(logPushError);
      return;
    }
    push.register(session.account.store.getState().user.id).catch(logPushError);
    stopWatchingEnvelopes = watchSubmittedEnvelopes(session, (envelopeId) => {
      push.onEnvelopeUsed(envelopeId).catch(logPushError);
    });
  });

  return () => {
    stopWatchingSession();
    stopWatchingEnvelopes?.();
  };
}

function watchSubmittedEnvelopes(
  { envelopes }: Session,
  listener: (envelopeId: string) => void,
): Unsubscribe {
  const reportedIds = new Set<string>();

  function reportIfSubmitted(envelope: Envelope | null): void {
    if (envelope?.state !== 'submitted' || reportedIds.has(envelope.id)) return;
    reportedIds.add(envelope.id);
    listener(envelope.id);
  }

  // The list holds what a refresh finds; itemStore also holds updates that the list's filter hides.
  const subscriptions = [
    envelopes.store.subscribe(({ items }) => items.forEach(reportIfSubmitted)),
    envelopes.itemStore.subscribe((itemsById) => itemsById.forEach(reportIfSubmitted)),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** The Envelopes tab lists every pending response, so a failed notification is only logged. */
function logPushError(error: unknown): void {
  console.warn('PushService call failed', error);
}
