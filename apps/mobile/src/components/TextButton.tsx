import type { ColorName } from '@ebbkey/shared';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET, type TextVariant } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  variant?: TextVariant;
  color?: ColorName;
}

/** An inline action that is as wide as its label, such as "Generate password". */
export function TextButton({
  label,
  onPress,
  variant = 'captionStrong',
  color = 'accentText',
}: TextButtonProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Text variant={variant} color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
});
