.button {
  --button-background: transparent;
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--control-height);
  padding: 0 16px;
  border: 1px solid transparent;
  border-radius: var(--radius);
  background: var(--button-background);
  font-weight: 600;
  cursor: pointer;

  &:enabled:hover {
    background: color-mix(in srgb, currentcolor 8%, var(--button-background));
  }

  &:enabled:active {
    background: color-mix(in srgb, currentcolor 16%, var(--button-background));
  }

  &:disabled {
    opacity: 0.45;
    cursor: not-allowed;
  }

  &.primary {
    --button-background: var(--color-accent);
    color: var(--color-on-accent);
  }

  &.outline {
    border-color: var(--color-outline);
  }

  &.link {
    gap: 4px;
    min-height: var(--touch-target);
    padding: 0;
    color: var(--color-accent-text);
    font-size: var(--font-size-caption);
    text-decoration: none;
  }

  &.link:hover {
    background: none;
    text-decoration: underline;
  }
}

.button-stack {
  display: grid;
  gap: 8px;

  .field {
    margin-bottom: 8px;
  }
}

.form-fields {
  display: contents;
}

.field {
  display: grid;
  gap: 8px;

  legend {
    margin-bottom: 8px;
  }

  &:has(textarea) {
    flex: 1 0 auto;
    grid-template-rows: auto 1fr auto;
  }
}

.field-footer {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;

  /* The button keeps its full target without making the row taller. */
  .button {
    margin-block: -16px;
  }
}

.text-input {
  width: 100%;
  min-height: var(--touch-target);
  padding: 8px 12px;
  border: 1px solid var(--color-outline);
  border-radius: var(--radius);
  background: var(--color-surface);
  outline-offset: -1px;
  resize: none;
  scroll-margin-block: 40px;

  &::placeholder {
    color: var(--color-text-muted);
  }

  &[aria-invalid='true'] {
    border-color: var(--color-danger);
    outline-color: var(--color-danger);
  }
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.chip {
  position: relative;
  padding: 8px 12px;
  border: 1px solid var(--color-outline);
  border-radius: var(--radius);
  font-size: var(--font-size-caption);

  /* The input draws only the focus outline, and extends the target to 44 pixels. */
  input {
    position: absolute;
    inset: -5px;
    width: auto;
    height: auto;
    border-radius: 8px;
    outline-offset: -2px;
    appearance: none;
    cursor: pointer;
  }

  &:hover {
    background: var(--color-divider);
  }

  &:has(:checked) {
    border-color: var(--color-text);
    background: var(--color-text);
    color: var(--color-background);
    forced-color-adjust: none;
  }
}

.notice {
  display: flex;
  gap: 12px;
  padding: 12px;
  border: 1px solid var(--color-divider);
  border-radius: var(--radius);
  background: var(--color-surface);
  color: var(--color-warning);
  scroll-margin-block: 12px;

  &.danger {
    border-color: currentcolor;
    color: var(--color-danger);
  }

  .lucide {
    height: 1lh;
  }
}

.notice-title {
  font-weight: 600;
}
