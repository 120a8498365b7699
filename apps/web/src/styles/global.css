/* Breakpoints: the tab bar becomes a rail at 45rem; a list and its detail sit side by side at 68rem. */
:root {
  --font-mono: 'IBM Plex Mono', ui-monospace, monospace;
  --gutter: 16px;
  --header-height: 72px;

  @media (width >= 45rem) {
    --gutter: 32px;
    --header-height: 88px;
  }
}

[data-theme='brand'] {
  --color-background: var(--color-brand-background);
  --color-surface: var(--color-brand-surface);
}

body,
[data-theme='brand'] {
  --hairline: 1px solid var(--color-divider);
  --color-hover: color-mix(in srgb, var(--color-text) 5%, transparent);
  --color-pressed: color-mix(in srgb, var(--color-text) 10%, transparent);
  background: var(--color-background);
  color: var(--color-text);
}

*,
::before,
::after {
  box-sizing: border-box;
}

body {
  font:
    400 var(--font-size-body) / 1.4 'Schibsted Grotesk',
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
  scrollbar-color: var(--color-outline) transparent;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

body,
h1,
h2,
p,
ul,
dl,
dd,
fieldset,
legend {
  margin: 0;
  padding: 0;
}

ul {
  list-style: none;
}

fieldset {
  min-width: 0;
  border: 0;
}

h1 {
  /* With large text on a phone, the longest word of a heading still fits on a line. */
  font-size: min(var(--font-size-title), 11vw);
  font-weight: 600;
  line-height: 1.2;
  letter-spacing: -0.015em;
}

h2,
strong {
  font-size: inherit;
  font-weight: 600;
}

a {
  color: inherit;
  text-decoration: none;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

code {
  font-family: var(--font-mono);
  overflow-wrap: anywhere;
}

.lucide {
  flex: none;
  stroke-width: 1.75;
}

::placeholder {
  color: var(--color-text-muted);
}

::selection {
  background: var(--color-accent);
  color: var(--color-on-accent);
}

:focus-visible {
  outline: 2px solid var(--color-accent-text);
  outline-offset: 2px;
}

/* A page's heading takes focus for screen readers; it is not a control. */
h1:focus-visible {
  outline: none;
}

@media (prefers-reduced-motion: reduce) {
  :root {
    --transition-duration: 0ms;
  }
}
