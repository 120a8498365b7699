import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorText } from '../../../components/ErrorText';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { MIN_TOUCH_TARGET, SPACING } from '../../../theme';

interface ContentFrameProps {
  error?: string | null;
  action?: { label: string; onPress: () => void } | null;
  children: ReactNode;
}

/** The inputs of one secret type, above the encryption note and an optional action. */
export function ContentFrame({ error, action, children }: ContentFrameProps): ReactNode {
  return (
    <>
      <View style={styles.inputs}>
        {children}
        <ErrorText message={error} />
      </View>
      <View style={styles.caption}>
        <Text variant="caption" color="textMuted">
          Encrypted on this phone
        </Text>
        {action && <TextButton {...action} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  inputs: { gap: SPACING.md },
  caption: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    // The action's touch target already provides part of the gap to the next section.
    marginBottom: -SPACING.md,
  },
});
