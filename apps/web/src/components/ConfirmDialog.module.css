.dialog {
  width: 27rem;
  max-width: calc(100% - 32px);
  padding: 24px;
  border: var(--hairline);
  border-radius: var(--radius);
  background: var(--color-surface);
  color: var(--color-text);
  text-align: left;
  overflow-wrap: anywhere;

  &[open] {
    display: grid;
    gap: 12px;
    animation: appear var(--transition-duration) ease-out;
  }

  &::backdrop {
    background: color-mix(in srgb, black 60%, transparent);
  }

  h2 {
    font-size: var(--font-size-heading);
  }

  > p {
    color: var(--color-text-muted);
  }
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 12px;

  > * {
    flex: 1 0 8rem;
  }
}

@keyframes appear {
  from {
    opacity: 0;
    translate: 0 8px;
  }
}
