.sectionLabel {
  color: var(--color-text-muted);
  font-size: var(--font-size-section-label);
  font-weight: 600;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}

.caption {
  color: var(--color-text-muted);
  font-size: var(--font-size-caption);
}

.muted {
  color: var(--color-text-muted);
}

.visuallyHidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.multiline {
  white-space: pre-wrap;
}
