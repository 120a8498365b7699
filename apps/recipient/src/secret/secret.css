dl.card {
  padding: 0 16px;
}

dl.card > div + div {
  border-top: var(--hairline);
}

.summary {
  margin-top: 24px;
}

.summary > div {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 16px;
  padding: 12px 0;
}

.summary dt {
  color: var(--color-text-muted);
}

/* The placeholder until `check` has answered. */
.summary dd:empty {
  width: 5em;
  height: 0.75em;
  border-radius: var(--radius);
  background: var(--color-divider);
}

.digits {
  letter-spacing: 0.25em;
}

/* Copy and Download share a row if they fit; everything else takes a whole one. */
.content {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 16px;
}

.content > * {
  width: 100%;
}

.content > .button {
  flex: 1 1 8.5rem;
}

pre,
.verbatim-label {
  font-family: var(--font-mono);
  font-variant-ligatures: none;
  white-space: pre-wrap;
  tab-size: 4;
  unicode-bidi: plaintext;
}

pre:empty::after {
  content: 'Empty';
  font-style: italic;
  color: var(--color-text-muted);
}

a {
  color: inherit;
  text-decoration-color: var(--color-outline);
  text-underline-offset: 0.2em;
}

.text-view,
.fields > div {
  position: relative;
}

.text-view .card {
  min-height: 6rem;
  max-height: 45vh;
  padding: 12px 16px;
  overflow: auto;
}

.fields > div {
  display: grid;
  grid-template: auto 1fr / minmax(0, 1fr) auto;
  gap: 2px 4px;
  padding: 12px 0;
}

.verbatim-label {
  font-size: var(--font-size-caption);
  color: var(--color-text-muted);
}

.field-value {
  grid-row: 2;
}

.field-buttons {
  display: flex;
  grid-area: 1 / 2 / 3;
  align-items: start;
  margin: -2px -12px -2px 0;
}

/* Sits on the top edge of what was copied, so nothing moves when it appears. */
.copy-confirmation:not(:empty) {
  position: absolute;
  top: 0;
  right: 0;
  padding: 2px 8px;
  border-radius: var(--radius);
  background: var(--color-text);
  color: var(--color-background);
  font-size: var(--font-size-caption);
  transform: translate(8px, -50%);
  pointer-events: none;
}

.text-view .copy-confirmation {
  margin-right: 20px;
}

/* Scanners expect dark modules on a light ground, whatever the colour scheme. */
.card.qr-code {
  max-height: min(100vw - 32px, 28rem);
  background: white;
  fill: var(--color-brand-background);
}

dialog {
  width: 24rem;
  max-width: calc(100% - 32px);
  margin: auto;
  padding: 24px 24px 12px;
  border: var(--hairline);
  border-radius: var(--radius);
  background: var(--color-surface);
  color: var(--color-text-muted);
}

dialog::backdrop {
  background: rgb(0 0 0 / 60%);
}

dialog h2 {
  font-size: var(--font-size-heading);
}

dialog p {
  margin: 8px 0 24px;
}

dialog .button.text {
  margin-top: 8px;
  color: var(--color-danger);
}
