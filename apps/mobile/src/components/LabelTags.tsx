import type { Label } from '@ebbkey/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CORNER_RADIUS, createThemedStyles, SPACING } from '../theme';
import { Text } from './Text';

export function ColorSwatch({ color }: { color: string }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.swatch, { backgroundColor: color }]} />;
}

/** The read-only labels under a row's title. */
export function LabelTags({ labels }: { labels: Label[] }): ReactNode {
  const styles = useStyles();
  if (labels.length === 0) return null;
  return (
    <View style={styles.tags}>
      {labels.map(({ id, name, color }) => (
        <View key={id} style={styles.tag}>
          <ColorSwatch color={color} />
          <Text variant="caption" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  swatch: { width: SPACING.sm, height: SPACING.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.xs },
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 1,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  name: { flexShrink: 1 },
}));
