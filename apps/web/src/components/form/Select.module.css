.select {
  position: relative;
  display: inline-flex;
  align-items: center;

  select {
    max-width: 9rem;
    min-height: var(--touch-target);
    padding: 0 32px 0 12px;
    border: 1px solid var(--color-outline);
    border-radius: var(--radius);
    background: var(--color-background);
    font-size: var(--font-size-caption);
    text-overflow: ellipsis;
    appearance: none;
    cursor: pointer;
  }

  svg {
    position: absolute;
    right: 8px;
    pointer-events: none;
  }
}
