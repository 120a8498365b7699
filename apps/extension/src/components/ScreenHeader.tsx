import { useIsOffline } from '@ebbkey/client/react';
import { WifiOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { Logo } from './Logo';

export function ScreenHeader({ title }: { title: string }): ReactNode {
  const isOffline = useIsOffline();
  return (
    <header>
      <div className="title-bar">
        <h1>{title}</h1>
        <Logo size={24} />
      </div>
      <div role="status">
        {isOffline && (
          <p className="offline-banner caption">
            <WifiOff data-color="warning" />
            <strong data-color="warning">Offline</strong> Create and Lock need a connection.
          </p>
        )}
      </div>
    </header>
  );
}
