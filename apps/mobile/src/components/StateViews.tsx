// What a screen or list shows in place of its content.
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING, useTheme } from '../theme';
import { Button, type ButtonProps } from './Button';
import { IconTile, type IconComponent } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  /** Says what to do next. */
  detail: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, detail, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} color="textMuted" size="large" />
      <Text variant="heading" role="heading" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="textMuted" isCentered style={styles.detail}>
        {detail}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({
  title = 'Couldn’t load this',
  message,
  onRetry,
}: ErrorStateProps): ReactNode {
  return (
    <EmptyState
      icon={CircleAlert}
      title={title}
      detail={message}
      action={{ label: 'Retry', variant: 'secondary', onPress: onRetry }}
    />
  );
}

export function LoadingState(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label="Loading" color={colors.accentText} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  title: { marginTop: SPACING.lg },
  detail: { maxWidth: 300, marginTop: SPACING.xs },
  action: { marginTop: SPACING.xl, paddingHorizontal: SPACING.xl },
});
