@media (width < 48em) {
  .tab {
    flex-grow: 1;
    padding-inline: 0.25rem;
  }
}
