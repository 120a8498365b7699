import { SESSION_STORAGE_KEY, type Client } from '@ebbkey/client';

/** Applies a sign-in, a sign-out or a theme change that another tab has stored. */
export function syncWithOtherTabs(client: Client): void {
  window.addEventListener('storage', ({ key, newValue }) => {
    if (key !== SESSION_STORAGE_KEY) {
      void client.themeStore.getState().loadPreference();
    } else if (newValue === null) {
      // Signing out here too stops this tab's pending requests from refilling the cache.
      void client.sessionStore.getState().session?.signOut();
    } else {
      void client.restoreState();
    }
  });
}
