.navigation {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
}

.heading {
  margin: 14px 10px 4px;
  color: var(--kz-secondary-text);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
}

.link {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 36px;
  padding: 4px 10px;
  border-radius: var(--mantine-radius-md);
  color: var(--kz-planned-text);
  font-size: var(--mantine-font-size-md);
  font-weight: 500;
  line-height: 1.2;
  text-decoration: none;
}

.link:hover {
  background: color-mix(in srgb, var(--kz-text) 6%, transparent);
}

.link:focus-visible {
  outline: 2px solid var(--kz-primary);
}

.link[aria-current='page'] {
  background: var(--kz-done-fill);
  color: var(--kz-done-text);
  font-weight: 600;
}

.label {
  flex: 1;
}

@media (max-width: 61.99em) {
  .link {
    min-height: 48px;
  }
}
