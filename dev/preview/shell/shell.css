@import '../fonts.css';

body {
  margin: 0;
  background: #dde5e0;
  color: #111827;
  font:
    500 14px/1.4 Inter,
    sans-serif;
}

main {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100dvh;
}

.phone {
  width: 390px;
  height: min(844px, 100dvh - 48px);
  border: 10px solid #111827;
  border-radius: 44px;
  box-shadow: 0 24px 60px rgb(17 24 39 / 25%);
}

.phone.small {
  width: 320px;
  height: 568px;
}

.panel {
  box-sizing: border-box;
  width: 330px;
  max-height: calc(100dvh - 24px);
  overflow: auto;
  padding: 20px;
  border-radius: 20px;
  background: #fff;
}

.panel-handle {
  display: none;
}

h1 {
  margin: 0 0 12px;
  font-size: 18px;
}

fieldset {
  display: grid;
  gap: 4px;
  margin: 0 0 12px;
  padding: 0;
  border: 0;
}

legend {
  padding: 0;
  color: #047857;
  font-weight: 700;
}

label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 28px;
}

button,
select,
input:not([type='checkbox']) {
  box-sizing: border-box;
  width: 132px;
  height: 30px;
  padding: 0 8px;
  border: 1px solid #d1d5db;
  border-radius: 10px;
  background: #fff;
  font: inherit;
}

input[type='checkbox'] {
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: #047857;
}

.buttons {
  display: flex;
  gap: 8px;
}

.buttons button {
  flex: 1;
  background: #f5f8f6;
  cursor: pointer;
}

/* At phone size the app fills the window, and the panel opens from a handle at the edge. */
@media (max-width: 800px) {
  .phone,
  .phone.small {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }

  .panel {
    display: none;
    position: fixed;
    max-width: calc(100vw - 32px);
    box-shadow: 0 8px 40px rgb(17 24 39 / 35%);
  }

  .panel.open {
    display: block;
  }

  .panel-handle {
    display: block;
    position: fixed;
    right: 0;
    width: 12px;
    height: 64px;
    padding: 0;
    border: 0;
    border-radius: 8px 0 0 8px;
    background: rgb(107 114 128 / 35%);
  }
}
