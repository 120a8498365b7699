.form {
  display: flex;
  flex-direction: column;
  gap: 16px;

  &:has(> .footer) {
    flex: 1;
    gap: 24px;
    /* Cancels the page's bottom padding. */
    margin-bottom: -32px;
  }
}

.footer {
  position: sticky;
  bottom: 0;
  display: flex;
  flex-direction: column;
  gap: 8px 16px;
  margin: auto -4px 0;
  padding: 12px 4px 16px;
  background: var(--color-background);

  @media (width >= 45rem) {
    flex-direction: row;
    align-items: center;
    justify-content: end;
    margin: 8px 0 0;
    padding: 16px 0;
    border-top: var(--hairline);

    > [type='submit'] {
      min-width: 12rem;
    }
  }
}

.status {
  flex: 1;

  &:empty {
    display: none;
  }
}
