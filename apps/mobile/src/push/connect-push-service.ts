import type { Client, Unsubscribe } from '@ebbkey/client';
import type { PushService } from '../services';
import { watchSession } from '../watch-session';

/** Registers `push` while signed in, and reports every pending response. */
export function connectPushService(client: Client, push: PushService): Unsubscribe {
  let stopWatchingEnvelopes: Unsubscribe | undefined;

  const stopWatchingSession = watchSession(client, (session) => {
    stopWatchingEnvelopes?.();
    if (session === null) {
      push.unregister().catch(logPushError);
      return;
    }
    push.register(session.account.store.getState().user.id).catch(logPushError);
    stopWatchingEnvelopes = session.envelopes.pending.store.subscribe(({ items }) => {
      for (const { id } of items) push.onEnvelopeUsed(id).catch(logPushError);
    });
  });

  return () => {
    stopWatchingSession();
    stopWatchingEnvelopes?.();
  };
}

/** The Envelopes tab lists every pending response, so a failed notification is only logged. */
function logPushError(error: unknown): void {
  console.warn('PushService call failed', error);
}
