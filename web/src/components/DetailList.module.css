.row {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0.125rem 1rem;
  padding: 0.875rem 1rem;
}

.row + .row {
  border-top: 1px solid var(--color-border);
}

.label {
  flex: 0 0 9rem;
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-sm);
  font-weight: 700;
}

.value {
  flex: 1 1 14rem;
  min-width: 0;
  margin: 0;
  overflow-wrap: anywhere;
}
