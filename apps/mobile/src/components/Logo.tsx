import { LOGO_PATH } from '@ebbkey/shared';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme';

const LOGO_SIZE = 104;

export function Logo(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={LOGO_SIZE} height={LOGO_SIZE} viewBox="0 0 64 64" aria-hidden>
      <Path d={LOGO_PATH} fill={colors.accentText} />
    </Svg>
  );
}
