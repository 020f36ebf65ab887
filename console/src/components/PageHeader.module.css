.header,
.controls,
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.header {
  justify-content: space-between;
  gap: 10px 24px;
  min-height: 36px;
  margin-bottom: 16px;
}

.controls {
  margin-inline-end: auto;
}

@media (min-width: 48em) {
  /* Actions that wrap to a second line stay at the end of the row. */
  .actions {
    margin-inline-start: auto;
  }
}

@media (max-width: 47.99em) {
  .header {
    column-gap: 12px;
  }

  .controls {
    flex-basis: 100%;
    min-width: 0;
    order: 1;
  }

  .controls > * {
    flex: auto;
  }
}
