.dropzone {
  padding: 2.5rem 1rem;
  border: 2px dashed var(--color-control-border);
  border-radius: var(--mantine-radius-xl);
  background: var(--color-surface);
  text-align: center;
}

.dropzone[data-dragging] {
  border-color: var(--color-primary);
  background: var(--color-primary-container);
}
