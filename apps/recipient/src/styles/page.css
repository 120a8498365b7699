/* Layout and text of both pages. The variables come from build/design-tokens-plugin.ts. */

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

html {
  --font-mono: ui-monospace, Menlo, Consolas, monospace;
  --hairline: 1px solid var(--color-divider);
  color-scheme: light dark;
  -webkit-text-size-adjust: 100%;
}

body {
  background: var(--color-background);
  color: var(--color-text);
  font:
    var(--font-size-body) / 1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

#root,
main {
  display: flex;
  flex-direction: column;
}

#root {
  max-width: 30rem;
  min-height: 100dvh;
  margin: auto;
  padding: 24px 16px;
}

main {
  flex: 1;
}

noscript {
  display: block;
  padding: 24px 16px;
}

header {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: 40px;
  font-size: var(--font-size-heading);
  font-weight: 600;
}

header svg {
  height: 1.625rem;
  fill: var(--color-accent-text);
}

h1,
h2,
strong {
  font-size: inherit;
  font-weight: 600;
  color: var(--color-text);
}

/* The heading takes the focus only for screen readers; it is not a control. */
#title {
  outline: none;
  font-size: var(--font-size-title);
  line-height: 1.25;
  letter-spacing: -0.015em;
}

#description {
  margin-top: 8px;
  color: var(--color-text-muted);
}

:focus-visible {
  outline: 2px solid var(--color-accent-text);
  outline-offset: 2px;
}

.caption {
  font-size: var(--font-size-caption);
  color: var(--color-text-muted);
}

.section-label {
  display: block;
  font-size: var(--font-size-section-label);
  font-weight: 600;
  letter-spacing: 0.12em;
  text-transform: uppercase;
  color: var(--color-text-muted);
}

.error {
  margin-top: 8px;
  font-size: var(--font-size-caption);
  color: var(--color-danger);
}

main > .error {
  margin-top: 16px;
}

.card,
.icon-tile {
  border: var(--hairline);
  border-radius: var(--radius);
  background: var(--color-surface);
}

.icon {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  fill: none;
  stroke: var(--icon-color, currentColor);
  stroke-width: 1.75;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.accent {
  --icon-color: var(--color-accent-text);
}

.warning {
  --icon-color: var(--color-warning);
}

.danger {
  --icon-color: var(--color-danger);
}

.icon-tile {
  display: flex;
  align-self: start;
  margin-bottom: 20px;
  padding: 12px;
}

.icon-tile .icon,
.file .icon {
  width: 1.5rem;
  height: 1.5rem;
}

.notice {
  display: flex;
  gap: 12px;
  margin-top: 24px;
}

.notice p {
  margin-top: 2px;
}

.file {
  display: flex;
  align-items: center;
  gap: 16px;
  padding: 16px;
}

.file strong {
  display: block;
}

.actions {
  margin-top: auto;
  padding-top: 32px;
}

/* On a wide screen the actions follow the content instead of sitting within thumb reach. */
@media (min-width: 40rem) {
  #root {
    padding-top: clamp(24px, 12vh, 128px);
  }

  main {
    flex: none;
  }
}
