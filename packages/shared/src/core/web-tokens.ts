// The design tokens in the forms that a browser needs.
import {
  COLORS,
  CONTROL_HEIGHT,
  CORNER_RADIUS,
  FONT_SIZES,
  LOGO_PATH,
  MIN_TOUCH_TARGET,
  TRANSITION_MS,
} from './design-tokens';

const PIXELS_PER_REM = 16;

/** Returns CSS declarations for every token that is the same in both colour schemes. */
export function formatCssSizeVariables(): string {
  return `
    --font-size-section-label: ${formatRem(FONT_SIZES.sectionLabel)};
    --font-size-caption: ${formatRem(FONT_SIZES.caption)};
    --font-size-body: ${formatRem(FONT_SIZES.body)};
    --font-size-heading: ${formatRem(FONT_SIZES.heading)};
    --font-size-title: ${formatRem(FONT_SIZES.title)};
    --control-height: ${CONTROL_HEIGHT}px;
    --touch-target: ${MIN_TOUCH_TARGET}px;
    --radius: ${CORNER_RADIUS}px;
    --transition-duration: ${TRANSITION_MS}ms;`;
}

export function formatFaviconSvg(): string {
  const { brandBackground, accent } = COLORS.dark;
  return (
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">' +
    `<rect width="64" height="64" rx="12" fill="${brandBackground}"/>` +
    `<path fill="${accent}" d="${LOGO_PATH}"/></svg>`
  );
}

/** Font sizes are in rem so that they follow the browser's text size setting. */
function formatRem(pixels: number): string {
  return `${pixels / PIXELS_PER_REM}rem`;
}
