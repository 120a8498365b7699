import { COLORS, FONT_SIZES, SPACING_STEP, type Colors, type ColorScheme } from '@ebbkey/shared';
import type { TextStyle } from 'react-native';

export { CONTROL_HEIGHT, CORNER_RADIUS, MIN_TOUCH_TARGET, TRANSITION_MS } from '@ebbkey/shared';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
}

export const THEMES: Record<ColorScheme | 'brand', Theme> = {
  light: { colorScheme: 'light', colors: COLORS.light },
  dark: { colorScheme: 'dark', colors: COLORS.dark },
  brand: {
    colorScheme: 'dark',
    colors: {
      ...COLORS.dark,
      background: COLORS.dark.brandBackground,
      surface: COLORS.dark.brandSurface,
    },
  },
};
export type ThemeName = keyof typeof THEMES;

/** Colours that are the same in every theme. */
export const FIXED_COLORS = {
  backdrop: '#00000099',
  /** expo-checkbox draws a white tick, which needs a dark fill. */
  checkboxFill: COLORS.light.accentText,
  /** Many scanners read only dark modules on a light background. */
  qrForeground: COLORS.light.brandBackground,
  qrBackground: COLORS.light.background,
};

export const SPACING = {
  xs: SPACING_STEP,
  sm: SPACING_STEP * 2,
  md: SPACING_STEP * 3,
  lg: SPACING_STEP * 4,
  xl: SPACING_STEP * 6,
  xxl: SPACING_STEP * 8,
};

export const SCREEN_PADDING = SPACING.lg;
/** Keeps lines readable on tablets and in landscape. */
export const MAX_CONTENT_WIDTH = 640;
export const ICON_SIZES = { small: 18, medium: 22, large: 28 };
export const OPACITY = { pressed: 0.6, disabled: 0.4 };

// Each weight is its own family. Adding `fontWeight` would make Android fall back to Roboto.
export const FONTS = {
  regular: 'SchibstedGrotesk-Regular',
  semiBold: 'SchibstedGrotesk-SemiBold',
  mono: 'IBMPlexMono-Regular',
};

export const TEXT_STYLES = {
  wordmark: { fontFamily: FONTS.semiBold, fontSize: 52, lineHeight: 64, letterSpacing: -1.5 },
  title: {
    fontFamily: FONTS.semiBold,
    fontSize: FONT_SIZES.title,
    lineHeight: 30,
    letterSpacing: -0.4,
  },
  heading: { fontFamily: FONTS.semiBold, fontSize: FONT_SIZES.heading, lineHeight: 24 },
  subtitle: { fontFamily: FONTS.regular, fontSize: FONT_SIZES.heading, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: FONT_SIZES.body, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: FONT_SIZES.body, lineHeight: 21 },
  caption: { fontFamily: FONTS.regular, fontSize: FONT_SIZES.caption, lineHeight: 19 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: FONT_SIZES.caption, lineHeight: 19 },
  sectionLabel: {
    fontFamily: FONTS.semiBold,
    fontSize: FONT_SIZES.sectionLabel,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  mono: { fontFamily: FONTS.mono, fontSize: FONT_SIZES.body, lineHeight: 22 },
  monoCaption: { fontFamily: FONTS.mono, fontSize: FONT_SIZES.caption, lineHeight: 19 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TEXT_STYLES;
