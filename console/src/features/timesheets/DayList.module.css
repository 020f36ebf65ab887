.days {
  margin: 0;
  padding: 0;
  border-top: 1px solid var(--kz-border);
  list-style: none;
}

.header,
.day {
  display: grid;
  grid-template: 'date content chips total' / 130px minmax(0, 3fr) minmax(0, 2fr) 90px;
  gap: 0 16px;
  padding: 6px 0;
}

.header {
  color: var(--kz-secondary-text);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
}

.header > :last-child {
  text-align: end;
}

.day {
  border-bottom: 1px solid var(--kz-border);
}

.date {
  grid-area: date;
  padding-block: 6px;
}

.content {
  grid-area: content;
  margin-inline: -8px;
}

.chips {
  grid-area: chips;
  align-self: start;
  padding-block: 4px;
}

.chips:empty {
  display: none;
}

.total {
  grid-area: total;
  padding-block: 6px;
  font-weight: 700;
  text-align: end;
}

@media (max-width: 68em) {
  .header {
    display: none;
  }

  .day {
    grid-template: 'date total' 'content content' 'chips chips' / minmax(0, 1fr) auto;
  }
}
