.toasts {
  position: fixed;
  inset: 12px 12px auto;
  z-index: 2;
  display: grid;
  gap: 8px;

  > * {
    align-items: center;
    box-shadow: 0 4px 24px color-mix(in srgb, black 16%, transparent);
    animation: appear var(--transition-duration) ease-out;
  }

  @media (width >= 45rem) {
    inset: auto 24px 96px auto;
    width: 24rem;
  }
}

@keyframes appear {
  from {
    opacity: 0;
  }
}
