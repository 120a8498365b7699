import { SessionProvider, useSessionState } from '@ebbkey/client/react';
import type { ReactNode } from 'react';
import { SignInScreen } from './SignInScreen';

interface SessionGuardProps {
  signInPrompt: string;
  children: ReactNode;
}

/** Shows Sign-in until there is a session, and then `children`. */
export function SessionGuard({ signInPrompt, children }: SessionGuardProps): ReactNode {
  const { isRestoring, session } = useSessionState();
  if (isRestoring) return null;
  if (session === null) return <SignInScreen prompt={signInPrompt} />;
  return (
    <SessionProvider key={session.sessionToken} session={session}>
      {children}
    </SessionProvider>
  );
}
