.grid {
  margin-inline: calc(-1 * var(--kz-page-padding));
}

.row {
  display: grid;
  grid-template-columns: clamp(160px, 15.1%, 240px) repeat(7, minmax(0, 1fr));
  border-bottom: 1px solid var(--kz-border);
}

.row > * {
  position: relative;
  min-width: 0;
}

.row > * + * {
  border-inline-start: 1px solid var(--kz-border);
}

.row > [data-day='off'] {
  background: color-mix(in srgb, var(--kz-text) 2.5%, var(--kz-surface));
}

.row > [data-day='today'] {
  background: color-mix(in srgb, var(--kz-accent) 5%, var(--kz-surface));
}

.summaryRow {
  composes: row;
  min-height: 41px;
  background: var(--kz-surface);
  font-size: 13px;
  font-weight: 600;
}

.summaryRow > * {
  display: flex;
  flex-direction: column;
  justify-content: center;
  padding: 3px 12px;
  line-height: 1.25;
}

.summaryRow > :first-child {
  padding-inline-start: var(--kz-page-padding);
}

.head {
  position: sticky;
  top: 0;
  z-index: 3;
  border-top: 1px solid var(--kz-border);
}

.head [data-day='today'] {
  box-shadow: inset 0 -2px var(--kz-primary);
  color: var(--kz-primary);
}

.holiday {
  overflow: hidden;
  color: var(--kz-secondary-text);
  font-size: 11px;
  font-weight: 500;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.body {
  position: relative;
}

.employeeRow {
  composes: row;
  position: absolute;
  inset-inline: 0;
  grid-template-rows: minmax(0, 1fr);
  contain: layout style;
}

.employee {
  padding-block: 12px 0;
  padding-inline: var(--kz-page-padding) 6px;
}

.cell {
  display: flex;
  flex-direction: column;
  gap: 4px;
  padding: 6px 6px 3px;
}

.previewSlot {
  position: absolute;
  inset-inline: 6px;
  z-index: 1;
}

.addButton,
.absenceButton {
  display: flex;
  align-items: center;
  justify-content: center;
  padding: 0;
  border-radius: 8px;
  background: none;
  color: var(--kz-secondary-text);
  cursor: pointer;
  opacity: 0;
}

.addButton {
  flex: 0 1 47px;
  font: inherit;
  font-size: 20px;
  line-height: 1;
  min-height: 24px;
  border: 1px dashed color-mix(in srgb, var(--kz-secondary-text) 45%, transparent);
}

.absenceButton {
  position: absolute;
  inset-inline-end: 4px;
  bottom: 4px;
  width: 28px;
  height: 28px;
  border: 1px solid var(--kz-border);
}

.grid:not([data-moving]) :is(.cell:hover .addButton, .employee:hover .absenceButton) {
  opacity: 1;
}

@media (hover: none) {
  .addButton,
  .absenceButton {
    border-color: transparent;
    opacity: 0.5;
  }
}

.instructions {
  margin: 12px 0 0;
  color: var(--kz-secondary-text);
  font-size: var(--mantine-font-size-xs);
}

@media (max-width: 77.99em) {
  .cell {
    gap: 2px;
    padding-inline: 2px;
  }

  .previewSlot {
    inset-inline: 2px;
  }
}
