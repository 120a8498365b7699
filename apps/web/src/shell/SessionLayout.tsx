import { SessionProvider, useIsOffline, useSessionState } from '@ebbkey/client/react';
import { WifiOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { Outlet } from 'react-router';
import { Toasts } from '../components/Toasts';
import { SignInPage } from '../pages/sign-in/SignInPage';
import { Navigation } from './Navigation';
import styles from './SessionLayout.module.css';

/** Shows sign-in at the requested URL, so that the user continues there afterwards. */
export function SessionLayout(): ReactNode {
  const { session } = useSessionState();
  if (session === null) return <SignInPage />;

  return (
    <SessionProvider key={session.sessionToken} session={session}>
      <div className={styles.layout}>
        <Navigation />
        <main className={styles.main}>
          <OfflineBanner />
          <Outlet />
          <Toasts />
        </main>
      </div>
    </SessionProvider>
  );
}

function OfflineBanner(): ReactNode {
  return (
    <div role="status">
      {useIsOffline() && (
        <p className={styles.offlineBanner}>
          <WifiOff size={16} />
          <span>
            <strong>Offline</strong> Showing saved data until you reconnect.
          </span>
        </p>
      )}
    </div>
  );
}
