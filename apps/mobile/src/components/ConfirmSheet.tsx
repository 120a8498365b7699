import type { ConfirmationTexts } from '@ebbkey/client';
import { useAction } from '@ebbkey/client/react';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends ConfirmationTexts {
  isOpen: boolean;
  isDestructive?: boolean;
  /** If it returns a promise, the sheet shows progress, then closes or shows the failure. */
  onConfirm: () => unknown;
  onClose: () => void;
  /** Shown instead of the question, so that a menu can lead to it within one modal. */
  menu?: ReactNode;
}

export function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  failureTitle = 'That didn’t work',
  isDestructive = false,
  onConfirm,
  onClose,
  menu,
}: ConfirmSheetProps): ReactNode {
  const { runAction, isPending, errorMessage, clearError } = useAction();
  // A tapped notification opens another screen, to which the question does not apply.
  const isFocused = useIsFocused();

  function confirmAction(): void {
    runAction(async () => {
      await onConfirm();
      onClose();
    });
  }

  function cancelAction(): void {
    // Closing now would hide a failure that is still to come.
    if (isPending) return;
    clearError();
    onClose();
  }

  return (
    <Sheet isOpen={isOpen && isFocused} onClose={cancelAction}>
      {menu ?? (
        <View style={styles.content}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text color="textMuted" style={styles.message}>
            {message}
          </Text>
          {errorMessage !== null && (
            <Banner title={failureTitle} detail={errorMessage} color="danger" />
          )}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isPending={isPending}
            onPress={confirmAction}
          />
          <Button
            label={cancelLabel}
            variant="secondary"
            isDisabled={isPending}
            onPress={cancelAction}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingTop: SPACING.md },
  message: { marginBottom: SPACING.lg },
});
