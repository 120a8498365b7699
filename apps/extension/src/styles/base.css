* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
  scrollbar-width: thin;
  scrollbar-color: var(--color-outline) transparent;
}

html {
  overflow: hidden;
  background: var(--color-background);
}

body {
  font:
    var(--font-size-body) / 1.4 'Schibsted Grotesk',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

/* The browser sizes a popup to its content, up to 600 pixels high. */
.popup-page body {
  width: 384px;
  height: 600px;
}

/* A short display gives the popup less than that, and the tab bar must stay visible. */
body > div {
  position: fixed;
  inset: 0;
}

[hidden] {
  display: none !important;
}

h1,
h2,
strong {
  font-size: inherit;
  font-weight: 600;
}

h1 {
  font-size: var(--font-size-title);
  line-height: 1.25;
  letter-spacing: -0.01em;
}

button,
input,
textarea {
  background: none;
  color: inherit;
  font: inherit;
}

:focus-visible {
  outline: 2px solid var(--color-accent-text);
  outline-offset: 2px;
}

svg {
  flex: none;
}

.lucide {
  width: 18px;
  height: 18px;
  stroke-width: 1.75;
}

.logo {
  fill: var(--color-accent-text);
}

.mono {
  font-family: 'IBM Plex Mono', ui-monospace, monospace;
  font-variant-ligatures: none;
}

.caption {
  color: var(--color-text-muted);
  font-size: var(--font-size-caption);
}

.section-label {
  color: var(--color-text-muted);
  font-size: var(--font-size-section-label);
  font-weight: 600;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

[data-color='accentText'] {
  color: var(--color-accent-text);
}

[data-color='warning'] {
  color: var(--color-warning);
}

[data-color='danger'] {
  color: var(--color-danger);
}

@media (prefers-reduced-motion: no-preference) {
  .button,
  .chip,
  .tab-bar button {
    transition: var(--transition-duration);
    transition-property: background-color, color;
  }

  .spinner {
    animation: rotation 900ms linear infinite;
  }
}

@keyframes rotation {
  to {
    rotate: 1turn;
  }
}
