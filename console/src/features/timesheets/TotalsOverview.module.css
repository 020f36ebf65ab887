.tiles {
  display: grid;
  grid-template-columns: repeat(5, minmax(0, 1fr));
  gap: 12px;
  margin: 0;
}

.tile {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  padding: 12px 16px;
  border: 1px solid var(--kz-border);
  border-radius: 14px;
}

.tile dt {
  display: flex;
  align-items: center;
  gap: 6px;
  color: var(--kz-secondary-text);
  font-size: 13px;
}

.tile dd {
  margin: 0;
  font-size: 24px;
  font-weight: 800;
}

.tile:first-child,
.tile:first-child dt {
  border-color: transparent;
  background: var(--kz-done-fill);
  color: var(--kz-done-text);
}

@media (max-width: 48em) {
  .tiles {
    grid-template-columns: repeat(2, minmax(0, 1fr));
    gap: 8px;
  }

  .tile:first-child {
    grid-column: 1 / -1;
  }

  .tile:not(:first-child) dd {
    font-size: 18px;
  }
}
