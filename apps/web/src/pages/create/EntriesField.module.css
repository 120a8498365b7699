.entry {
  --text-area-height: var(--control-height);
  display: grid;
  grid-template-columns: 2fr 3fr auto;
  align-items: start;
  gap: 8px;
}
