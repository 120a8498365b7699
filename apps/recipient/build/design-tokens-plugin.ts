import {
  COLORS,
  formatCssSizeVariables,
  formatCssVariables,
  formatFaviconSvg,
} from '@ebbkey/shared/core';
import type { HtmlTagDescriptor, Plugin } from 'vite';

const MODULE_ID = 'virtual:design-tokens.css';
const RESOLVED_MODULE_ID = `\0${MODULE_ID}`;

/** Provides the design tokens as CSS variables, and adds the favicon and the toolbar colours. */
export function injectDesignTokens(): Plugin {
  return {
    name: 'ebbkey:design-tokens',
    resolveId: (id) => (id === MODULE_ID ? RESOLVED_MODULE_ID : null),
    load: (id) => (id === RESOLVED_MODULE_ID ? formatStylesheet() : null),
    transformIndexHtml: () => [createFaviconTag(), ...createThemeColorTags()],
  };
}

function formatStylesheet(): string {
  return `
    :root { ${formatCssVariables('light')} ${formatCssSizeVariables()} }
    @media screen and (prefers-color-scheme: dark) {
      :root { ${formatCssVariables('dark')} }
    }`;
}

function createFaviconTag(): HtmlTagDescriptor {
  const href = `data:image/svg+xml,${formatFaviconSvg().replace(/["#<>]/g, encodeURIComponent)}`;
  return { tag: 'link', attrs: { rel: 'icon', href }, injectTo: 'head' };
}

function createThemeColorTags(): HtmlTagDescriptor[] {
  return Object.entries(COLORS).map(([colorScheme, { background }]) => ({
    tag: 'meta',
    attrs: {
      name: 'theme-color',
      media: `(prefers-color-scheme:${colorScheme})`,
      content: background,
    },
    injectTo: 'head',
  }));
}
