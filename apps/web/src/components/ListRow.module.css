.row {
  --row-background: var(--color-background);
  position: relative;
  display: flex;
  align-items: center;
  background: var(--row-background);

  &::after {
    content: '';
    position: absolute;
    inset: auto var(--gutter) 0;
    border-bottom: var(--hairline);
  }

  &:is(:hover, :active) {
    --row-background: color-mix(in srgb, var(--color-text) 3%, var(--color-background));
  }

  &:has([aria-current='page']) {
    --row-background: color-mix(in srgb, var(--color-accent-text) 9%, var(--color-background));
  }

  &[data-muted='true'] {
    color: var(--color-text-muted);
  }
}

.link {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 12px;
  min-width: 0;
  min-height: 68px;
  padding: 12px var(--gutter);

  &:focus-visible {
    outline-offset: -2px;
  }
}

.icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: var(--radius);
  background: var(--color-surface);
}

.text {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
  min-width: 0;
}

.title {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.summary {
  composes: caption from '../styles/text.module.css';
  display: flex;
  flex-wrap: wrap;
  column-gap: 8px;
}

.counter {
  font-family: var(--font-mono);
  font-size: var(--font-size-caption);
}

/* A touch screen has no hover, so there the action always shows. */
.quickAction {
  flex: none;
  margin-right: var(--gutter);

  @media (width < 23rem) {
    span {
      display: none;
    }
  }

  @media (hover: hover) and (not (any-pointer: coarse)) {
    position: absolute;
    right: 0;
    padding-left: 8px;
    background: var(--row-background);
    opacity: 0;

    .row:hover &,
    .row:has(:focus-visible, [data-pending='true']) & {
      opacity: 1;
    }
  }
}
