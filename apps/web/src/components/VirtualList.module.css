.scroller {
  display: flex;
  flex: 1 0 50dvh;
  flex-direction: column;
  overflow-y: auto;
  contain: strict;
  scrollbar-width: thin;
}

.list {
  position: relative;
  flex: none;

  > li {
    position: absolute;
    inset: 0 0 auto;
  }
}

.status {
  display: flex;
  flex: 1;
  flex-direction: column;
  /* The bottom padding lets the last row scroll clear of the floating button. */
  padding: 12px var(--gutter) 76px;
}
