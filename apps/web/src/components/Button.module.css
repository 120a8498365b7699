.button {
  --height: var(--control-height);
  display: inline-flex;
  flex-shrink: 0;
  align-items: center;
  justify-content: center;
  gap: 8px;
  max-width: 100%;
  min-height: var(--height);
  padding: 4px 20px;
  border: 1px solid transparent;
  border-radius: var(--radius);
  background: none;
  font-weight: 600;
  cursor: pointer;
  transition:
    box-shadow var(--transition-duration),
    color var(--transition-duration);

  @media (hover: hover) {
    &:hover {
      box-shadow: inset 0 0 0 100px var(--color-hover);
    }
  }

  &:active {
    box-shadow: inset 0 0 0 100px var(--color-pressed);
  }

  &[aria-disabled='true'][data-pending='false'] {
    box-shadow: none;
    opacity: 0.45;
    cursor: not-allowed;
  }

  &[data-pending='true'] {
    cursor: progress;
  }

  &[data-compact='true'] {
    --height: var(--touch-target);
    padding-inline: 12px;
    font-size: var(--font-size-caption);

    @media (pointer: fine) {
      --height: 36px;
    }
  }

  &:not(:has(span)) {
    width: var(--height);
    padding: 0;
  }

  &[data-variant='primary'] {
    background: var(--color-accent);
    color: var(--color-on-accent);
  }

  &[data-variant='secondary'] {
    border-color: var(--color-outline);
  }

  &[data-variant='quiet'] {
    color: var(--color-text-muted);

    &:hover:not([aria-disabled='true']) {
      color: var(--color-text);
    }
  }

  &[data-variant='link'] {
    margin-inline: -8px;
    padding-inline: 7px;
    color: var(--color-accent-text);
  }

  &[data-variant='danger'] {
    color: var(--color-danger);
  }

  &[data-variant='destructive'] {
    background: var(--color-danger);
    color: var(--color-background);
  }
}
