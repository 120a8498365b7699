.spinner {
  @media (prefers-reduced-motion: no-preference) {
    animation: rotate 900ms linear infinite;
  }
}

.message {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 24px;
  color: var(--color-text-muted);
  font-size: var(--font-size-caption);
}

@keyframes rotate {
  to {
    rotate: 1turn;
  }
}
