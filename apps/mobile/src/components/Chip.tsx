import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import {
  CORNER_RADIUS,
  createThemedStyles,
  MIN_TOUCH_TARGET,
  SCREEN_PADDING,
  SPACING,
} from '../theme';
import { ColorSwatch } from './LabelTags';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The touch target extends this far above and below the drawn chip. */
const TOUCH_INSET = SPACING.xs;

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `checkbox` where a second press deselects the chip. */
  role?: 'radio' | 'checkbox';
  /** A label's colour. */
  swatchColor?: string;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  swatchColor,
}: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={onPress} style={styles.touchTarget}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {swatchColor !== undefined && <ColorSwatch color={swatchColor} />}
        <Text
          variant="caption"
          color={isSelected ? 'background' : 'text'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Chips in a form, wrapped onto as many lines as they need. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
}

/** Filter chips above a list, on one line that scrolls from edge to edge. */
export function ChipBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchTarget: { flexShrink: 1, paddingVertical: TOUCH_INSET },
  chip: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET - 2 * TOUCH_INSET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md - 1,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: CORNER_RADIUS,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  label: { flexShrink: 1 },
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginVertical: -TOUCH_INSET,
  },
  bar: { flexGrow: 0, flexShrink: 0 },
  barContent: { gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING },
}));
