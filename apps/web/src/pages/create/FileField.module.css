.dropZone {
  position: relative;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 4px;
  min-height: var(--content-height);
  padding: 24px;
  border: 1px dashed var(--color-outline);
  border-radius: var(--radius);
  background: var(--color-surface);
  text-align: center;
  overflow-wrap: anywhere;
  cursor: pointer;

  svg {
    margin-bottom: 8px;
    color: var(--color-accent-text);
  }

  &:hover {
    border-color: var(--color-accent-text);
  }

  &:is([data-dragging='true'], :has(:focus-visible)) {
    outline: 2px solid var(--color-accent-text);
    outline-offset: -1px;
  }

  &:has([aria-invalid='true']) {
    --color-accent-text: var(--color-danger);
    border-color: var(--color-danger);
  }
}
