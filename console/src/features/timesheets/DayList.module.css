.days {
  margin: 0;
  padding: 0;
  border-top: 1px solid var(--kz-border);
  list-style: none;
}

.day {
  display: grid;
  grid-template: 'date content total' / 150px minmax(0, 1fr) 80px;
  gap: 0 16px;
  padding: 6px 0;
  border-bottom: 1px solid var(--kz-border);
}

.date {
  grid-area: date;
  padding-block: 6px;
}

.content {
  grid-area: content;
}

.chips {
  padding: 4px 8px;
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

@media (max-width: 48em) {
  .day {
    grid-template: 'date total' 'content content' / minmax(0, 1fr) auto;
  }

  .content {
    margin-inline: -8px;
  }
}
