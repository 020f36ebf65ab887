.dropZone {
  display: grid;
  align-items: center;
  height: 100%;
  border: 1.5px dashed var(--kz-accent);
  border-radius: var(--mantine-radius-lg);
  background: var(--kz-background);

  &[data-dragging] {
    border-style: solid;
    background: var(--kz-done-fill);
  }
}
