const BRAND_COLORS = {
  accent: '#6FE0C0',
  onAccent: '#04201F',
  brandBackground: '#062326',
  brandSurface: '#0C3135',
};

const DARK_COLORS = {
  ...BRAND_COLORS,
  background: '#0B1214',
  surface: '#131D20',
  text: '#E8F1EF',
  textMuted: '#93A6A4',
  divider: '#243235',
  outline: '#5E7371',
  accentText: '#6FE0C0',
  warning: '#F2BE6B',
  danger: '#FF8F85',
};

export type ColorName = keyof typeof DARK_COLORS;
export type Colors = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS: Colors = {
  ...BRAND_COLORS,
  background: '#F4F8F7',
  surface: '#FFFFFF',
  text: '#0B1F21',
  textMuted: '#526765',
  divider: '#D5E0DE',
  outline: '#768B89',
  accentText: '#0A6B58',
  warning: '#8A5A00',
  danger: '#B3261E',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** The colours offered for labels, by the name that a screen reader announces. */
export const LABEL_COLORS = {
  Blue: '#7FB0FF',
  Amber: '#F2BE6B',
  Violet: '#C9A2FF',
  Mint: '#6FE0C0',
  Coral: '#FF8F85',
  Grey: '#93A6A4',
} as const;

export const FONT_SIZES = { sectionLabel: 11, caption: 13, body: 15, heading: 17, title: 24 };
export const SPACING_STEP = 4;
export const CORNER_RADIUS = 4;
export const CONTROL_HEIGHT = 48;
export const MIN_TOUCH_TARGET = 44;
export const TRANSITION_MS = 200;

/** SVG path data of the logo, in a 64 × 64 view box. */
export const LOGO_PATH =
  'M19 19a13 13 0 0 1 26 0a13 13 0 0 1-26 0zM26.5 28h11l2.6 11H23.9zM23.2 42h17.6l1.2 5H22z' +
  'M21.2 50.5h21.6l.7 3h-23zM19.5 57.5h25l.35 1.5h-25.7z';

/** Returns CSS declarations such as `--color-text-muted:#526765;` for every colour of a scheme. */
export function formatCssVariables(colorScheme: ColorScheme): string {
  return Object.entries(COLORS[colorScheme])
    .map(([name, value]) => `--color-${name.replace(/[A-Z]/g, '-$&').toLowerCase()}:${value};`)
    .join('');
}
