.item[class] {
  border: 1px solid var(--color-border);
  background: var(--color-surface);
}

.control {
  border-radius: var(--mantine-radius-xl);
}

.answers {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(8rem, 30%), 1fr));
  gap: 0.5rem 1rem;
  margin: 0 0 0.25rem;
}

.answers dt {
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-sm);
}

.answers dd {
  margin: 0;
  font-weight: 600;
}

.quote {
  margin: 0;
  padding: 0.625rem 0.875rem;
  border-left: 3px solid var(--color-primary);
  border-radius: var(--mantine-radius-md);
  background: var(--color-background);
}

.addendum {
  padding-top: 1rem;
  border-top: 1px solid var(--color-border);
}
