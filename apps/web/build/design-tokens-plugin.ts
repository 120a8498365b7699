import { formatCssSizeVariables, formatCssVariables, formatFaviconSvg } from '@ebbkey/shared/core';
import type { Plugin } from 'vite';

const MODULE_ID = 'virtual:design-tokens.css';
const RESOLVED_MODULE_ID = `\0${MODULE_ID}`;
const FAVICON_FILE_NAME = 'favicon.svg';

// `data-theme` holds the user's preference on the root element, and `brand` on a brand background.
const STYLESHEET = `
  :root { color-scheme: light; ${formatCssVariables('light')} ${formatCssSizeVariables()} }
  [data-theme='dark'], [data-theme='brand'] { color-scheme: dark; ${formatCssVariables('dark')} }
  @media (prefers-color-scheme: dark) {
    :root:not([data-theme='light']) { color-scheme: dark; ${formatCssVariables('dark')} }
  }`;

/** Provides the design tokens as CSS variables, and emits the favicon under `basePath`. */
export function provideDesignTokens(basePath: string): Plugin {
  return {
    name: 'ebbkey:design-tokens',
    resolveId: (id) => (id === MODULE_ID ? RESOLVED_MODULE_ID : null),
    load: (id) => (id === RESOLVED_MODULE_ID ? STYLESHEET : null),
    buildStart() {
      this.emitFile({ type: 'asset', fileName: FAVICON_FILE_NAME, source: formatFaviconSvg() });
    },
    transformIndexHtml: () => [
      { tag: 'link', attrs: { rel: 'icon', href: basePath + FAVICON_FILE_NAME }, injectTo: 'head' },
    ],
  };
}
