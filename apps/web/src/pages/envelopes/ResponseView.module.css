.fields {
  padding-inline: 16px;
  border: var(--hairline);
  border-radius: var(--radius);
  background: var(--color-surface);
}

.field {
  padding-block: 12px;

  & + & {
    border-top: var(--hairline);
  }

  dd {
    display: flex;
    align-items: start;
    gap: 4px;
    margin-top: 4px;
  }

  code {
    flex: 1;
    white-space: pre-wrap;
  }

  a {
    color: var(--color-accent-text);
    text-decoration: underline;
  }

  button {
    margin: -16px -4px -4px 0;
  }
}
