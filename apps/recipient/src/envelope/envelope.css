.envelope-note {
  margin-top: 20px;
  padding: 12px 16px;
}

.envelope-note p {
  margin-top: 4px;
  white-space: pre-wrap;
}

fieldset {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  min-width: 0;
  border: 0;
}

fieldset:disabled .input {
  border-color: var(--color-divider);
}

.input textarea {
  field-sizing: content;
  max-height: 40vh;
  resize: none;
}

.input.multiline {
  min-height: 5.5rem;
}

.input.file {
  position: relative;
  padding-block: 24px;
  border-style: dashed;
}

.input.file input {
  position: absolute;
  inset: 0;
  opacity: 0;
  cursor: pointer;
}
