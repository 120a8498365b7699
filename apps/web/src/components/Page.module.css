.scroller {
  position: relative;
  height: 100%;
  overflow-y: auto;

  /* Keeps a focused control clear of the sticky buttons. */
  :is(input, textarea, summary) {
    scroll-margin-block: 48px 144px;
  }
}

.page {
  display: flex;
  flex-direction: column;
  max-width: 46rem;
  min-height: 100%;
  margin-inline: auto;
  padding-inline: var(--gutter);

  &[data-wide='true'] {
    max-width: 70rem;
  }

  @media (width >= 45rem) {
    display: grid;
    grid-template: auto 1fr / minmax(0, 1fr) auto;
  }
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px;
  min-height: var(--header-height);
  padding-block: 12px;

  h1 {
    flex: 1 1 5.5em;
    min-width: 0;
  }
}

.back {
  display: var(--back-link-display, grid);
  flex: none;
  place-items: center;
  width: var(--touch-target);
  height: var(--touch-target);
  margin-left: -12px;
  border-radius: var(--radius);

  &:hover {
    background: var(--color-hover);
  }
}

.actions {
  position: sticky;
  bottom: 0;
  display: grid;
  order: 1;
  gap: 8px;
  padding-block: 12px;
  background: var(--color-background);

  @media (width >= 45rem) {
    position: static;
    display: flex;
    flex-direction: row-reverse;
    align-items: start;
    order: 0;
    padding: 20px 0 20px 16px;
  }
}

.body {
  display: flex;
  flex: 1;
  flex-direction: column;
  grid-column: 1 / -1;
  gap: 28px;
  padding-bottom: 32px;
}
