.tabs {
  display: flex;
  flex-wrap: wrap;
  column-gap: min(5vw, 28px);
  border-bottom: var(--hairline);

  a {
    display: grid;
    align-items: center;
    min-height: var(--touch-target);
    margin-bottom: -1px;
    border-bottom: 2px solid transparent;
    color: var(--color-text-muted);

    &:hover {
      color: var(--color-text);
    }

    &[aria-current='page'] {
      border-color: var(--color-accent-text);
      color: var(--color-text);
    }
  }
}

.listHeader {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
  margin-block: -8px 12px;

  p {
    flex: 1 1 10rem;
  }
}
