.line {
  display: grid;
  grid-template-columns: 3fr 2fr auto;
  align-items: start;
  gap: 0.5rem;
}

/* Only the first line has labels above its fields. */
.line:first-child .actions {
  margin-top: 1.7rem;
}

.unavailable {
  visibility: hidden;
}

@media (width < 48em) {
  .line {
    grid-template-columns: 1fr auto;
    padding-bottom: 0.75rem;
    border-bottom: 1px solid var(--color-border);
  }

  .name {
    grid-column: 1 / -1;
  }
}
