.badge {
  flex-shrink: 0;
  height: 1.5rem;
  font-size: var(--mantine-font-size-xs);
  letter-spacing: 0;
  text-transform: none;
}

.button {
  --button-height-md: 2.75rem;
  --button-padding-x-md: 1.125rem;
  font-weight: 700;
}

.button[data-variant='default'] {
  border-color: var(--color-control-border);
}

/* Hiding the page at the end of a session cancels the loader's exit transition. */
.button:not([data-loading]) .buttonLoader {
  display: none;
}

.card {
  border: 1px solid var(--color-border);
  background: var(--color-surface);
  box-shadow: 0 2px 8px rgb(15 23 42 / 4%);
}

.choice:not(:checked) {
  border-color: var(--color-text-secondary);
}

.choiceDescription {
  margin-top: 0;
}

.input {
  --input-height-md: 2.75rem;
}

.input:not([data-variant='unstyled'], [data-error], :focus, :focus-within) {
  border-color: var(--color-control-border);
}

.input:focus,
.input:focus-within {
  box-shadow: 0 0 0 1px var(--input-bd);
}

/* iOS Safari zooms the page when a focused field's text is under 16px. */
@media (pointer: coarse) {
  .input,
  .input input {
    font-size: 1rem;
  }
}

.inputLabel {
  margin-bottom: 0.375rem;
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-sm);
  font-weight: 700;
}

.inputDescription {
  line-height: 1.4;
}

.menuItem {
  min-height: 2.75rem;
  font-size: var(--mantine-font-size-md);
}

.modalHeader {
  padding-block: 0.75rem 0.5rem;
  padding-inline-end: 0.75rem;
}

.modalTitle {
  font-size: var(--mantine-font-size-lg);
  font-weight: 800;
  line-height: 1.3;
  overflow-wrap: anywhere;
}

.notification {
  border: 1px solid var(--color-control-border);
  box-shadow: 0 8px 24px rgb(0 0 0 / 25%);
}

.notificationIcon {
  color: var(--color-on-primary);
}

.notificationText {
  white-space: pre-line;
  color: var(--color-text);
  font-size: var(--mantine-font-size-md);
}

.segments {
  background: var(--color-surface);
  box-shadow: inset 0 0 0 1px var(--color-border);
}

.segmentLabel {
  padding: 0 1.25rem;
  color: var(--color-text-secondary);
  font-weight: 700;
  line-height: 2.25rem;
}

.segmentLabel[data-active] {
  color: var(--color-on-primary);
}

.table {
  font-size: var(--mantine-font-size-md);
}

.tableHeading {
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-sm);
}

.tab {
  min-height: 2.75rem;
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-md);
  font-weight: 700;
}

.tab[data-active] {
  color: var(--color-primary);
}
