.bar[class] {
  position: sticky;
  z-index: 2;
  bottom: 0.75rem;
  gap: 0.75rem;
  box-shadow: 0 4px 24px rgb(15 23 42 / 16%);
}

@media (width < 48em) {
  .button {
    flex: 1 0 100%;
  }
}
