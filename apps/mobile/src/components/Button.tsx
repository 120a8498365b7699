import type { ColorName } from '@ebbkey/shared';
import type { ReactNode } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import { CONTROL_HEIGHT, CORNER_RADIUS, createThemedStyles, SPACING, useTheme } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  text: 'textMuted',
  /** Leads to a confirmation. */
  dangerText: 'danger',
  /** Confirms an irreversible action. */
  danger: 'background',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconComponent;
  /** Shows a spinner and ignores presses. */
  isPending?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isPending = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={onPress}
      style={[styles.button, styles[variant], isPending && styles.pending, style]}
    >
      {isPending && <ActivityIndicator color={colors[color]} />}
      {!isPending && icon && <Icon icon={icon} color={color} size="small" />}
      <Text variant="bodyStrong" color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Secondary buttons of equal width, side by side. */
export function ButtonRow({ buttons }: { buttons: ButtonProps[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {buttons.map((buttonProps, index) => (
        <Button key={index} variant="secondary" {...buttonProps} style={styles.rowButton} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: CORNER_RADIUS,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: 1, borderColor: colors.outline },
  text: {},
  dangerText: {},
  danger: { backgroundColor: colors.danger },
  pending: { opacity: 1 },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', gap: SPACING.sm },
  rowButton: { flex: 1 },
}));
