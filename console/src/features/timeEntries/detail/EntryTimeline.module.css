.chart {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: 6px 12px;
}

.track {
  position: relative;
  height: 14px;
  overflow: hidden;
  border-radius: 7px;
  background: var(--kz-background);
}

.segment {
  position: absolute;
  inset-block: 0;
  min-width: 4px;
  border-radius: 7px;
}

.segment[data-kind='planned'] {
  background: color-mix(in srgb, var(--kz-planned-text) 28%, var(--kz-planned-fill));
}

.segment[data-kind='worked'] {
  background: var(--kz-accent);
}

.segment[data-kind='pause'] {
  border-inline: 1px solid var(--kz-surface);
  border-radius: 0;
  background: color-mix(in srgb, var(--mantine-color-yellow-5) 70%, var(--kz-paused-fill));
}

.steps {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 20px;
  margin: 12px 0 0;
  padding: 0;
}
