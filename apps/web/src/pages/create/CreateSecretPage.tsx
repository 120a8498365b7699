import { summarizeSecret, type CreatedSecret } from '@ebbkey/client';
import { useState, type ReactNode } from 'react';
import { useLocation } from 'react-router';
import { useSensitiveState } from '../../browser/use-sensitive-state';
import { LeaveGuard } from '../../components/LeaveGuard';
import { LinkReady } from '../../components/LinkReady';
import { Page } from '../../components/Page';
import { RequireAccount } from '../../components/RequireAccount';
import { CreateSecretForm } from './CreateSecretForm';

export function CreateSecretPage(): ReactNode {
  // Choosing "New secret" again starts over, although the URL stays the same.
  return <CreateSecretFlow key={useLocation().key} />;
}

/** The link exists only in this component's state: never in the URL, history or storage. */
function CreateSecretFlow(): ReactNode {
  const [created, setCreated] = useSensitiveState<CreatedSecret>();
  if (created !== null) return <SecretLinkReady {...created} />;
  return (
    <Page title="New secret" backTo="/secrets" isWide>
      <RequireAccount>
        <CreateSecretForm onCreated={setCreated} />
      </RequireAccount>
    </Page>
  );
}

function SecretLinkReady({ secret, link, pin }: CreatedSecret): ReactNode {
  const [isLinkExported, setIsLinkExported] = useState(false);
  const advice = 'The key is only in this link. Copy it now: it can’t be shown again.';
  return (
    <>
      <LinkReady
        title="Your link is ready"
        summary={summarizeSecret(secret)}
        link={link}
        pin={pin}
        advice={pin === null ? advice : `${advice} Send the PIN another way.`}
        donePath={`/secrets/${secret.id}`}
        onLinkExported={() => setIsLinkExported(true)}
      />
      <LeaveGuard
        isActive={!isLinkExported}
        confirmation={{
          title: 'Leave without the link?',
          message: 'You haven’t copied it, and it can’t be shown again.',
          confirmLabel: 'Leave',
          cancelLabel: 'Stay',
        }}
      />
    </>
  );
}
