import { useThemePreference } from '@ebbkey/client/react';
import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { THEMES, type Theme, type ThemeName } from './tokens';

const ThemeNameContext = createContext<ThemeName>('light');

/** Applies the user's preference, or the system's appearance. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { preference } = useThemePreference();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = preference === 'system' ? systemScheme : preference;
  return <ThemeNameContext value={themeName}>{children}</ThemeNameContext>;
}

/** Renders `children` on the brand background, whatever the preference. */
export function BrandTheme({ children }: { children: ReactNode }): ReactNode {
  return <ThemeNameContext value="brand">{children}</ThemeNameContext>;
}

export function useTheme(): Theme {
  return THEMES[useContext(ThemeNameContext)];
}

/** Builds a style sheet per theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets: Record<ThemeName, Styles> = {
    light: StyleSheet.create(buildStyles(THEMES.light)),
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
    brand: StyleSheet.create(buildStyles(THEMES.brand)),
  };
  return function useStyles() {
    return styleSheets[useContext(ThemeNameContext)];
  };
}
