import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrandTheme, THEMES } from '../theme';
import { Logo } from './Logo';

/** Toasts use a z-index of 99. */
const COVER_Z_INDEX = 100;

/** Fills the window with the logo on the brand background, like the splash screen. */
export function BrandCover(): ReactNode {
  return (
    <View accessible role="img" aria-label="Ebbkey" style={[StyleSheet.absoluteFill, styles.cover]}>
      <BrandTheme>
        <Logo />
      </BrandTheme>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    zIndex: COVER_Z_INDEX,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: THEMES.brand.colors.background,
  },
});
