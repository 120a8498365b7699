import { getSecretTitle } from '@ebbkey/client';
import { useIsOffline, useSecret, useSession } from '@ebbkey/client/react';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Screen } from '../../components/Screen';
import { ErrorState, LoadingState } from '../../components/StateViews';
import { showToast } from '../../components/Toast';
import type { ScreenProps } from '../../navigation/routes';
import { AccessLog } from './AccessLog';
import { LockButton } from './LockButton';
import { SecretSettings } from './SecretSettings';
import { DeletedBanner, SecretStateBanner } from './StateBanners';

export function SecretDetailScreen({ navigation, route }: ScreenProps<'SecretDetail'>): ReactNode {
  const { secretId } = route.params;
  const { secrets, refreshAll } = useSession();
  const { item: secret, errorMessage } = useSecret(secretId);
  const isOffline = useIsOffline();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  async function deleteSecret(): Promise<void> {
    await secrets.deleteSecret(secretId);
    showToast({ title: 'Secret deleted' });
    navigation.goBack();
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
            <Button
              label="Delete"
              variant="dangerText"
              isDisabled={isOffline}
              onPress={() => setIsConfirmingDeletion(true)}
            />
          </>
        )
      }
    >
      {renderContent()}
      <ConfirmSheet
        isOpen={isConfirmingDeletion}
        title="Delete this secret?"
        message="Its link stops working for good. The access log stays under Deleted secrets for 30 days."
        confirmLabel="Delete secret"
        failureTitle="Not deleted"
        isDestructive
        onConfirm={deleteSecret}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </Screen>
  );
}
