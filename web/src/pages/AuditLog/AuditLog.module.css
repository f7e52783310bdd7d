.filters {
  display: grid;
  grid-template-columns: 1.2fr 1fr 1.5fr 1fr 1fr;
  gap: 0.75rem;
}

.table {
  overflow-wrap: anywhere;
}

.time,
.device {
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-sm);
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.device {
  max-width: 11rem;
  overflow: hidden;
  text-overflow: ellipsis;
}

.badge {
  display: flex;
  flex: 0 0 5.25rem;
}

@media (width < 75em) {
  .filters {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  .clientFilter {
    grid-column: 1 / -1;
  }
}
