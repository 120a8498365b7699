.status {
  color: var(--color-text-muted);

  &[data-color='accentText'] {
    color: var(--color-accent-text);
  }

  &[data-color='warning'] {
    color: var(--color-warning);
  }

  &[data-color='danger'] {
    color: var(--color-danger);
  }
}
