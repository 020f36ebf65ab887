.card {
  display: flex;
  flex-direction: column;
  align-items: center;
  min-width: 0;
  padding: 16px 20px;
  border: 1px solid var(--kz-border);
  border-radius: var(--mantine-radius-xl);
  background: var(--kz-surface);
  color: var(--kz-text);
  font-size: 13px;
  line-height: 1.4;
  overflow-wrap: anywhere;
  break-inside: avoid;
}

.header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  width: 100%;
  padding-bottom: 10px;
  border-bottom: 1px solid var(--kz-border);
}

.brand {
  display: flex;
  flex: none;
  align-items: center;
  gap: 6px;
  color: var(--kz-primary);
  font-size: 15px;
  font-weight: 800;
}

.company {
  color: var(--kz-secondary-text);
  font-size: 11px;
  line-height: 1.2;
  text-align: end;
}

.name {
  margin-top: 12px;
  font-size: 20px;
  font-weight: 800;
  line-height: 1.25;
  text-align: center;
}

.code {
  font-size: 26px;
  font-weight: 700;
  letter-spacing: 0.1em;
  line-height: 1.1;
}

.steps {
  display: grid;
  gap: 3px;
  width: 100%;
  margin: 16px 0 12px;
  padding-inline-start: 20px;

  & li {
    padding-inline-start: 3px;
  }

  & ::marker {
    color: var(--kz-primary);
    font-weight: 700;
  }
}

.warning {
  margin: auto 0 0;
  color: var(--kz-secondary-text);
  font-size: 12px;
  text-align: center;
}

.previewGrid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(280px, 100%), 1fr));
  gap: 12px;
}

.printSheet {
  display: none;
}

@page codeCards {
  size: A4;
  margin: 12mm;
}

@media print {
  :global(html):has(.printSheet),
  :global(body):has(> .printSheet) {
    overflow: visible !important;
    background: none;
    color-scheme: light;
  }

  :global(body):has(> .printSheet) > :not(.printSheet) {
    display: none !important;
  }

  .printSheet {
    display: grid;
    grid-template-columns: repeat(2, 90mm);
    gap: 5mm;
    page: codeCards;
  }

  .card {
    min-height: 118mm;
    border: 1px dashed var(--kz-secondary-text);
  }
}
