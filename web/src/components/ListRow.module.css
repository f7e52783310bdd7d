.row {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  padding: 0.75rem 1rem;
}

.row + .row {
  border-top: 1px solid var(--color-border);
}

.text {
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
}

.link {
  color: inherit;
  text-decoration: none;
}

.link:hover {
  background: color-mix(in srgb, var(--color-background) 60%, transparent);
}

.link:focus-visible {
  border-radius: var(--mantine-radius-xl);
  outline: 2px solid var(--color-primary);
  outline-offset: -3px;
}
