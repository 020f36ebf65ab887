.shell {
  display: flex;
  min-height: 100dvh;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex: 0 0 224px;
  flex-direction: column;
  gap: 18px;
  min-width: 0;
  height: 100dvh;
  padding: 17px 12px 12px;
  overflow-y: auto;
  border-inline-end: 1px solid var(--kz-border);
  background: var(--kz-background);
}

.topBar {
  position: sticky;
  top: 0;
  z-index: 100;
  display: none;
  align-items: center;
  height: var(--kz-top-bar-height);
  padding-inline: 6px;
  border-bottom: 1px solid var(--kz-border);
  background: var(--kz-background);
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  min-width: 0;
  padding-inline: 8px;
}

.topBar .brand {
  flex: 1;
}

.brandText {
  min-width: 0;
}

.main {
  flex: 1;
  min-width: 0;
  padding: 16px var(--kz-page-padding) var(--kz-page-padding);
}

.skipLink {
  position: fixed;
  top: -100px;
  z-index: 300;
  margin: 8px;
  padding: 8px 14px;
  border-radius: var(--mantine-radius-md);
  background: var(--kz-primary);
  color: var(--kz-on-primary);
}

.skipLink:focus {
  top: 0;
}

.progressBar {
  position: fixed;
  inset: 0 0 auto;
  z-index: 300;
  width: 0;
  height: 3px;
  background: var(--kz-accent);
  animation: advance 6s cubic-bezier(0.1, 0.8, 0.2, 1) 150ms forwards;
}

@keyframes advance {
  to {
    width: 90%;
  }
}

@media (max-width: 61.99em) {
  .shell {
    flex-direction: column;
  }

  .sidebar {
    display: none;
  }

  .topBar {
    display: flex;
  }
}

@media print {
  .sidebar,
  .topBar,
  .skipLink {
    display: none;
  }
}
