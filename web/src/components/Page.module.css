.heading {
  min-width: 0;
  overflow-wrap: anywhere;
}

.backLink {
  margin: -0.5rem 0 0 -0.25rem;
  padding-inline: 0 0.5rem;
}
