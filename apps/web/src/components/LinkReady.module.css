.page {
  position: relative;
  display: grid;
  grid-template: 1fr auto / minmax(0, 28rem);
  justify-content: center;
  gap: 28px;
  height: 100%;
  padding: 72px 16px 24px;
  overflow-y: auto;

  @media (width >= 45rem) {
    grid-template-rows: auto auto;
    align-content: safe center;
    padding-bottom: 72px;
  }
}

.result {
  display: grid;
  align-content: center;
  justify-items: center;
  gap: 16px;
  text-align: center;

  header {
    display: grid;
    gap: 8px;
  }

  > :is(header, svg) {
    margin-bottom: 8px;
  }

  > p {
    text-wrap: balance;
  }
}

.link {
  display: block;
  width: 100%;
  padding: 12px;
  border-radius: var(--radius);
  background: var(--color-surface);
  font-size: var(--font-size-caption);
  text-align: left;
  line-break: anywhere;
  user-select: all;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;

  > button {
    flex: 1 0 8rem;
  }

  > :first-child {
    flex-basis: 100%;
  }
}

.done {
  --color-text-muted: var(--color-text);
  position: absolute;
  top: calc((var(--header-height) - var(--control-height)) / 2);
  right: calc(var(--gutter) - 12px);
}
