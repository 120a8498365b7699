.navigation {
  display: flex;
  flex: none;
}

.link {
  position: relative;
  display: flex;
  align-items: center;
  color: var(--color-text-muted);
  outline-offset: -2px;
  transition: color var(--transition-duration);

  &:hover {
    color: var(--color-text);
  }

  &[aria-current='page'] {
    color: var(--color-accent-text);
  }
}

.badge {
  min-width: 18px;
  padding: 1px 5px;
  border-radius: var(--radius);
  background: var(--color-warning);
  color: var(--color-background);
  font-size: var(--font-size-section-label);
  font-weight: 600;
  text-align: center;
}

@media (width < 45rem) {
  .navigation {
    border-top: var(--hairline);
  }

  .railHeader,
  .railFooter {
    display: none;
  }

  .link {
    flex: 1;
    flex-direction: column;
    gap: 2px;
    padding: 10px 0 8px;
    font-size: min(var(--font-size-caption), 3.75vw);
  }

  .badge {
    position: absolute;
    top: 4px;
    left: calc(50% + 6px);
  }
}

@media (width >= 45rem) {
  .navigation {
    flex-direction: column;
    gap: 2px;
    width: 14rem;
    padding: 0 16px 20px;
    overflow-y: auto;
    border-right: var(--hairline);
  }

  .railHeader {
    display: grid;
    margin-bottom: 20px;
  }

  .wordmark {
    display: flex;
    align-items: center;
    gap: 8px;
    height: var(--header-height);
    padding-left: 9px;
    font-size: var(--font-size-title);
    font-weight: 600;
    letter-spacing: -0.03em;
  }

  .link {
    gap: 12px;
    min-height: var(--touch-target);
    padding-inline: 12px;
    border-radius: var(--radius);

    &[aria-current='page'] {
      background: var(--color-surface);
      font-weight: 600;
    }
  }

  .badge {
    margin-left: auto;
  }

  .railFooter {
    display: grid;
    margin-top: auto;
    padding: 24px 12px 0;
    font-size: var(--font-size-caption);

    span {
      overflow: hidden;
      text-overflow: ellipsis;
      white-space: nowrap;
    }
  }
}

/* There is one primary action at a time, and the page's own takes precedence. */
.navigation:has(+ main [data-subpage='true'], + main button[data-variant='primary'])
  .railHeader
  > :last-child {
  border-color: var(--color-outline);
  background: none;
  color: inherit;
}
