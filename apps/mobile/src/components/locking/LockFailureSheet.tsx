import { getSecretTitle } from '@ebbkey/client';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { interceptBackButton } from '../../navigation/back-button';
import { SPACING } from '../../theme';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { SheetPanel } from '../Sheet';
import { Text } from '../Text';
import { useAnnouncement } from '../use-announcement';
import { LOCK_ACTIONS, type LockFailure } from './lock-actions';

interface LockFailureSheetProps {
  failure: LockFailure;
  isRetrying: boolean;
  onRetry: () => void;
  onClose: () => void;
}

/**
 * Covers the app, because an owner who misses this believes that a live link is locked. It is not a
 * native modal, which iOS would fail to present while another sheet is open.
 */
export function LockFailureSheet({
  failure: { secret, action, message, isRetryable },
  isRetrying,
  onRetry,
  onClose,
}: LockFailureSheetProps): ReactNode {
  const title = getSecretTitle(secret);
  const { failureTitle } = LOCK_ACTIONS[action];
  useAnnouncement(`${failureTitle}: ${title}. ${message}`);
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => interceptBackButton(onClose), [onClose]);

  return (
    <SheetPanel onClose={onClose}>
      <View style={styles.content}>
        <View style={styles.heading}>
          <Icon icon={TriangleAlert} color="danger" size="large" />
          <Text variant="title" color="danger" role="heading" style={styles.title}>
            {failureTitle}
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
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingTop: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  message: { marginBottom: SPACING.lg },
});
