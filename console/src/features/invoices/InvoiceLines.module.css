.client {
  padding: 16px 20px;
}

.line {
  display: grid;
  grid-template:
    'chevron site calculation amount'
    'chevron dates calculation amount' / auto minmax(0, 1fr) auto minmax(130px, auto);
  align-items: center;
  padding: 12px 20px;
  border-top: 1px solid var(--kz-border);
  font-size: var(--mantine-font-size-sm);
  outline-offset: -2px;
  text-align: start;

  &[aria-expanded]:is(:hover, :active) {
    background: var(--kz-background);
  }

  &[aria-expanded='true'] .chevron {
    rotate: 180deg;
  }
}

.chevron {
  grid-area: chevron;
  margin-inline-end: 12px;
  color: var(--kz-secondary-text);
}

.site {
  grid-area: site;
  font-weight: 600;

  & svg {
    margin-inline-start: 8px;
    color: var(--kz-paused-text);
    vertical-align: -2px;
  }
}

.dates {
  grid-area: dates;
}

.calculation {
  grid-area: calculation;
  padding-inline-start: 16px;
  color: var(--kz-secondary-text);
}

.amount {
  grid-area: amount;
  font-weight: 600;
  text-align: end;
}

.entries {
  padding-block-end: 12px;
  padding-inline: 36px 8px;

  & tbody tr:last-child {
    border-bottom-color: transparent;
  }
}

.summary {
  padding: 16px 20px;
  border-top: 1px solid var(--kz-border);
  background: var(--kz-background);

  & dl {
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    align-items: baseline;
    gap: 6px 16px;
    max-width: 340px;
    margin-block: 0;
    margin-inline-start: auto;
  }

  & dd {
    margin: 0;
    font-variant-numeric: tabular-nums;
    text-align: end;
  }
}

.gross {
  font-size: var(--mantine-font-size-lg);
  font-weight: 800;
}

@media (max-width: 47.99em) {
  .client,
  .line,
  .summary,
  .entries {
    padding-inline: 14px;
  }

  .line {
    grid-template:
      'site site chevron'
      'dates dates chevron'
      'calculation amount amount' / minmax(0, 1fr) auto auto;
  }

  .chevron {
    margin-inline: 12px 0;
  }

  .calculation {
    padding-inline-start: 0;
  }

  .entries tbody tr:last-child {
    border-bottom-color: var(--kz-border);
  }
}
