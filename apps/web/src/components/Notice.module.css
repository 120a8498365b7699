.notice {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  padding: 12px;
  border: var(--hairline);
  border-radius: var(--radius);
  background: var(--color-surface);
  text-align: left;

  &[data-tone='success'] {
    color: var(--color-accent-text);
  }

  &[data-tone='warning'] {
    color: var(--color-warning);
  }

  &[data-tone='danger'] {
    border-color: var(--color-danger);
    color: var(--color-danger);
  }
}

.text {
  display: grid;
  flex: 1 1 min(8rem, 75%);
  align-content: start;
  gap: 2px;
  overflow-wrap: anywhere;
}

.action {
  display: flex;
  align-self: center;
  gap: 4px;
  margin: -8px 0 -8px auto;
  color: var(--color-text);
}
