.details {
  border-bottom: var(--hairline);

  &:first-child {
    border-top: var(--hairline);
  }

  summary {
    display: flex;
    align-items: center;
    gap: 12px;
    min-height: var(--control-height);
    border-radius: var(--radius);
    cursor: pointer;

    &::-webkit-details-marker {
      display: none;
    }

    svg {
      margin-right: 3px;
      transition: rotate var(--transition-duration);
    }
  }

  &[open] summary svg {
    rotate: 90deg;
  }
}

.value {
  flex: 1;
  overflow: hidden;
  color: var(--color-text-muted);
  text-align: right;
  text-overflow: ellipsis;
  white-space: nowrap;

  summary:hover & {
    color: var(--color-text);
  }
}

.content {
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding-block: 4px 16px;
}
