import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RadioGroup, type RadioButtonProps } from 'react-native-radio-buttons-group';
import { ICON_SIZES, OPACITY, SPACING, useTheme } from '../theme';
import { IconTile, type IconComponent } from './Icon';
import { RowText, useRowStyles } from './Row';

export interface RadioOption<Value extends string> {
  value: Value;
  title: string;
  detail?: string;
  icon?: IconComponent;
  isDisabled?: boolean;
}

interface RadioRowsProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: RadioOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function RadioRows<Value extends string>({
  label,
  options,
  value,
  onChange,
}: RadioRowsProps<Value>): ReactNode {
  const { colors } = useTheme();
  const rowStyles = useRowStyles();
  const radioButtons = options.map((option): RadioButtonProps => ({
    id: option.value,
    accessibilityLabel: [option.title, option.detail].filter(Boolean).join(', '),
    disabled: option.isDisabled,
    onPress: () => onChange(option.value),
    size: ICON_SIZES.medium,
    color: colors.accentText,
    borderColor: option.value === value ? colors.accentText : colors.outline,
    containerStyle: [styles.button, rowStyles.divider, option.isDisabled && styles.disabled],
    label: (
      <View style={[rowStyles.row, styles.label]}>
        {option.icon && <IconTile icon={option.icon} />}
        <RowText title={option.title} detail={option.detail} />
      </View>
    ),
  }));
  return (
    <RadioGroup
      accessibilityLabel={label}
      radioButtons={radioButtons}
      selectedId={value}
      containerStyle={styles.group}
    />
  );
}

const styles = StyleSheet.create({
  group: { alignItems: 'stretch' },
  button: { flexDirection: 'row-reverse', gap: SPACING.md, marginHorizontal: 0, marginVertical: 0 },
  disabled: { opacity: OPACITY.disabled },
  label: { flex: 1 },
});
