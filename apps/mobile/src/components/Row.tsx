// The parts that list, checkbox and radio rows share.
import type { ColorName } from '@ebbkey/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CONTROL_HEIGHT, createThemedStyles, SPACING } from '../theme';
import { Text } from './Text';

export interface RowTextProps {
  title: string;
  detail?: string;
  titleColor?: ColorName;
  detailColor?: ColorName;
}

export function RowText({
  title,
  detail,
  titleColor,
  detailColor = 'textMuted',
}: RowTextProps): ReactNode {
  const styles = useRowStyles();
  return (
    <View style={styles.text}>
      <Text color={titleColor}>{title}</Text>
      {detail !== undefined && (
        <Text variant="caption" color={detailColor}>
          {detail}
        </Text>
      )}
    </View>
  );
}

export const useRowStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  text: { flexGrow: 1, flexShrink: 1 },
}));
