.tiles {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 12px;
  margin-bottom: 20px;
}

.tile {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: center;
  column-gap: 14px;
  padding: 14px 16px;
  border: 1px solid var(--kz-border);
  border-radius: var(--mantine-radius-lg);
  text-align: start;

  &:is(:hover, :active) {
    background: var(--kz-background);
  }
}

.icon {
  --ti-size: 44px;
  grid-row: span 2;
}

.label {
  color: var(--kz-secondary-text);
  font-size: var(--mantine-font-size-sm);
  font-weight: 500;
}

.amount {
  font-size: 1.375rem;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.25;
}

@media (max-width: 47.99em) {
  .tiles {
    grid-template-columns: minmax(0, 1fr);
    gap: 8px;
    margin-bottom: 16px;
  }

  .tile {
    grid-template-columns: auto minmax(0, 1fr) auto;
    column-gap: 10px;
    padding-block: 8px;
    padding-inline: 8px 14px;
  }

  .icon {
    --ti-size: 32px;
    grid-row: auto;
  }

  .amount {
    font-size: 1.0625rem;
  }
}
