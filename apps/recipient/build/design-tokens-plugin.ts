import {
  COLORS,
  CONTROL_HEIGHT,
  CORNER_RADIUS,
  FONT_SIZES,
  formatCssVariables,
  LOGO_PATH,
  MIN_TOUCH_TARGET,
  TRANSITION_MS,
} from '@ebbkey/shared/core';
import type { HtmlTagDescriptor, Plugin } from 'vite';

const MODULE_ID = 'virtual:design-tokens.css';
const RESOLVED_MODULE_ID = `\0${MODULE_ID}`;
const PIXELS_PER_REM = 16;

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
    :root {
      ${formatCssVariables('light')}
      --font-size-section-label: ${formatRem(FONT_SIZES.sectionLabel)};
      --font-size-caption: ${formatRem(FONT_SIZES.caption)};
      --font-size-body: ${formatRem(FONT_SIZES.body)};
      --font-size-heading: ${formatRem(FONT_SIZES.heading)};
      --font-size-title: ${formatRem(FONT_SIZES.title)};
      --control-height: ${CONTROL_HEIGHT}px;
      --touch-target: ${MIN_TOUCH_TARGET}px;
      --radius: ${CORNER_RADIUS}px;
      --transition-duration: ${TRANSITION_MS}ms;
    }
    @media screen and (prefers-color-scheme: dark) {
      :root { ${formatCssVariables('dark')} }
    }`;
}

/** Font sizes are in rem so that they follow the browser's text size setting. */
function formatRem(pixels: number): string {
  return `${pixels / PIXELS_PER_REM}rem`;
}

function createFaviconTag(): HtmlTagDescriptor {
  const { brandBackground, accent } = COLORS.dark;
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">' +
    `<rect width="64" height="64" rx="12" fill="${brandBackground}"/>` +
    `<path fill="${accent}" d="${LOGO_PATH}"/></svg>`;
  const href = `data:image/svg+xml,${svg.replace(/["#<>]/g, encodeURIComponent)}`;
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
