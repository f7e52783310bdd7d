.brand {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  padding-inline: 0.5rem;
}

.text {
  display: flex;
  flex-direction: column;
  min-width: 0;
  overflow-wrap: anywhere;
}

.links {
  display: flex;
  flex-direction: column;
  flex-grow: 1;
  gap: 0.25rem;
  margin-top: 1rem;
}

.link {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: 2.75rem;
  padding-inline: 0.75rem;
  border-radius: var(--mantine-radius-md);
  color: var(--color-text-secondary);
  font-weight: 600;
  text-decoration: none;
}

.link:hover {
  background: var(--color-background);
}

.link:focus-visible {
  outline: 2px solid var(--color-primary);
}

.link[aria-current='page'] {
  background: var(--color-primary-container);
  color: var(--color-primary);
}

.account {
  padding: 0.5rem 0.375rem;
}
