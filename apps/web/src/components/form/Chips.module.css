.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;

  &:empty {
    display: none;
  }

  &[data-single-line='true'] {
    @media (pointer: coarse) {
      flex-wrap: nowrap;
      margin: -4px calc(-1 * var(--gutter));
      padding: 4px var(--gutter);
      overflow-x: auto;
      scrollbar-width: none;
    }

    /* A mouse cannot scroll sideways, so the chips share the width instead. */
    @media not (pointer: coarse) {
      gap: 4px;

      > .chip {
        flex-grow: 1;
        justify-content: center;
        padding-inline: 4px;
      }
    }
  }
}

.chip {
  position: relative;
  display: flex;
  flex: none;
  align-items: center;
  max-width: 100%;
  gap: 8px;
  min-height: 38px;
  padding: 4px 12px;
  border: 1px solid var(--color-outline);
  border-radius: var(--radius);
  font-size: var(--font-size-caption);
  overflow-wrap: anywhere;
  transition:
    background var(--transition-duration),
    color var(--transition-duration);

  /* The transparent input covers the chip, and extends it to a full touch target. */
  input {
    position: absolute;
    top: -4px;
    left: 0;
    width: 100%;
    height: calc(100% + 8px);
    margin: 0;
    opacity: 0;
    cursor: pointer;
  }

  @media (hover: hover) {
    &:hover {
      background: var(--color-hover);
    }
  }

  &:has(:checked) {
    border-color: var(--color-text);
    background: var(--color-text);
    color: var(--color-background);
    forced-color-adjust: none;
  }

  &:has(:focus-visible) {
    outline: 2px solid var(--color-accent-text);
    outline-offset: 2px;
  }
}
