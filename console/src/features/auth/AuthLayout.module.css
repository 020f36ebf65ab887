.layout {
  display: flex;
  min-height: 100dvh;
}

.formColumn {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  padding: 20px var(--kz-page-padding);
}

.main {
  width: 100%;
  max-width: 380px;
  margin: auto;
  padding-block: 32px 56px;
}

.hero {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 40px;
  margin: 16px;
  padding: 48px;
  border-radius: 28px;
  background: var(--kz-done-fill);
  color: var(--kz-done-text);
  text-align: center;
  text-wrap: balance;
}

.hero > * {
  max-width: 440px;
}

@media (max-width: 61.99em) {
  .hero {
    display: none;
  }
}
