.field {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 8px;
  min-width: 0;
}

.legend {
  composes: sectionLabel from '../../styles/text.module.css';
  margin-bottom: 8px;
}

.inputRow {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;

  > .control {
    flex: 1 1 10rem;
  }

  > button {
    min-width: 7rem;
  }
}

.control {
  width: 100%;
  min-width: 0;
  min-height: var(--control-height);
  padding: 12px;
  border: 1px solid var(--color-outline);
  border-radius: var(--radius);
  background: var(--color-surface);
  line-height: 1.375rem;

  &:focus-visible {
    outline-offset: -1px;
  }

  &[aria-invalid='true'] {
    border-color: var(--color-danger);
    outline-color: var(--color-danger);
  }

  &[data-verbatim='true'] {
    font-family: var(--font-mono);
  }

  &:is(textarea) {
    min-height: var(--text-area-height, 5.75rem);
    max-height: 60dvh;
    field-sizing: content;
    resize: none;
  }

  /* Safari on iOS zooms in on a field with smaller text. */
  @media (pointer: coarse) {
    font-size: 1rem;
  }
}

.footnote {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;

  button {
    margin-block: -8px;
  }
}

.error {
  color: var(--color-danger);
  font-size: var(--font-size-caption);
  font-weight: 600;
}

.row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(14rem, 100%), 1fr));
  gap: 20px 16px;
}
