.page {
  display: grid;
  grid-template: 1fr auto / minmax(0, 24rem);
  justify-content: center;
  gap: 48px;
  min-height: 100dvh;
  padding: 24px 16px;

  @media (width >= 45rem) {
    grid-template-rows: auto minmax(15rem, auto);
    align-content: center;
  }
}

.introduction {
  display: grid;
  align-content: center;
  justify-items: center;
  gap: 16px;
  text-align: center;
}

.wordmark {
  margin-block: -8px 8px;
  font-size: 52px;
  line-height: 1.1;
  letter-spacing: -0.035em;
}

.description {
  color: var(--color-text-muted);
  font-size: var(--font-size-heading);
  text-wrap: balance;
}

.actions {
  display: grid;
  align-content: start;
  gap: 8px;
}
