.splitView {
  display: grid;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr);
  height: 100%;

  @media (width < 68rem) {
    > * {
      grid-area: 1 / 1;
    }

    /* Unlike `display: none`, this keeps the list's scroll position. */
    &[data-has-selection='true'] > .listPane,
    &[data-has-selection='false'] > .detailPane {
      visibility: hidden;
    }
  }

  @media (width >= 68rem) {
    grid-template-columns: clamp(26rem, 32%, 32rem) minmax(0, 1fr);
  }
}

.listPane {
  position: relative;
  display: flex;
  flex-direction: column;
  /* In a short window, the toolbar scrolls away to make room for the list. */
  overflow-y: auto;

  @media (width >= 68rem) {
    --gutter: 20px;
    border-right: var(--hairline);
  }
}

.detailPane {
  @media (width >= 68rem) {
    --back-link-display: none;
  }
}

.toolbar {
  padding-inline: var(--gutter);
}

.filters {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding-bottom: 12px;
}

.floatingAction {
  --control-height: 56px;
  position: absolute;
  right: 16px;
  bottom: 16px;

  svg {
    width: 28px;
    height: 28px;
  }

  @media (width >= 45rem) {
    display: none;
  }
}

.placeholder {
  --color-accent-text: var(--color-divider);
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 16px;
  height: 100%;
  color: var(--color-text-muted);
  text-align: center;

  p {
    max-width: 18rem;
    text-wrap: balance;
  }

  /* An empty list has nothing to select. */
  .listPane:not(:has(li)) + * > & p {
    visibility: hidden;
  }
}
