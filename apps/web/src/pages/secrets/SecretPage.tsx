import { useSecret } from '@ebbkey/client/react';
import { Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useLocation, useParams } from 'react-router';
import { LoadStatus } from '../../components/LoadStatus';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { AccessLog } from './AccessLog';
import { SecretDetail } from './SecretDetail';

export function SecretPage(): ReactNode {
  const { id = '' } = useParams();
  const { item: secret, errorMessage } = useSecret(id);
  const backTo = { pathname: '..', search: useLocation().search };

  if (secret === undefined) {
    return (
      <Page title="Secret" backTo={backTo}>
        <LoadStatus errorMessage={errorMessage} />
      </Page>
    );
  }
  if (secret === null) {
    return (
      <Page title="Deleted secret" backTo={backTo}>
        <Notice icon={Trash2} title="This secret is no longer in your list">
          The account that deleted it can read its access log for 30 days.
        </Notice>
        <AccessLog secretId={id} />
      </Page>
    );
  }
  return <SecretDetail secret={secret} backTo={backTo} />;
}
