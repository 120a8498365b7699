import { createContext, createElement, useContext, useEffect, type ReactNode } from 'react';
import type { Client } from '../client';
import { startLiveUpdates } from '../session/live-updates';
import type { Session } from '../session/session';

const ClientContext = createContext<Client | null>(null);
const SessionContext = createContext<Session | null>(null);

/** Provides `client`, and restores its stored session and theme on mount. */
export function ClientProvider({
  client,
  children,
}: {
  client: Client;
  children: ReactNode;
}): ReactNode {
  useEffect(() => {
    if (client.sessionStore.getState().isRestoring) void client.restoreState();
  }, [client]);
  return createElement(ClientContext, { value: client }, children);
}

/** Wraps the signed-in screens, and keeps the data of `session` current while it is mounted. */
export function SessionProvider({
  session,
  children,
}: {
  session: Session;
  children: ReactNode;
}): ReactNode {
  const { platform } = useClient();
  useEffect(() => startLiveUpdates(platform, session), [platform, session]);
  return createElement(SessionContext, { value: session }, children);
}

export function useClient(): Client {
  const client = useContext(ClientContext);
  if (client === null) throw new Error('useClient requires a ClientProvider ancestor');
  return client;
}

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (session === null) throw new Error('useSession requires a SessionProvider ancestor');
  return session;
}
