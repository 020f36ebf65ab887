:root {
  --kz-page-padding: 24px;
  --kz-top-bar-height: 0px;
}

body {
  font-size: var(--mantine-font-size-sm);
  overflow-wrap: break-word;
}

b {
  font-weight: 700;
}

h1 {
  letter-spacing: -0.02em;
}

.lucide {
  flex-shrink: 0;
}

[dir='rtl'] h1 {
  letter-spacing: 0;
}

[dir='rtl']
  :is(
    .lucide-chevron-left,
    .lucide-chevron-right,
    .lucide-arrow-left,
    .lucide-arrow-right,
    .lucide-log-out,
    .lucide-send,
    .lucide-undo-2
  ) {
  transform: scaleX(-1);
}

/* Times, durations and money. */
.kz-numeric {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.kz-alert .mantine-Alert-message {
  color: inherit;
}

.kz-alert .mantine-Alert-icon {
  margin-inline-end: 8px;
}

.mantine-InputWrapper-label {
  margin-bottom: 4px;
  font-weight: 600;
}

.mantine-InputWrapper-description,
.mantine-InputWrapper-error {
  margin-top: 5px;
  line-height: 1.35;
}

.mantine-Button-section[data-position='left'] {
  margin-inline-end: 7px;
}

.mantine-Modal-title,
.mantine-Drawer-title {
  font-size: var(--mantine-font-size-lg);
  font-weight: 700;
  line-height: 1.3;
}

/* A dialog's buttons are at the bottom, where a notification would cover them. */
body:has([aria-modal='true']) .mantine-Notifications-root[data-position='bottom-center'] {
  top: var(--mantine-spacing-md);
  bottom: auto;
}

/* A disabled option is a hint, which has to stay legible. */
[data-combobox-option][data-combobox-disabled] {
  color: var(--kz-secondary-text);
  cursor: default;
  opacity: 1;
}

.mantine-Tabs-tab[data-variant='pills'] {
  min-height: 36px;
  padding-inline: 14px;
  color: var(--kz-planned-text);
  font-weight: 600;
}

.mantine-Tabs-tab[data-variant='pills'][data-active] {
  background: var(--kz-done-fill);
  color: var(--kz-done-text);
}

/* E-mail addresses and phone numbers read left to right, aligned with their label. */
[dir='rtl'] input:is([type='email'], [type='tel'], [dir='ltr'], [dir='ltr'] > *) {
  direction: ltr;
  text-align: right;
}

@media (max-width: 61.99em) {
  :root {
    --kz-page-padding: 16px;
    --kz-top-bar-height: 56px;
  }
}

@media (max-width: 47.99em) {
  .mantine-Tabs-list[data-variant='pills'] {
    gap: 2px;
  }

  .mantine-Tabs-tab[data-variant='pills'] {
    padding-inline: 10px;
  }
}

@media (pointer: coarse) {
  /* iOS zooms in on a focused input whose text is below 16 px. */
  .mantine-Input-wrapper {
    --input-fz: 1rem !important;
  }

  .mantine-ActionIcon-root,
  .mantine-Input-wrapper,
  .mantine-Button-root {
    --ai-size-input-sm: 2.75rem;
    --input-height-sm: 2.75rem;
    --button-height-sm: 2.75rem;
  }
}

@media print {
  .kz-screen-only,
  .mantine-Notifications-root {
    display: none !important;
  }
}
