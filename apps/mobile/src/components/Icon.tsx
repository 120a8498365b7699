import type { ColorName } from '@ebbkey/shared';
import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import { CORNER_RADIUS, createThemedStyles, ICON_SIZES, useTheme } from '../theme';

const STROKE_WIDTH = 1.75;

/** A lucide icon, or a company's mark with the same props. */
export type IconComponent = ComponentType<{ size: number; color: string; strokeWidth: number }>;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: keyof typeof ICON_SIZES;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ icon: Glyph, color = 'text', size = 'medium' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={ICON_SIZES[size]} color={colors[color]} strokeWidth={STROKE_WIDTH} />
    </View>
  );
}

/** An icon on a square surface, as at the start of a list row. */
export function IconTile({ size = 'small', ...iconProps }: IconProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tile, size === 'large' && styles.largeTile]}>
      <Icon {...iconProps} size={size} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  largeTile: { width: 64, height: 64 },
}));
