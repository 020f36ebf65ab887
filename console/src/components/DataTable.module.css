.container {
  position: relative;
  overflow-x: auto;
}

.table {
  width: 100%;
  border-collapse: collapse;

  & :is(th, td) {
    padding: 9px 12px;
    text-align: start;
  }

  & th {
    color: var(--kz-secondary-text);
    font-size: var(--mantine-font-size-xs);
    font-weight: 600;
  }

  & :is(thead, tbody) tr {
    border-bottom: 1px solid var(--kz-border);
  }

  & tr[data-tone] {
    border-inline-start: 3px solid;
  }

  & tr[data-clickable] {
    cursor: pointer;
  }

  & tr[data-clickable]:is(:hover, :active) {
    background: var(--kz-background);
  }

  & :is(th, td)[data-numeric] {
    font-variant-numeric: tabular-nums;
    text-align: end;
  }

  & td[data-numeric] {
    white-space: nowrap;
  }

  & td[data-role='title'] {
    font-weight: 600;
  }

  & :is([data-role='actions'], [data-role='selection']) {
    width: 1%;
    padding-block: 4px;
    white-space: nowrap;
  }
}

.rowButton {
  max-width: 100%;
  border-radius: var(--mantine-radius-sm);
  font: inherit;
  text-align: start;
}

@media (min-width: 48em) {
  /* Names may break anywhere, so the other columns would otherwise take all the width. */
  .table td[data-role='title'] {
    min-width: 180px;
  }

  .table [data-numeric] + :not([data-numeric], [data-role='actions']) {
    padding-inline-start: 28px;
  }
}

@media (min-width: 48em) and (max-width: 74.99em) {
  .table :is(th, td) {
    padding-inline: 7px;
  }
}

@media (max-width: 47.99em) {
  .table {
    display: block;

    & thead,
    & td:not([data-role]):empty {
      display: none !important;
    }

    & tbody {
      display: grid;
      grid-template-columns: minmax(0, 1fr);
      gap: 10px;
    }

    & tbody tr {
      display: grid;
      grid-template-columns: auto minmax(0, 1fr) auto;
      align-items: center;
      row-gap: 6px;
      padding: 12px 14px;
      border: 1px solid var(--kz-border);
      border-radius: var(--mantine-radius-lg);
    }

    & tbody tr[data-tone] {
      border-inline-start-width: 3px;
    }

    & tr td[data-label] {
      padding: 0;
      overflow-wrap: anywhere;
    }

    & td:not([data-role]) {
      display: flex;
      grid-column: 1 / -1;
      align-items: baseline;
      gap: 4px;
      text-align: end;
    }

    & td:not([data-role])::before {
      content: attr(data-label);
      flex: none;
      max-width: 45%;
      margin-inline-end: auto;
      padding-inline-end: 12px;
      color: var(--kz-secondary-text);
      text-align: start;
      white-space: normal;
    }

    & tr td[data-role='selection'] {
      grid-area: 1 / 1;
      width: auto;
      padding-inline-end: 12px;
    }

    & td[data-role='title'] {
      grid-area: 1 / 2;
    }

    & td[data-role='badges'] {
      grid-column: 1 / -1;
    }

    & td[data-role='actions'] {
      grid-area: 1 / 3;
      width: auto;
    }
  }
}
