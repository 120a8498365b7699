import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRowStyles } from './Row';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  isMonospace?: boolean;
}

/** A read-only setting. A long value wraps and is never cut off. */
export function DetailRow({ label, value, isMonospace = false }: DetailRowProps): ReactNode {
  const rowStyles = useRowStyles();
  return (
    <View accessible style={[rowStyles.row, rowStyles.divider]}>
      <Text color="textMuted" style={styles.label}>
        {label}
      </Text>
      <Text variant={isMonospace ? 'monoCaption' : 'body'} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '55%' },
  value: { flex: 1, textAlign: 'right' },
});
