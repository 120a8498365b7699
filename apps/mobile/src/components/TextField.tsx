import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import {
  CONTROL_HEIGHT,
  CORNER_RADIUS,
  createThemedStyles,
  FONTS,
  SPACING,
  TEXT_STYLES,
  useTheme,
} from '../theme';
import { ErrorText } from './ErrorText';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** For a field that the screen's title already names. Screen readers still get `label`. */
  isLabelHidden?: boolean;
  isMonospace?: boolean;
  /** Starts a `multiline` field at the height of one line. */
  isCompact?: boolean;
  /** Shown under the field unless there is an `error`. */
  hint?: string;
  error?: string | null;
  /** Icon buttons inside the field, at its end. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  isMonospace = false,
  isCompact = false,
  hint,
  error,
  accessory,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="sectionLabel" color="textMuted" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          aria-label={label}
          keyboardAppearance={colorScheme}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accentText}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            isMonospace && styles.monospace,
            inputProps.multiline && styles.multiline,
            isCompact && styles.compact,
          ]}
        />
        {accessory}
      </View>
      <ErrorText message={error} />
      {!error && hint !== undefined && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: SPACING.sm },
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    padding: SPACING.md,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  compact: { minHeight: 0 },
  monospace: { fontFamily: FONTS.mono },
  multiline: { minHeight: 112, maxHeight: 224, paddingTop: SPACING.md, textAlignVertical: 'top' },
}));
