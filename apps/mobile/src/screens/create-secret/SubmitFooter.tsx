import { useIsOffline } from '@ebbkey/client/react';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useSecretFormContext } from './form-context';

export function SubmitFooter({ onSubmit }: { onSubmit: () => void }): ReactNode {
  const { values, isSubmitting, submitError, uploadProgress, cancelUpload } =
    useSecretFormContext();
  const isOffline = useIsOffline();

  if (isSubmitting && values.type === 'file') {
    return (
      <>
        <Text variant="caption" color="textMuted">
          {uploadProgress === 0 ? 'Encrypting…' : `Uploading ${Math.floor(uploadProgress * 100)}%`}
        </Text>
        <ProgressBar label="Upload" fraction={uploadProgress} />
        <Button label="Cancel upload" variant="secondary" onPress={cancelUpload} />
      </>
    );
  }

  const hasFailed = submitError !== null;
  return (
    <>
      <ErrorText message={submitError} />
      <Button
        label={hasFailed ? 'Retry' : 'Create link'}
        isPending={isSubmitting}
        // One dropped request marks the app offline, which must not hold up a retry.
        isDisabled={isOffline && !hasFailed}
        onPress={onSubmit}
      />
    </>
  );
}
