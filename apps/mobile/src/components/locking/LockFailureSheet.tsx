import { getSecretTitle } from '@ebbkey/client';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { LOCK_ACTIONS, type LockFailure } from './lock-actions';

interface LockFailureSheetProps {
  failure: LockFailure;
  isRetrying: boolean;
  onRetry: () => void;
  onClose: () => void;
}

/** A modal, because an owner who misses this believes that a live link is locked. */
export function LockFailureSheet({
  failure: { secret, action, message, isRetryable },
  isRetrying,
  onRetry,
  onClose,
}: LockFailureSheetProps): ReactNode {
  const title = getSecretTitle(secret);
  return (
    <Sheet isOpen onClose={onClose}>
      <View style={styles.content}>
        <View style={styles.heading}>
          <Icon icon={TriangleAlert} color="danger" size="large" />
          <Text variant="title" color="danger" role="heading" style={styles.title}>
            {LOCK_ACTIONS[action].failureTitle}
          </Text>
        </View>
        <Text variant="bodyStrong">
          {action === 'lock' && isRetryable ? `“${title}” may still be opened.` : title}
        </Text>
        <Text color="textMuted" style={styles.message}>
          {message}
        </Text>
        {isRetryable && <Button label="Retry" isPending={isRetrying} onPress={onRetry} />}
        <Button label="Close" variant="secondary" onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingTop: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  message: { marginBottom: SPACING.lg },
});
