.content {
  display: flex;
  flex-direction: column;
  animation: appear 140ms ease-out;
  scroll-padding-block: 80px;
}

.content[data-full-screen] {
  border-radius: 0;
}

.header {
  flex: none;
  padding: 14px 20px 10px;
  padding-inline-end: 12px;
  overflow-wrap: anywhere;
}

.body,
.body > form {
  display: flex;
  flex: 1 0 auto;
  flex-direction: column;
}

.body {
  padding: 4px 20px 20px;
}

.body:has(.footer) {
  padding-bottom: 0;
}

.footer {
  position: sticky;
  bottom: 0;
  z-index: 5;
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: 8px;
  margin: auto -20px 0;
  padding: 16px 20px;
  background: var(--kz-surface);
}

.content[data-full-screen] .footer > button {
  flex-grow: 1;
}

.root[data-layout='panel'] .inner {
  justify-content: flex-end;
  padding: 0;
}

.root[data-layout='drawer'] .inner {
  justify-content: flex-start;
  padding: 0;
}

.root:is([data-layout='panel'], [data-layout='drawer']) .content {
  height: 100dvh;
  max-height: none;
  border-radius: 0;
}

.root[data-layout='panel'] .footer {
  padding-block: 12px;
  border-top: 1px solid var(--kz-border);
}

@keyframes appear {
  from {
    translate: 0 8px;
  }
}

@media (prefers-reduced-motion: reduce) {
  .content {
    animation: none;
  }
}
