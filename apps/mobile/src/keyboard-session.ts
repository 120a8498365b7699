import type { Client, Unsubscribe } from '@ebbkey/client';
import type { KeyboardService } from './services';
import { watchSession } from './watch-session';

/**
 * Keeps the keyboard's copy of the session equal to the app's. It also clears that copy at a
 * signed-out launch, because the iOS keychain outlives a reinstall.
 */
export function connectKeyboardSession(client: Client, keyboard: KeyboardService): Unsubscribe {
  return watchSession(client, (session) => {
    const update = session
      ? keyboard.shareSession({
          instanceUrl: session.instanceUrl,
          sessionToken: session.sessionToken,
        })
      : keyboard.clearSession();
    update.catch((error: unknown) => console.warn('keyboard session update failed', error));
  });
}
