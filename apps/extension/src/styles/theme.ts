import type { Client } from '@ebbkey/client';
import { formatCssSizeVariables, formatCssVariables, type ColorScheme } from '@ebbkey/shared';

/** Defines the design tokens as CSS variables, and makes them follow the user's preference. */
export function applyTheme(themeStore: Client['themeStore']): void {
  const stylesheet = new CSSStyleSheet();
  stylesheet.replaceSync(`
    :root { ${formatCssSizeVariables()} ${formatScheme('light')} }
    :root[data-theme='dark'], .brand { ${formatScheme('dark')} }
    @media (prefers-color-scheme: dark) {
      :root:not([data-theme='light']) { ${formatScheme('dark')} }
    }`);
  document.adoptedStyleSheets = [stylesheet];
  themeStore.subscribe(({ preference }) => {
    document.documentElement.dataset.theme = preference;
  });
}

function formatScheme(colorScheme: ColorScheme): string {
  return `color-scheme:${colorScheme};${formatCssVariables(colorScheme)}`;
}
