.row {
  display: grid;
  grid-template: 'times site duration' / 120px minmax(0, 1fr) auto;
  align-items: baseline;
  gap: 0 12px;
  padding: 6px 8px;
  border-radius: 10px;
  color: inherit;
  text-decoration: none;
}

.row:hover {
  background: var(--kz-background);
}

.times {
  grid-area: times;
}

.site {
  grid-area: site;
  overflow-wrap: anywhere;
}

.duration {
  grid-area: duration;
  color: var(--kz-secondary-text);
}

@media (max-width: 48em) {
  .row {
    grid-template: 'times duration' 'site site' / minmax(0, 1fr) auto;
  }
}
