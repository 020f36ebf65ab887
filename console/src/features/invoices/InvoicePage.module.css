.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 320px;
  align-items: start;
  gap: 16px;
}

@media (max-width: 74.99em) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
    gap: 10px;
  }
}
