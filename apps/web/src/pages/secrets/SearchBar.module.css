.searchBar {
  position: relative;
  display: flex;
  gap: 8px;

  > svg {
    position: absolute;
    top: calc(50% - 9px);
    left: 12px;
    color: var(--color-text-muted);
    pointer-events: none;
  }

  > input {
    padding-left: 40px;
  }
}

.input {
  composes: control from '../../components/form/Field.module.css';
}
