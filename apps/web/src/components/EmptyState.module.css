.emptyState {
  display: grid;
  justify-items: center;
  gap: 8px;
  max-width: 22rem;
  margin: auto;
  padding-block: 32px;
  text-align: center;
  overflow-wrap: anywhere;

  > h2 {
    font-size: var(--font-size-heading);
  }

  > p {
    margin-bottom: 12px;
    color: var(--color-text-muted);
    text-wrap: balance;
  }
}

.icon {
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  margin-bottom: 8px;
  border-radius: var(--radius);
  background: var(--color-surface);
  color: var(--color-accent-text);
}
