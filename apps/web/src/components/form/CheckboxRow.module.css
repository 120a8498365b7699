.row {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  min-height: var(--control-height);
  padding-block: 4px;

  /* The transparent input covers the row; the icon beside it shows its state. */
  input {
    position: absolute;
    width: 100%;
    height: 100%;
    margin: 0;
    opacity: 0;
    cursor: pointer;
  }

  svg {
    border-radius: var(--radius);
    color: var(--color-outline);
    transition: color var(--transition-duration);
  }

  input:hover + svg {
    color: var(--color-text);
  }

  input:checked + svg {
    color: var(--color-accent-text);
  }

  input:focus-visible + svg {
    outline: 2px solid var(--color-accent-text);
  }
}
