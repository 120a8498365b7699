import type { Client, Session, Unsubscribe } from '@ebbkey/client';

/** Calls `listener` once the stored session has been restored, and after each sign-in or sign-out. */
export function watchSession(
  { sessionStore }: Pick<Client, 'sessionStore'>,
  listener: (session: Session | null) => void,
): Unsubscribe {
  const initialState = sessionStore.getState();
  if (!initialState.isRestoring) listener(initialState.session);

  return sessionStore.subscribe(({ isRestoring, session }, previousState) => {
    const hasChanged = previousState.isRestoring || session !== previousState.session;
    if (!isRestoring && hasChanged) listener(session);
  });
}
