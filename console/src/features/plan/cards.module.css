.card {
  position: relative;
  display: flex;
  flex: none;
  flex-direction: column;
  justify-content: center;
  width: 100%;
  min-width: 0;
  height: var(--card-height, 45px);
  padding: 0 8px;
  border: 1px solid transparent;
  border-radius: 8px;
  background: var(--card-fill, transparent);
  color: var(--card-text, var(--kz-secondary-text));
  font: inherit;
  font-size: var(--card-font-size, 13px);
  line-height: 1.35;
  text-align: start;
  cursor: pointer;
  user-select: none;
  touch-action: manipulation;
}

.card:hover {
  border-color: color-mix(in srgb, currentcolor 35%, transparent);
}

.card:focus-visible {
  outline: 2px solid var(--kz-primary);
  outline-offset: 1px;
}

.card[data-overlapping] {
  border-color: var(--kz-paused-text);
}

.card[data-moving] {
  opacity: 0.4;
}

.firstLine {
  display: flex;
  align-items: center;
  gap: 3px;
}

.icons {
  display: flex;
  align-items: center;
  gap: 1px;
}

/* The basis fits both times. A night shift's "+1" wraps out of view where it has no room. */
.time {
  flex: 1 0 6.3em;
  height: 1lh;
  overflow: hidden;
  font-size: 0.94em;
  font-weight: 500;
}

.site {
  align-self: flex-start;
  max-width: 100%;
  overflow: hidden;
  font-weight: 600;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.absence {
  composes: card;
  flex-direction: row;
  align-items: center;
  gap: 6px;
  border-color: var(--kz-border);
  background: repeating-linear-gradient(
    -45deg,
    var(--kz-surface) 0 6px,
    color-mix(in srgb, var(--kz-planned-fill) 85%, var(--kz-surface)) 6px 12px
  );
  font-weight: 600;
}

.absence .site {
  align-self: center;
}

.preview {
  composes: card;
  border: 1.5px dashed var(--kz-primary);
  background: var(--kz-surface);
  color: var(--kz-primary);
  pointer-events: none;
}

.lifted {
  composes: card;
  box-shadow: var(--mantine-shadow-lg);
  cursor: grabbing;
}

@media (min-width: 62em) and (max-width: 87.99em) {
  .card {
    padding: 0 4px;
    font-size: 12px;
  }
}

/* In the narrowest grid the time needs the whole first line, and the site gets two. */
@media (min-width: 62em) and (max-width: 77.99em) {
  .card {
    height: 47px;
    line-height: 1.15;
  }

  .firstLine + .site {
    display: -webkit-box;
    height: 2lh;
    font-size: 11px;
    overflow-wrap: anywhere;
    white-space: normal;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }

  .icons {
    position: absolute;
    inset-inline-end: 3px;
    bottom: 3px;
    padding-inline-start: 2px;
    background: var(--card-fill);
  }
}
