import { useIsOffline, useSecrets } from '@ebbkey/client/react';
import { KeyRound } from 'lucide-react';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { LoadStatus } from '../../components/LoadStatus';
import { Notice } from '../../components/Notice';
import { WebAppLink } from '../../components/WebAppLink';
import { SecretRow } from './SecretRow';

export function RecentPanel({ onCreate }: { onCreate: () => void }): ReactNode {
  const { items, status, errorMessage } = useSecrets();
  const isOffline = useIsOffline();

  if (items.length > 0) {
    return (
      <div className="panel-body secret-list">
        {errorMessage !== null && !isOffline && (
          <Notice severity="warning" title="This list may be out of date" detail={errorMessage} />
        )}
        <ul>
          {items.map((secret) => (
            <SecretRow key={secret.id} secret={secret} />
          ))}
        </ul>
        <WebAppLink>All secrets and access logs in the web app</WebAppLink>
      </div>
    );
  }
  if (status === 'loading' || errorMessage !== null) {
    return <LoadStatus errorMessage={errorMessage} />;
  }
  return (
    <div className="empty-state">
      <KeyRound />
      <h2>No secrets yet</h2>
      <p>See here when a link is opened, and lock it at any time.</p>
      <Button variant="primary" onClick={onCreate}>
        Create your first secret
      </Button>
    </div>
  );
}
