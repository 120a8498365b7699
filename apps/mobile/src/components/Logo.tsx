import { LOGO_PATH } from '@ebbkey/shared';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme';

export function Logo({ size = 104 }: { size?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Path d={LOGO_PATH} fill={colors.accentText} />
    </Svg>
  );
}
