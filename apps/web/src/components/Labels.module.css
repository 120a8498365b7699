.swatch {
  display: inline-block;
  width: 0.6em;
  height: 0.6em;
  margin-right: 0.5em;
  vertical-align: 0.05em;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  margin-top: 2px;

  > span {
    padding: 2px 8px;
    border-radius: var(--radius);
    background: var(--color-surface);
    font-size: var(--font-size-caption);
  }
}
