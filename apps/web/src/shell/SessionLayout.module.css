.layout {
  display: flex;
  height: 100dvh;

  @media (width < 45rem) {
    flex-direction: column-reverse;

    /* A subpage has a Back link and its own buttons in place of the tab bar. */
    &:has([data-subpage='true']) > nav {
      display: none;
      visibility: hidden;
    }
  }
}

.main {
  display: grid;
  flex: 1;
  grid-template: auto minmax(0, 1fr) / minmax(0, 1fr);
  min-height: 0;
}

.offlineBanner {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 10px 16px;
  border-bottom: var(--hairline);
  background: var(--color-surface);
  color: var(--color-text-muted);
  font-size: var(--font-size-caption);

  strong {
    margin-right: 4px;
  }

  :is(svg, strong) {
    color: var(--color-warning);
  }
}
