.option {
  position: relative;
  padding: 0.75rem;
  border: 1px solid var(--color-control-border);
  border-radius: var(--mantine-radius-md);
}

.option:has(:checked) {
  border-color: var(--color-primary);
  background: var(--color-primary-container);
}

.label {
  font-weight: 600;
}

/* Extends the label's hit area over the whole option. */
.label::before {
  content: '';
  position: absolute;
  inset: 0;
}

.control {
  z-index: 1;
}
