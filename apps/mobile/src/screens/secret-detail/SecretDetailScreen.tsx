import { CONFIRMATIONS, getSecretTitle } from '@ebbkey/client';
import { useSecret, useSession } from '@ebbkey/client/react';
import type { ReactNode } from 'react';
import { ConfirmButton } from '../../components/ConfirmAction';
import { Screen } from '../../components/Screen';
import { ErrorState, LoadingState } from '../../components/StateViews';
import { showToast } from '../../components/Toast';
import type { ScreenProps } from '../../navigation/routes';
import { useCloseScreen } from '../../navigation/use-close-screen';
import { AccessLog } from './AccessLog';
import { LockButton } from './LockButton';
import { SecretSettings } from './SecretSettings';
import { DeletedBanner, SecretStateBanner } from './StateBanners';

export function SecretDetailScreen({ route }: ScreenProps<'SecretDetail'>): ReactNode {
  const closeScreen = useCloseScreen();
  const { secretId } = route.params;
  const { secrets, refreshAll } = useSession();
  const { item: secret, errorMessage } = useSecret(secretId);

  async function deleteSecret(): Promise<void> {
    await secrets.deleteSecret(secretId);
    showToast({ title: 'Secret deleted' });
    closeScreen();
  }

  function renderContent(): ReactNode {
    if (secret === undefined) {
      if (errorMessage === null) return <LoadingState />;
      return <ErrorState message={errorMessage} onRetry={() => void refreshAll()} />;
    }
    return (
      <AccessLog secretId={secretId}>
        {secret === null ? <DeletedBanner /> : <SecretStateBanner secret={secret} />}
        {secret !== null && <SecretSettings secret={secret} />}
      </AccessLog>
    );
  }

  return (
    <Screen
      title={secret ? getSecretTitle(secret) : 'Secret'}
      isScrollable={false}
      footer={
        secret && (
          <>
            <LockButton secret={secret} />
            <ConfirmButton
              label="Delete"
              texts={CONFIRMATIONS.deleteSecret}
              onConfirm={deleteSecret}
            />
          </>
        )
      }
    >
      {renderContent()}
    </Screen>
  );
}
