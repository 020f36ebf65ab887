.group {
  display: grid;
  grid-template-columns: minmax(0, 2fr) minmax(0, 4fr);
  gap: 16px 48px;
  padding-block: 24px;
  border-top: 1px solid var(--kz-border);
}

.saveBar {
  position: sticky;
  bottom: 0;
  z-index: 5;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  gap: 8px 12px;
  padding-block: 12px;
  border-top: 1px solid var(--kz-border);
  background: var(--kz-surface);
}

.group input {
  scroll-margin-block: 96px;
}

.logoFrame {
  display: grid;
  place-items: center;
  width: 180px;
  height: 96px;
  padding: 10px;
  border: 1px dashed var(--mantine-color-gray-5);
  border-radius: var(--mantine-radius-md);
  color: var(--kz-secondary-text);
}

/* The logo is printed on white paper, whatever the colour scheme. */
.logoFrame:has(img) {
  border: 1px solid var(--kz-border);
  background: var(--mantine-color-white);
}

.logoFrame img {
  max-width: 158px;
  max-height: 74px;
}

@media (max-width: 47.99em) {
  .group {
    grid-template-columns: minmax(0, 1fr);
  }
}
