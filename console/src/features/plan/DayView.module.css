.days {
  position: sticky;
  top: var(--kz-top-bar-height);
  z-index: 3;
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  gap: 2px;
  margin-inline: calc(-1 * var(--kz-page-padding));
  padding: 6px 10px;
  border-block: 1px solid var(--kz-border);
  background: var(--kz-surface);
}

.day {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  height: 52px;
  padding: 0;
  border: 0;
  border-radius: 12px;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 16px;
  font-weight: 700;
  line-height: 1.25;
  cursor: pointer;
}

.day[aria-current='date'] {
  background: var(--kz-done-fill);
  color: var(--kz-done-text);
}

.day[aria-pressed='true'] {
  background: var(--kz-primary);
  color: var(--kz-on-primary);
}

.day[data-needs-cover]::after {
  position: absolute;
  top: 2px;
  inset-inline-end: 2px;
  width: 10px;
  height: 10px;
  border: 2px solid var(--kz-paused-fill);
  border-radius: 50%;
  background: var(--kz-paused-text);
  content: '';
}

.weekday {
  font-size: 11px;
  font-weight: 500;
}

.row {
  --card-height: 50px;
  --card-font-size: 14px;
  position: absolute;
  inset-inline: 0;
  display: grid;
  grid-template-columns: minmax(0, 1fr) minmax(0, 1.05fr) 44px;
  align-items: start;
  gap: 4px;
  padding-top: 8px;
  border-top: 1px solid var(--kz-border);
}

.row > :first-child {
  padding-top: 4px;
}

.cards {
  display: flex;
  flex-direction: column;
  gap: 4px;
}
