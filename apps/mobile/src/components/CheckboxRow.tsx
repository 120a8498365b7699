import { Checkbox } from 'expo-checkbox';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FIXED_COLORS, SPACING, useTheme } from '../theme';
import { FadeInView } from './FadeInView';
import { RowText, useRowStyles } from './Row';
import { Touchable } from './Touchable';

interface CheckboxRowProps {
  title: string;
  detail?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** Dependent fields, shown between the row and its divider. */
  children?: ReactNode;
}

export function CheckboxRow({
  title,
  detail,
  isChecked,
  onChange,
  children,
}: CheckboxRowProps): ReactNode {
  const { colors } = useTheme();
  const rowStyles = useRowStyles();
  return (
    <View style={rowStyles.divider}>
      <Touchable
        role="checkbox"
        aria-label={title}
        aria-checked={isChecked}
        accessibilityHint={detail}
        onPress={() => onChange(!isChecked)}
        style={rowStyles.row}
      >
        <RowText title={title} detail={detail} />
        {/* The whole row is the control, so the box takes neither touches nor focus. */}
        <View aria-hidden pointerEvents="none">
          <Checkbox
            value={isChecked}
            color={isChecked ? FIXED_COLORS.checkboxFill : colors.outline}
            style={styles.checkbox}
          />
        </View>
      </Touchable>
      {children ? <FadeInView style={styles.fields}>{children}</FadeInView> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  checkbox: { width: 22, height: 22 },
  fields: { gap: SPACING.sm, paddingBottom: SPACING.lg },
});
