.section {
  display: flex;
  flex-direction: column;
  gap: 12px;

  /* Rows bring their own padding. */
  > h2 + :is(ul, dl) {
    margin-top: -8px;
  }
}

.detailRow {
  display: flex;
  justify-content: space-between;
  gap: 24px;
  padding-block: 12px;
  border-bottom: var(--hairline);

  dt {
    flex: none;
    max-width: 55%;
  }

  dd {
    display: grid;
    justify-items: end;
    text-align: right;
    overflow-wrap: anywhere;
  }
}

.itemRow {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
  min-height: 60px;
  padding-block: 10px;
  border-bottom: var(--hairline);
}

.itemText {
  display: grid;
  flex: 1 1 10rem;
  gap: 2px;
  overflow-wrap: anywhere;
}

.badge {
  composes: sectionLabel from '../styles/text.module.css';
  margin-left: 4px;
  padding: 2px 6px;
  border: var(--hairline);
  border-radius: var(--radius);
  vertical-align: 1px;
  white-space: nowrap;
}

.controls {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
