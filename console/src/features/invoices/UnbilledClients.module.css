.options {
  overflow: hidden;
  border: 1px solid var(--kz-border);
  border-radius: var(--mantine-radius-md);
}

.options .option {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  padding: 8px 12px;
  border: 0;
  border-radius: 0;
  font-size: var(--mantine-font-size-sm);
  outline-offset: -2px;
  text-align: start;

  & + .option {
    border-top: 1px solid var(--kz-border);
  }

  &:first-child {
    font-weight: 700;
  }

  &:is(:hover, [data-checked]) {
    background: var(--kz-background);
  }
}

.name {
  flex: 1;
  min-width: 0;
}

.amount {
  min-width: 84px;
  text-align: end;
}

@media (max-width: 47.99em) {
  .hours {
    display: none;
  }
}
