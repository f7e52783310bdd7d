:root {
  --color-control-border: color-mix(in srgb, var(--color-border), var(--color-text-secondary) 35%);
}

body {
  background: var(--color-background);
  overflow-wrap: break-word;
}

h1 {
  letter-spacing: -0.02em;
}

.lucide {
  flex-shrink: 0;
}

/* Modals and menus render in portals, outside the page that SessionGate hides. */
body:has([data-session-ended]) [data-portal] {
  display: none;
}
