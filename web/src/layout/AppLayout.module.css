.layout {
  display: flex;
  min-height: 100dvh;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex: 0 0 15rem;
  flex-direction: column;
  gap: 0.5rem;
  height: 100dvh;
  padding: 1.25rem 0.875rem 0.875rem;
  overflow-y: auto;
  border-right: 1px solid var(--color-border);
  background: var(--color-surface);
}

.sidebar > * {
  flex-shrink: 0;
}

.topBar {
  position: sticky;
  top: 0;
  z-index: var(--mantine-z-index-app);
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0.5rem 1rem 0.5rem 0.25rem;
  border-bottom: 1px solid var(--color-border);
  background: var(--color-surface);
}

.drawer,
.drawerBody {
  display: flex;
  flex-direction: column;
}

.drawerBody {
  flex: 1;
}

.content {
  flex: 1;
  min-width: 0;
  padding: 1.5rem 1.75rem;
  outline: none;
}

.skipLink {
  position: fixed;
  top: 0.5rem;
  left: 0.5rem;
  z-index: var(--mantine-z-index-max);
  padding: 0.75rem 1rem;
  border-radius: var(--mantine-radius-md);
  background: var(--color-primary);
  color: var(--color-on-primary);
  font-weight: 700;
}

.skipLink:not(:focus) {
  transform: translateY(-200%);
}

@media (width < 48em) {
  .layout {
    flex-direction: column;
  }

  .content {
    padding: 1rem;
  }
}
