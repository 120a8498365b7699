.columns {
  /* The least height of the text area and the drop zone. */
  --content-height: 8rem;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 24px 48px;

  > div {
    display: flex;
    flex-direction: column;
    gap: 20px;
  }

  @media (width >= 68rem) {
    --content-height: 18rem;
    grid-template-columns: minmax(0, 1fr) 23rem;
    align-items: start;

    /* The content stays in view while the settings scroll. */
    > :first-child {
      position: sticky;
      top: 24px;
    }
  }
}

.progress {
  display: flex;
  align-items: center;
  gap: 16px;

  label {
    display: grid;
    flex: 1;
    gap: 8px;
    color: var(--color-text-muted);
    font-size: var(--font-size-caption);
  }

  progress {
    width: 100%;
    height: 4px;
    border: 0;
    background: var(--color-divider);
    appearance: none;

    &::-webkit-progress-bar {
      background: none;
    }

    &::-webkit-progress-value {
      background: var(--color-accent-text);
      transition: inline-size var(--transition-duration);
    }

    &::-moz-progress-bar {
      background: var(--color-accent-text);
    }
  }
}

.secretText {
  --text-area-height: var(--content-height);
}

.password {
  --text-area-height: var(--control-height);
}
