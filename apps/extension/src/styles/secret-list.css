.secret-list {
  gap: 4px;
  padding-top: 0;
}

.secret {
  display: grid;
  gap: 12px;
  padding: 12px 0;
  border-bottom: 1px solid var(--color-divider);

  &[data-state='exhausted'],
  &[data-state='expired'] {
    color: var(--color-text-muted);
  }
}

.secret-row {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--touch-target);

  .button {
    width: 4rem;
    min-height: var(--touch-target);
    padding: 0;
    font-size: var(--font-size-caption);
  }
}

.secret-icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: var(--radius);
  background: var(--color-surface);
}

.secret-text {
  flex: 1;

  h2 {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  strong {
    margin-right: 4px;
  }
}

.secret-opens {
  flex: none;
  font-size: var(--font-size-caption);
}
