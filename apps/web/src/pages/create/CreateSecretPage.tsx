import { CONFIRMATIONS, getLinkAdvice, summarizeSecret, type CreatedSecret } from '@ebbkey/client';
import { useAccount, useSecretForm } from '@ebbkey/client/react';
import { useState, type ReactNode } from 'react';
import { useLocation } from 'react-router';
import { useSensitiveState } from '../../browser/use-sensitive-state';
import { LeaveGuard } from '../../components/LeaveGuard';
import { LinkReady } from '../../components/LinkReady';
import { LoadStatus } from '../../components/LoadStatus';
import { Page } from '../../components/Page';
import { CreateSecretForm } from './CreateSecretForm';

const PAGE_PROPS = { title: 'New secret', backTo: '/secrets', isWide: true };

export function CreateSecretPage(): ReactNode {
  // The form's defaults depend on the organisation's policy.
  const { isLoaded, errorMessage } = useAccount();
  // Choosing "New secret" again starts over, although the URL stays the same.
  const { key } = useLocation();

  if (isLoaded) return <CreateSecretFlow key={key} />;
  return (
    <Page {...PAGE_PROPS}>
      <LoadStatus errorMessage={errorMessage} />
    </Page>
  );
}

/** The link exists only in this component's state: never in the URL, history or storage. */
function CreateSecretFlow(): ReactNode {
  const [created, setCreated] = useSensitiveState<CreatedSecret>();
  const [isLinkExported, setIsLinkExported] = useState(false);
  const form = useSecretForm('text', showLink);

  function showLink(createdSecret: CreatedSecret): void {
    form.resetForm();
    setIsLinkExported(false);
    setCreated(createdSecret);
  }

  return (
    <>
      {created === null ? (
        <Page {...PAGE_PROPS}>
          <CreateSecretForm form={form} />
        </Page>
      ) : (
        <LinkReady
          title="Your link is ready"
          summary={summarizeSecret(created.secret)}
          link={created.link}
          pin={created.pin}
          advice={getLinkAdvice(created.secret)}
          donePath={`/secrets/${created.secret.id}`}
          onLinkExported={() => setIsLinkExported(true)}
        />
      )}
      {/* One guard for both steps: a newly mounted one blocks nothing until its second render. */}
      <LeaveGuard
        isActive={created === null ? form.isDirty : !isLinkExported}
        confirmation={created === null ? CONFIRMATIONS.discardChanges : CONFIRMATIONS.leaveLink}
      />
    </>
  );
}
