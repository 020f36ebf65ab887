.figure {
  flex: none;
  width: 220px;
  margin: 0 auto;
  color: var(--kz-secondary-text);
  font-size: var(--mantine-font-size-xs);
  text-align: center;
}

.figure svg {
  display: block;
  margin-bottom: 6px;
  border-radius: var(--mantine-radius-lg);
  background: var(--kz-background);
  direction: ltr;
}

.axes {
  stroke: var(--kz-border);
}

.radius {
  fill: var(--kz-done-fill);
  fill-opacity: 0.7;
  stroke: var(--kz-accent);
  stroke-width: 1.5;
}

.site {
  fill: var(--kz-done-text);
}

.marker {
  color: var(--kz-primary);
  fill: currentcolor;
}

.marker[data-flagged] {
  color: var(--kz-paused-text);
}

.accuracy {
  fill-opacity: 0.14;
}

.ray {
  stroke: currentcolor;
  stroke-dasharray: 2 4;
}

.marker rect {
  stroke: var(--kz-surface);
  stroke-width: 1.5;
}

.marker text {
  fill: var(--kz-on-primary);
  font-size: 10.5px;
  font-weight: 700;
  text-anchor: middle;
  dominant-baseline: central;
}
