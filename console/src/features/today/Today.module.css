.tiles {
  display: grid;
  grid-template-columns: repeat(6, minmax(0, 1fr));
  gap: 10px;
}

.tile {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-content: start;
  align-items: center;
  padding: 12px 14px;
  border: 1px solid var(--kz-border);
  border-radius: var(--mantine-radius-lg);
  background: var(--kz-surface);
  color: var(--kz-secondary-text);
  font: inherit;
  text-align: start;
  cursor: pointer;
}

.tile[data-filled] {
  border-color: transparent;
  background: var(--tone-fill);
  color: var(--tone-text);
}

.tile:hover {
  border-color: currentcolor;
}

.tile[aria-pressed='true'] {
  box-shadow: 0 0 0 2px currentcolor;
}

.tile:focus-visible {
  outline: 2px solid var(--kz-primary);
  outline-offset: 3px;
}

.tileCount {
  font-size: 28px;
  font-weight: 800;
  line-height: 1.2;
}

.tileLabel {
  grid-column: span 2;
  font-weight: 600;
  line-height: 1.25;
}

.list {
  margin: 0;
  padding: 0;
  border: 1px solid var(--kz-border);
  border-radius: var(--mantine-radius-lg);
  list-style: none;
}

.row {
  display: grid;
  grid-template:
    'person site state actions' / minmax(0, 1fr) minmax(0, 1.3fr) minmax(0, 1.2fr)
    minmax(150px, auto);
  align-items: center;
  gap: 8px 16px;
  padding: 10px 14px;
}

.row + .row {
  border-top: 1px solid var(--kz-border);
}

.site {
  grid-area: site;
  min-width: 0;
}

.state {
  display: flex;
  flex-wrap: wrap;
  grid-area: state;
  gap: 4px;
}

.actions {
  display: flex;
  grid-area: actions;
  justify-content: flex-end;
  gap: 6px;
}

@media (max-width: 47.99em) {
  .tiles {
    grid-template-columns: repeat(3, minmax(0, 1fr));
    gap: 8px;
  }

  .tile {
    padding: 8px 10px;
  }

  .tileCount {
    font-size: 24px;
  }

  .tileLabel {
    font-size: var(--mantine-font-size-xs);
  }

  .row {
    grid-template: 'person actions' 'site site' 'state state' / minmax(0, 1fr) auto;
    gap: 6px 8px;
    padding: 12px;
  }

  .site,
  .state {
    padding-inline-start: 40px;
  }
}
