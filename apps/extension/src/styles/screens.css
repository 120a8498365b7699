.screen {
  display: flex;
  flex-direction: column;
  height: 100%;
  color: var(--color-text);

  &.brand {
    --color-surface: var(--color-brand-surface);
    gap: 16px;
    padding: 16px;
    overflow-y: auto;
    background: var(--color-brand-background);
  }
}

.title-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 16px 12px 8px 16px;
}

.offline-banner {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 8px 16px;
  border-block: 1px solid var(--color-divider);
  background: var(--color-surface);

  strong {
    flex: none;
  }
}

.panel {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

.panel-body {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
  padding: 8px 16px;
  overflow-y: auto;

  /* Draws a bottom divider while more content follows; the first layer covers it at the end. */
  &:has(+ .panel-footer) {
    background:
      linear-gradient(var(--color-background) 0 0) bottom / 100% 2px no-repeat local,
      linear-gradient(var(--color-divider) 0 0) bottom / 100% 1px no-repeat;
  }
}

.panel-footer {
  display: grid;
  gap: 8px;
  padding: 12px 16px;
}

.tab-bar {
  display: flex;
  border-top: 1px solid var(--color-divider);

  button {
    display: flex;
    flex: 1;
    align-items: center;
    justify-content: center;
    gap: 8px;
    min-height: var(--control-height);
    color: var(--color-text-muted);
    font-size: var(--font-size-caption);
    outline-offset: -2px;
    cursor: pointer;
  }

  button:hover {
    background: var(--color-surface);
  }

  button[aria-current='page'] {
    box-shadow: inset 0 2px currentcolor;
    color: var(--color-accent-text);
  }
}

.empty-state {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: safe center;
  gap: 8px;
  padding: 24px 48px;
  overflow-y: auto;
  text-align: center;

  > .lucide {
    width: 32px;
    height: 32px;
    margin-bottom: 4px;
    color: var(--color-text-muted);
  }

  h2 {
    font-size: var(--font-size-heading);
  }

  p {
    margin-bottom: 12px;
    color: var(--color-text-muted);
    text-wrap: balance;
  }
}

.sign-in-brand,
.link-summary {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 8px;
  text-align: center;
}

.sign-in-brand {
  h1 {
    font-size: 48px;
    line-height: 1.1;
    letter-spacing: -0.04em;
  }

  p {
    margin-top: 4px;
    color: var(--color-text-muted);
    font-size: var(--font-size-heading);
    white-space: pre-line;
  }
}

.link-toolbar {
  align-self: end;
  margin: -8px -8px -16px;
}

.link-summary {
  .logo {
    margin-bottom: 8px;
  }

  p {
    text-wrap: balance;
  }
}

.link-text {
  align-self: stretch;
  margin: 12px 0 4px;
  padding: 12px;
  border-radius: var(--radius);
  background: var(--color-brand-surface);
  font-size: var(--font-size-caption);
  text-align: start;
  word-break: break-all;
  user-select: all;
}

.account-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  min-height: var(--touch-target);
  border-bottom: 1px solid var(--color-divider);

  dt {
    flex: none;
    color: var(--color-text-muted);
  }

  dd {
    text-align: end;
  }
}
