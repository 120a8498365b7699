button {
  display: flex;
  align-items: center;
  justify-content: center;
  border: 1px solid transparent;
  border-radius: var(--radius);
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
  touch-action: manipulation;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

.button {
  gap: 8px;
  width: 100%;
  min-height: var(--control-height);
  padding: 8px 16px;
  font-weight: 600;
}

.button.primary {
  background: var(--color-accent);
  color: var(--color-on-accent);
}

.button.secondary {
  border-color: var(--color-outline);
}

.button.text {
  color: var(--color-accent-text);
  font-variant-numeric: tabular-nums;
}

.button[aria-disabled='true'] {
  cursor: default;
}

.button.text[aria-disabled='true'] {
  color: var(--color-text-muted);
  font-weight: 400;
}

.icon-button {
  flex: none;
  min-width: var(--touch-target);
  min-height: var(--touch-target);
}

/* A tint in the label's colour works on every variant and in both colour schemes. */
@media (hover: hover) {
  button:hover:not([aria-disabled='true']) {
    box-shadow: inset 0 0 0 100px color-mix(in srgb, currentColor 7%, transparent);
  }
}

button:active:not([aria-disabled='true']) {
  box-shadow: inset 0 0 0 100px color-mix(in srgb, currentColor 14%, transparent);
}

.spinner {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
}

form {
  display: flex;
  flex-direction: column;
  gap: 8px;
  margin-top: 24px;
}

form > :first-child {
  margin-bottom: 8px;
}

.input {
  display: flex;
  min-height: var(--control-height);
  margin-top: 8px;
  border: 1px solid var(--color-outline);
  border-radius: var(--radius);
  background: var(--color-surface);
}

.input:has(:is(input, textarea):focus) {
  outline: 2px solid var(--color-accent-text);
  outline-offset: -1px;
}

.input:has(input[aria-invalid='true']) {
  border-color: var(--color-danger);
  outline-color: var(--color-danger);
}

/* iOS zooms in on a field whose text is smaller than 16 px. */
.input :is(input, textarea) {
  width: 100%;
  min-width: 0;
  padding: 11px 12px;
  border: 0;
  outline: none;
  background: none;
  color: inherit;
  font: var(--font-size-heading) / 1.4 var(--font-mono);
}

.masked {
  -webkit-text-security: disc;
}

.progress {
  margin-top: 24px;
}

.progress p {
  display: flex;
  justify-content: space-between;
  margin-top: 8px;
  font-variant-numeric: tabular-nums;
}

progress {
  display: block;
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: var(--radius);
  background: var(--color-divider);
  appearance: none;
}

::-webkit-progress-bar {
  background: none;
}

::-webkit-progress-value {
  background: var(--color-accent-text);
}

::-moz-progress-bar {
  background: var(--color-accent-text);
}

@media (prefers-reduced-motion: no-preference) {
  button {
    transition: box-shadow var(--transition-duration);
  }

  .spinner {
    animation: spin 800ms linear infinite;
  }
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}
