import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { Text } from './Text';

interface SectionProps {
  label?: string;
  /** Set for list rows, which have their own padding. Other children are spaced apart. */
  hasRows?: boolean;
  children?: ReactNode;
}

/** A group of fields or rows, set apart from the content above it. */
export function Section({ label, hasRows = false, children }: SectionProps): ReactNode {
  return (
    <View style={[styles.section, !hasRows && styles.spaced]}>
      {label !== undefined && (
        <Text variant="sectionLabel" color="textMuted" role="heading">
          {label}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACING.lg + SPACING.xs },
  spaced: { gap: SPACING.sm },
});
